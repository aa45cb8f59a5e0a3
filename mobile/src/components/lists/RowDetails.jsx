import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

/** The second line of a row: `text`, then a `highlight` such as "Not synced". */
export function RowDetails({ text, highlight }) {
  if (!text && !highlight) {
    return null;
  }
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {text}
      {text && highlight && translate("common.detailSeparator")}
      {highlight && (
        <Text variant="bodySmall" weight="bold" color="primary">
          {highlight}
        </Text>
      )}
    </Text>
  );
}
