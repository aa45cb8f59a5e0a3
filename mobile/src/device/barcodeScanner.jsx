import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

// Only retail codes, so that a QR code or a lot number on the same pack is ignored.
const SCANNER_SETTINGS = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

/** Fills its parent. `onRead` receives the digits repeatedly while a barcode is in view. */
export function BarcodeCamera({ isTorchOn, onRead, onError }) {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={(result) => onRead(result.data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
