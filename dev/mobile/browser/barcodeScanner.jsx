import { StyleSheet, View } from "react-native";

/** Shows no picture and reads nothing: in the browser, type the number. */
export function BarcodeCamera() {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: "slategray" }]} />;
}
