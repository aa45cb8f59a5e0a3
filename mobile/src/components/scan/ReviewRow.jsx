import { StyleSheet, View } from "react-native";

import { IngredientSummary } from "@/components/ingredientForm/IngredientSummary";
import { Checkbox } from "@/components/themed/Checkbox";
import { Icon } from "@/components/themed/Icon";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { describeEntryAmount } from "@/domain/entryText";
import { describeFoodDate } from "@/domain/ingredientText";

import { ReviewMark } from "./ReviewMark";

export function ReviewRow({ row, ingredient, onToggle, onEdit }) {
  const today = useToday();
  // A pack that shows only a barcode or a date has no name, and needs one before it is kept.
  const hasName = ingredient.name !== "";
  const name = hasName ? ingredient.name : translate("scanReview.unknownProduct");
  const isPastDate = ingredient.dateValue !== null && ingredient.dateValue < today;
  const mark = isPastDate ? "pastDate" : row.mark;
  const details = [
    describeEntryAmount(ingredient),
    describeFoodDate(ingredient, today),
    translate(`scanReview.marks.${mark}`),
  ].join(", ");

  return (
    <View style={styles.row}>
      <Checkbox label={name} isChecked={row.isChecked} onChange={hasName ? onToggle : onEdit} />
      <Touchable
        label={translate("scanReview.editRow", { name, details })}
        onPress={onEdit}
        style={styles.summary}
      >
        <IngredientSummary
          ingredient={{ ...ingredient, name }}
          mark={<ReviewMark mark={mark} />}
          trailing={<Icon name="pencil-outline" size={20} />}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 12 },
  summary: { flex: 1 },
});
