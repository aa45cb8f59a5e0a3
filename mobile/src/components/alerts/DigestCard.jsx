import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/themed/Badge";
import { Button } from "@/components/themed/Button";
import { RowCard } from "@/components/themed/Card";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatDayHeading, formatTime } from "@/domain/dateText";
import { useMarkDigestsReadMutation } from "@/hooks/queries/alerts";

import { DigestFoodRow } from "./DigestFoodRow";
import { DigestHeader } from "./DigestHeader";

const MAX_ROW_COUNT = 5;

/** @param {{ digest: import("@/api/schema").Digest }} props */
export function DigestCard({ digest }) {
  const { localDate, ingredients, read } = digest;
  const navigation = useNavigation();
  const today = useToday();
  const markRead = useMarkDigestsReadMutation();

  const trailing = (
    <View style={styles.trailing}>
      {!read && <Badge label={translate("alerts.new")} tone="accent" style={styles.newBadge} />}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {formatTime(digest.sentAt)}
      </Text>
    </View>
  );

  return (
    <View style={styles.day}>
      <GroupLabel title={formatDayHeading(localDate, today)} />
      <RowCard dividerInset={14}>
        <DigestHeader
          butlerId={digest.butlerId}
          pose={read ? "neutral" : "concerned"}
          headline={digest.headline}
          body={digest.body}
          trailing={trailing}
        />
        {ingredients.slice(0, MAX_ROW_COUNT).map((food) => (
          <DigestFoodRow
            key={food.id}
            food={food}
            isCompact
            onOpen={read ? undefined : () => markRead.mutate({ localDate })}
          />
        ))}
        {ingredients.length > MAX_ROW_COUNT && (
          <Button
            label={translate("alerts.showAll", { count: ingredients.length })}
            variant="text"
            onPress={() => navigation.navigate("Digest", { localDate })}
          />
        )}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: 6, marginBottom: 10 },
  trailing: { flexDirection: "row", alignItems: "center", gap: 6 },
  newBadge: { minHeight: 20, paddingHorizontal: 8 },
});
