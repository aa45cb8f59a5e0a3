import { Divider as PaperDivider } from "react-native-paper";

export function Divider({ inset = 0, style }) {
  return <PaperDivider bold style={[{ marginLeft: inset }, style]} />;
}
