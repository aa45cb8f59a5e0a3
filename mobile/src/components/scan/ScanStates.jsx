// The states of the Scan screen in which no scan can start or continue.
import { useNavigation } from "@react-navigation/native";

import { OfflineState } from "@/components/states/OfflineState";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";
import { canRetryWithSamePhoto, getScanFailureKind } from "@/domain/scanFailure";
import { useButlerLine } from "@/hooks/useButler";

import { ScanLayout } from "./ScanLayout";

const FAILURE_ICONS = {
  nothingFound: "lightbulb-on-outline",
  badPhoto: "image-broken-variant",
  timeout: "timer-sand",
  connection: "cloud-off-outline",
  other: "alert-circle-outline",
};

/** `scan` is the result of `usePhotoScan`, with an `error`. */
export function ScanFailureState({ scan }) {
  const kind = getScanFailureKind(scan.error);
  if (kind === "dailyLimit") {
    return <DailyLimitState />;
  }
  const needsNewPhoto = !canRetryWithSamePhoto(scan.error);
  const retryButton = (
    <Button
      label={translate("common.tryAgain")}
      icon={needsNewPhoto ? "camera-retake-outline" : "refresh"}
      onPress={needsNewPhoto ? scan.cancelScan : scan.retryScan}
    />
  );
  return (
    <ManualEntryLayout mainButton={retryButton}>
      <StateView
        pose="concerned"
        icon={FAILURE_ICONS[kind]}
        title={translate(`scan.failure.${kind}`)}
        message={
          kind === "connection" ? translate("scan.failure.photoKept") : getErrorMessage(scan.error)
        }
      >
        {!needsNewPhoto && (
          <Button label={translate("scan.anotherPhoto")} variant="text" onPress={scan.cancelScan} />
        )}
      </StateView>
    </ManualEntryLayout>
  );
}

export function CameraDeniedState({ picker }) {
  const message = useButlerLine("scan.cameraDenied.message");
  return (
    <ManualEntryLayout mainButton={<GalleryButton picker={picker} />}>
      <StateView
        pose="concerned"
        icon="camera-off-outline"
        title={translate("scan.cameraDenied.title")}
        message={message}
      >
        <Button
          label={translate("common.openSettings")}
          icon="open-in-new"
          variant="text"
          onPress={picker.openCameraSettings}
        />
      </StateView>
    </ManualEntryLayout>
  );
}

export function DailyLimitState() {
  const message = useButlerLine("scan.dailyLimit.message");
  return (
    <ManualEntryLayout>
      <StateView
        icon="weather-night"
        title={translate("scan.dailyLimit.title")}
        message={message}
      />
    </ManualEntryLayout>
  );
}

export function ScanOfflineState({ hasPhoto }) {
  return (
    <ManualEntryLayout>
      <OfflineState message={translate(hasPhoto ? "scan.offlineWithPhoto" : "scan.offline")} />
    </ManualEntryLayout>
  );
}

/** There is one draft per account, so a new scan would overwrite the user's corrections. */
export function UnfinishedReviewState({ rowCount, onDiscard }) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={translate("scan.draft.resume")}
        onPress={() => navigation.replace("ScanReview")}
      />
      <Button label={translate("scan.draft.replace")} variant="dangerText" onPress={onDiscard} />
    </>
  );
  return (
    <ScanLayout footer={footer}>
      <StateView
        icon="playlist-check"
        title={translate("scan.draft.waiting")}
        message={translate("scan.draft.message", { count: rowCount })}
      />
    </ScanLayout>
  );
}

export function GalleryButton({ picker, variant }) {
  return (
    <Button
      label={translate("scan.chooseFromGallery")}
      icon="image-outline"
      variant={variant}
      disabled={picker.isPicking}
      onPress={picker.choosePhoto}
    />
  );
}

function ManualEntryLayout({ mainButton, children }) {
  const navigation = useNavigation();
  const footer = (
    <>
      {mainButton}
      <Button
        label={translate("scan.addManually")}
        icon="plus"
        variant={mainButton ? "tonal" : "filled"}
        onPress={() => navigation.replace("IngredientForm")}
      />
    </>
  );
  return <ScanLayout footer={footer}>{children}</ScanLayout>;
}
