import { useNavigation } from "@react-navigation/native";

import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useScanDraft } from "@/hooks/scan/useScanDraft";

/** Leads back to a review that was neither saved nor discarded. Renders nothing without one. */
export function ScanDraftNotice({ style }) {
  const navigation = useNavigation();
  const { draft } = useScanDraft();
  if (!draft) {
    return null;
  }
  return (
    <RowCard style={style}>
      <ListRow
        icon="playlist-check"
        title={translate("scan.draft.title")}
        subtitle={translate("scan.draft.subtitle", { count: draft.rows.length })}
        onPress={() => navigation.navigate("ScanReview")}
      />
    </RowCard>
  );
}
