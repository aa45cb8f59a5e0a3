import { StyleSheet } from "react-native";

import { RowCard } from "@/components/themed/Card";
import { FactRow } from "@/components/themed/ListRow";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";
import { useToday } from "@/contexts/TodayContext";
import { formatBarcode } from "@/domain/barcode";
import { toCalendarDate } from "@/domain/dates";
import { formatDay, formatInlineDay } from "@/domain/dateText";
import { useMemberName } from "@/hooks/queries/household";

import { buildAction } from "./ingredientActions";

const SOURCE_ICONS = { scan: "camera-outline", manual: "pencil-outline", barcode: "barcode-scan" };

/** Lists each field that has a value. Without `onMarkOpened` it does not offer that action. */
export function IngredientFacts({ ingredient, onMarkOpened }) {
  const today = useToday();
  const ownerName = useMemberName(ingredient.ownerId);
  const { storage, printedDate, openedOn, brand, barcode, source, note } = ingredient;
  const creationDay = formatInlineDay(toCalendarDate(ingredient.createdAt), today);
  const facts = [
    { name: "storage", icon: STORAGE_ICONS[storage], value: translate(`storage.${storage}`) },
    {
      name: "printedDate",
      icon: "calendar-text",
      value: printedDate && formatDay(printedDate, today),
    },
    { name: "openedOn", icon: "package-variant", value: openedOn && formatDay(openedOn, today) },
    { name: "brand", icon: "tag-outline", value: brand },
    { name: "barcode", icon: "barcode", value: barcode && formatBarcode(barcode) },
    {
      name: "source",
      icon: SOURCE_ICONS[source],
      value: translate(`fridge.detail.source.${source}`, { day: creationDay }),
    },
    { name: "owner", icon: "account-outline", value: ownerName },
    { name: "note", icon: "note-text-outline", value: note },
  ].filter(({ value }) => value);

  return (
    <RowCard dividerInset={46}>
      {facts.map(({ name, icon, value }) => (
        <FactRow
          key={name}
          icon={icon}
          label={translate(`fridge.detail.facts.${name}`)}
          value={value}
        />
      ))}
      {!openedOn && onMarkOpened && (
        <TextButton hitSlop={0} style={styles.actionRow} {...buildAction("opened", onMarkOpened)} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  actionRow: { minHeight: 48, gap: 12, paddingHorizontal: 14 },
});
