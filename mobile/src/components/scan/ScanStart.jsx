import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ScreenScrollView } from "@/components/layout/Screen";
import { Button } from "@/components/themed/Button";
import { IconTile } from "@/components/themed/IconTile";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useScanQuotaQuery } from "@/hooks/queries/scans";

import { ScanIllustration } from "./ScanIllustration";
import { ScanLayout } from "./ScanLayout";
import { CameraDeniedState, DailyLimitState, GalleryButton } from "./ScanStates";

// The built-in recognizer reads a shelf, packs or a receipt, but not a whole, cluttered fridge.
const TIPS_BY_RECOGNIZER = {
  built_in: ["oneShelf", "receipt"],
  model_server: ["openDoor", "labels"],
};
const MIN_HEIGHT_FOR_THIRD_TIP = 640;
const TIP_ICONS = {
  oneShelf: "tag-outline",
  receipt: "receipt-text-outline",
  openDoor: "white-balance-sunny",
  labels: "tag-outline",
  review: "playlist-check",
};

/** `picker` is the result of `usePhotoPicker`. */
export function ScanStart({ picker }) {
  // The server enforces the limit, so the buttons do not wait for this query.
  const { data: quota } = useScanQuotaQuery();
  const windowHeight = useWindowDimensions().height;
  if (quota?.remaining === 0) {
    return <DailyLimitState />;
  }
  if (picker.isCameraDenied) {
    return <CameraDeniedState picker={picker} />;
  }

  const footer = (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center" style={styles.quota}>
        {quota && translate("scan.remaining", { remaining: quota.remaining, limit: quota.limit })}
      </Text>
      <Button
        label={translate("scan.takePhoto")}
        icon="camera"
        isLoading={picker.isPicking}
        onPress={picker.takePhoto}
      />
      <GalleryButton picker={picker} variant="tonal" />
    </>
  );
  return (
    <ScanLayout footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ScanIllustration />
        <Text role="heading" variant="headlineSmall" style={styles.heading}>
          {translate("scan.heading")}
        </Text>
        {TIPS_BY_RECOGNIZER[quota?.recognizer ?? "built_in"].map((name) => (
          <Tip key={name} name={name} />
        ))}
        {windowHeight >= MIN_HEIGHT_FOR_THIRD_TIP && <Tip name="review" />}
      </ScreenScrollView>
    </ScanLayout>
  );
}

function Tip({ name }) {
  return (
    <View accessible style={styles.tip}>
      <IconTile icon={TIP_ICONS[name]} size={40} />
      <View style={styles.tipTexts}>
        <Text variant="titleMedium">{translate(`scan.tips.${name}.title`)}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {translate(`scan.tips.${name}.detail`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  heading: { marginTop: 4, paddingHorizontal: 4 },
  tip: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 4 },
  tipTexts: { flex: 1 },
  quota: { minHeight: 18 },
});
