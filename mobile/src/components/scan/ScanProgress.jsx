import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { ScreenScrollView } from "@/components/layout/Screen";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { Icon } from "@/components/themed/Icon";
import { ProgressBar } from "@/components/themed/ProgressBar";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

import { ScanLayout } from "./ScanLayout";
import { SweepLine, ViewfinderCorners } from "./Viewfinder";

const HALF_LENGTH_VIEW_BOX = "14 0 212 212";
const STEP_APPEARANCES = {
  done: { icon: "check-circle", color: "success" },
  active: { icon: "progress-clock", color: "primary" },
  waiting: { icon: "circle-outline", color: "onSurfaceVariant" },
};

/** `uploadProgress` is 0 to 1. Recognition starts at 1. */
export function ScanProgress({ photo, uploadProgress, onCancel }) {
  const title = useButlerLine("scan.progress.title");
  const windowHeight = useWindowDimensions().height;
  const avatarSize = windowHeight * 0.16;
  const isUploaded = uploadProgress >= 1;

  return (
    <ScanLayout
      footer={<Button label={translate("common.cancel")} variant="text" onPress={onCancel} />}
    >
      <ScreenScrollView>
        <Box background="surfaceVariant" style={styles.photo}>
          <Image source={{ uri: photo.uri }} accessible={false} style={StyleSheet.absoluteFill} />
          <SweepLine />
          <ViewfinderCorners />
        </Box>
        <Box background="surface" style={[styles.avatarRing, { marginTop: -avatarSize * 0.4 }]}>
          <ButlerAvatar pose="searching" size={avatarSize} viewBox={HALF_LENGTH_VIEW_BOX} />
        </Box>
        <Text role="heading" variant="headlineSmall" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {translate("scan.progress.duration")}
        </Text>
        <View style={styles.progress}>
          <ProgressBar
            key={isUploaded}
            label={translate(isUploaded ? "scan.progress.finding" : "scan.progress.uploading")}
            progress={isUploaded ? undefined : uploadProgress}
          />
          <View style={styles.steps}>
            <Step
              name={isUploaded ? "uploaded" : "uploading"}
              status={isUploaded ? "done" : "active"}
            />
            <Step name="finding" status={isUploaded ? "active" : "waiting"} />
            <Step name="review" status="waiting" />
          </View>
        </View>
      </ScreenScrollView>
    </ScanLayout>
  );
}

function Step({ name, status }) {
  const { icon, color } = STEP_APPEARANCES[status];
  return (
    <View style={styles.step}>
      <Icon name={icon} size={16} color={color} />
      <Text
        aria-live="polite"
        variant="bodySmall"
        weight={status === "active" ? "bold" : "medium"}
        color={color}
      >
        {translate(`scan.progress.${name}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 160, maxHeight: 380, borderRadius: 28, overflow: "hidden" },
  avatarRing: { alignSelf: "center", padding: 6, borderRadius: 999 },
  progress: { width: "100%", maxWidth: 296, alignSelf: "center", gap: 12, marginTop: 12 },
  steps: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
  step: { flexDirection: "row", alignItems: "center", gap: 4 },
});
