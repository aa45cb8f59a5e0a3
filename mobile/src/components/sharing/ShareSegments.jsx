import { StyleSheet } from "react-native";

import { CountBadge } from "@/components/themed/CountBadge";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { useUnreadCounts } from "@/hooks/queries/sharingUnread";

export const SEGMENTS = ["nearby", "listings", "requests"];

export function ShareSegments(props) {
  const unreadCounts = useUnreadCounts();
  const options = SEGMENTS.map((value) => {
    const label = translate(`sharing.segments.${value}`);
    const count = unreadCounts[value] ?? 0;
    return {
      value,
      label,
      accessibilityLabel: translate("common.withUnreadCount", { label, count }),
      trailing: <CountBadge count={count} style={styles.badge} />,
    };
  });
  return (
    <Segments label={translate("tabs.Share")} options={options} style={styles.track} {...props} />
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: 16, marginBottom: 10 },
  badge: { position: "absolute", top: -9, right: 0 },
});
