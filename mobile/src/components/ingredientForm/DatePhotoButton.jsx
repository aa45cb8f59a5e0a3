import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/themed/Notice";
import { ProgressBar } from "@/components/themed/ProgressBar";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDay } from "@/domain/dateText";
import { getErrorMessage } from "@/domain/errorText";
import { canRetryWithSamePhoto } from "@/domain/scanFailure";
import { useSetEntryValues } from "@/hooks/ingredientForm/useEntryForm";
import { usePhotoScan } from "@/hooks/scan/usePhotoScan";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

/** "Photograph the date": reads the printed date and its kind into the enclosing form. */
export function DatePhotoButton() {
  const { getValues } = useFormContext();
  const setEntryValues = useSetEntryValues();
  const { showSuccess } = useFeedback();
  const today = useToday();
  const isOnline = useIsOnline();
  const scan = usePhotoScan({ purpose: "date", onReady: applyPrintedDate });
  const picker = usePhotoPicker({ onPhoto: scan.startScan, getDraft: getValues });

  function applyPrintedDate({ printedDate, dateKind }) {
    setEntryValues({
      dateValue: printedDate,
      dateKind: dateKind ?? getValues("dateKind"),
      estimatePolicy: "never",
    });
    showSuccess(translate("datePhoto.read", { date: formatDay(printedDate, today) }));
  }

  if (scan.isRunning) {
    return (
      <Notice icon="text-recognition" message={translate("datePhoto.reading")}>
        <View style={styles.progressRow}>
          <View style={styles.progressBar}>
            <ProgressBar label={translate("datePhoto.reading")} />
          </View>
          <TextButton label={translate("common.cancel")} onPress={scan.cancelScan} />
        </View>
      </Notice>
    );
  }
  return (
    <>
      {picker.isCameraDenied ? (
        <CameraDeniedNotice picker={picker} />
      ) : (
        <TextButton
          label={translate(isOnline ? "datePhoto.action" : "datePhoto.offline")}
          icon="camera-outline"
          disabled={!isOnline || picker.isPicking}
          onPress={picker.takePhoto}
          style={styles.button}
        />
      )}
      {scan.error && (
        <Notice tone="warning" icon="alert-circle-outline" message={getErrorMessage(scan.error)}>
          {canRetryWithSamePhoto(scan.error) && (
            <TextButton
              label={translate("common.tryAgain")}
              icon="refresh"
              color="warning"
              onPress={scan.retryScan}
            />
          )}
        </Notice>
      )}
    </>
  );
}

function CameraDeniedNotice({ picker }) {
  return (
    <Notice icon="camera-off-outline" title={translate("scan.cameraDenied.title")}>
      <View style={styles.alternatives}>
        <TextButton label={translate("scan.chooseFromGallery")} onPress={picker.choosePhoto} />
        <TextButton label={translate("common.openSettings")} onPress={picker.openCameraSettings} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginVertical: 4, paddingHorizontal: 4 },
  progressRow: { flexDirection: "row", alignItems: "center", gap: 16 },
  progressBar: { flex: 1 },
  alternatives: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
});
