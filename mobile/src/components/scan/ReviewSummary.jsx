import { parseISO } from "date-fns";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { RemotePhoto } from "@/components/artwork/RemotePhoto";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { toCalendarDate } from "@/domain/dates";
import { formatDay } from "@/domain/dateText";
import { useButlerLine } from "@/hooks/useButler";

export function ReviewSummary({ draft }) {
  const hint = useButlerLine("scanReview.hint");
  const foundCount = draft.rows.filter((row) => row.mark !== "added").length;
  return (
    <View style={styles.summary}>
      <ButlerAvatar pose="happy" size={52} />
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge">
          {translate("scanReview.found", { count: foundCount })}
        </Text>
        <Text color="onSurfaceVariant">{hint}</Text>
      </View>
      <RemotePhoto
        photoKey={draft.photoKey}
        label={translate("scanReview.photo")}
        style={styles.photo}
      />
    </View>
  );
}

/** Sets the purchase date of every row. */
export function PurchaseDateRow({ purchasedOn, onChange }) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = translate("ingredientForm.purchasedOn");

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="calendar-blank-outline"
          title={title}
          subtitle={translate("scanReview.purchaseHint")}
          value={formatDay(purchasedOn, today)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowCard>
      {isPickerOpen && (
        <DateTimePicker
          title={title}
          mode="date"
          value={parseISO(purchasedOn)}
          maximumDate={parseISO(today)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 4 },
  texts: { flex: 1 },
  photo: { width: 52, height: 52, borderRadius: 12 },
});
