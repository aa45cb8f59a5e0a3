import { View } from "react-native";

export function createServices() {
  // Read a barcode with `fireEvent(screen.getByTestId("barcode-camera"), "read", digits)`.
  const BarcodeCamera = (props) => <View testID="barcode-camera" {...props} />;
  return { barcodeScanner: { BarcodeCamera } };
}
