import { StyleSheet } from "react-native";
import { Badge } from "react-native-paper";

import { FONT_FAMILIES } from "@/constants/typography";

/** An unread count. Screen readers skip it, so the label of its control must include the count. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <Badge aria-hidden size={20} allowFontScaling={false} style={[styles.badge, style]}>
      {count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center", fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 20 },
});
