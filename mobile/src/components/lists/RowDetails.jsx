import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

/** The second line of a synced row. It ends with "Not synced" while the row has a queued change. */
export function RowDetails({ text, isPending }) {
  if (text === "" && !isPending) {
    return null;
  }
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {text}
      {text !== "" && isPending && translate("common.detailSeparator")}
      {isPending && (
        <Text variant="bodySmall" weight="bold" color="primary">
          {translate("fridge.notSynced")}
        </Text>
      )}
    </Text>
  );
}
