import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SweepLine, ViewfinderCorners } from "@/components/scan/Viewfinder";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { IconButton } from "@/components/themed/IconButton";
import { PALETTES } from "@/constants/colors";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";

/** Asks for the camera and shows its picture, or the reason why there is none. */
export function BarcodeViewfinder({ onRead, onOpenSettings }) {
  const { barcodeScanner, photos } = useServices();
  // "asking", "granted", "denied" or "unavailable".
  const [cameraStatus, setCameraStatus] = useState("asking");
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    photos.requestCameraPermission().then(
      (isGranted) => setCameraStatus(isGranted ? "granted" : "denied"),
      () => setCameraStatus("unavailable"),
    );
  }, [photos]);

  if (cameraStatus === "denied" || cameraStatus === "unavailable") {
    return (
      <StateView
        pose="concerned"
        icon="camera-off-outline"
        title={translate(`barcodeEntry.camera.${cameraStatus}`)}
        message={translate("barcodeEntry.camera.alternative")}
      >
        {cameraStatus === "denied" && (
          <Button
            label={translate("common.openSettings")}
            icon="open-in-new"
            variant="text"
            onPress={onOpenSettings}
          />
        )}
      </StateView>
    );
  }

  return (
    <View style={styles.camera}>
      {cameraStatus === "granted" && (
        <barcodeScanner.BarcodeCamera
          isTorchOn={isTorchOn}
          onRead={onRead}
          onError={() => setCameraStatus("unavailable")}
        />
      )}
      <View style={styles.target}>
        <View style={styles.sweepArea}>
          <SweepLine />
        </View>
        <ViewfinderCorners inset={-2} />
      </View>
      <IconButton
        isOutlined
        role="switch"
        aria-checked={isTorchOn}
        label={translate("barcodeEntry.torch")}
        icon={isTorchOn ? "flashlight" : "flashlight-off"}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: 16,
    borderRadius: 28,
    overflow: "hidden",
    backgroundColor: "black",
  },
  // The shadow's spread dims everything outside the target.
  target: {
    width: "78%",
    height: 190,
    maxHeight: "70%",
    borderRadius: 16,
    boxShadow: `0 0 0 1000px ${PALETTES.light.backdrop}`,
  },
  sweepArea: { flex: 1, borderRadius: 16, overflow: "hidden" },
  torchButton: { position: "absolute", top: 12, right: 12 },
});
