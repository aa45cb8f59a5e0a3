import { useController } from "react-hook-form";

import { DateKindEnum } from "@/api/enums";
import { DateField } from "@/components/inputs/DateField";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { addCalendarDays } from "@/domain/dates";
import { useSetEntryValues } from "@/hooks/ingredientForm/useEntryForm";

import { EstimateHint, PastDateHint } from "./EntryHints";
import { FieldRow } from "./FieldRow";

const DATE_KIND_OPTIONS = DateKindEnum.map((dateKind) => ({
  value: dateKind,
  label: translate(`dateKind.${dateKind}`),
}));
const QUICK_DATE_OFFSETS = {
  today: 0,
  tomorrow: 1,
  threeDays: 3,
  week: 7,
  twoWeeks: 14,
  month: 30,
};

/** `leadingField` stands beside the date. `margin` is the horizontal padding of the parent. */
export function DateFields({ ingredient, leadingField, margin }) {
  const { field: dateKindField } = useController({ name: "dateKind" });
  const setEntryValues = useSetEntryValues();
  const hasDate = ingredient.dateKind !== "none";

  /** Null selects the estimate. */
  function selectDate(dateValue) {
    setEntryValues({ dateValue, estimatePolicy: dateValue ? "never" : "always" });
  }

  return (
    <>
      <GroupLabel title={translate("ingredientForm.dateKind")} />
      <Segments
        label={translate("ingredientForm.dateKind")}
        options={DATE_KIND_OPTIONS}
        value={ingredient.dateKind}
        onChange={dateKindField.onChange}
      />
      <FieldRow>
        {leadingField}
        {hasDate && (
          <DateField
            label={translate(`dateKind.${ingredient.dateKind}`)}
            value={ingredient.dateValue}
            onChange={selectDate}
          />
        )}
      </FieldRow>
      {ingredient.dateEstimated && <EstimateHint ingredient={ingredient} />}
      {hasDate && <QuickDateChips ingredient={ingredient} margin={margin} onSelect={selectDate} />}
      <PastDateHint ingredient={ingredient} />
    </>
  );
}

function QuickDateChips({ ingredient, margin, onSelect }) {
  const today = useToday();
  return (
    <ChipRow margin={margin}>
      <Chip
        label={translate("ingredientForm.quickDates.estimate")}
        isSelected={ingredient.dateEstimated}
        onPress={() => onSelect(null)}
      />
      {Object.entries(QUICK_DATE_OFFSETS).map(([name, dayCount]) => {
        const date = addCalendarDays(today, dayCount);
        return (
          <Chip
            key={name}
            label={translate(`ingredientForm.quickDates.${name}`)}
            isSelected={!ingredient.dateEstimated && ingredient.dateValue === date}
            onPress={() => onSelect(date)}
          />
        );
      })}
    </ChipRow>
  );
}
