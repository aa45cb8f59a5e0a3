import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";
import { Card } from "@/components/themed/Card";
import { Icon } from "@/components/themed/Icon";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const AVATAR_SIZE = 56;

export function HouseholdHero({ members }) {
  const [firstMember, secondMember] = members;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatars}>
        <InitialAvatar name={firstMember.displayName} size={AVATAR_SIZE} />
        <Box background="surface" style={styles.butler}>
          <ButlerAvatar pose="happy" size={84} />
        </Box>
        {secondMember ? (
          <InitialAvatar name={secondMember.displayName} size={AVATAR_SIZE} />
        ) : (
          <Box background="surfaceVariant" style={styles.emptyAvatar}>
            <Icon name="plus" size={26} />
          </Box>
        )}
      </View>
      <Text role="heading" variant="headlineSmall" align="center">
        {translate(`household.hero.titles.${members.length}`)}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {translate("household.hero.message", { count: members.length })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 4, paddingVertical: 20 },
  avatars: { flexDirection: "row", alignItems: "center", marginBottom: 4 },
  butler: { zIndex: 1, marginHorizontal: -10, padding: 4, borderRadius: 999 },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 999,
  },
  message: { maxWidth: 236 },
});
