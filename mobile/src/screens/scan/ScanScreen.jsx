import { ScanLayout } from "@/components/scan/ScanLayout";
import { ScanProgress } from "@/components/scan/ScanProgress";
import { ScanStart } from "@/components/scan/ScanStart";
import {
  ScanFailureState,
  ScanOfflineState,
  UnfinishedReviewState,
} from "@/components/scan/ScanStates";
import { createScanDraft } from "@/domain/scanReview";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";
import { usePhotoScan } from "@/hooks/scan/usePhotoScan";
import { useScanDraft } from "@/hooks/scan/useScanDraft";
import { useIngredients } from "@/hooks/sync/rows";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

export function ScanScreen({ navigation }) {
  const isOnline = useIsOnline();
  const context = useEntryContext();
  const stock = useIngredients();
  const { draft, setDraft } = useScanDraft();
  const scan = usePhotoScan({ purpose: "foods", onReady: openReview });
  const picker = usePhotoPicker({ onPhoto: scan.startScan });

  function openReview(result) {
    setDraft(createScanDraft(result, { ...context, stock }));
    navigation.replace("ScanReview");
  }

  if (draft === undefined) {
    return <ScanLayout />;
  }
  if (draft && !scan.photo) {
    return <UnfinishedReviewState rowCount={draft.rows.length} onDiscard={() => setDraft(null)} />;
  }
  if (!isOnline) {
    return <ScanOfflineState hasPhoto={Boolean(scan.photo)} />;
  }
  if (scan.error) {
    return <ScanFailureState scan={scan} />;
  }
  if (scan.photo) {
    return (
      <ScanProgress
        photo={scan.photo}
        uploadProgress={scan.uploadProgress}
        onCancel={scan.cancelScan}
      />
    );
  }
  return <ScanStart picker={picker} />;
}
