import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { toCalendarDate } from "@/domain/dates";
import { formatDay, formatDayAndTime } from "@/domain/dateText";

import { PickerField } from "./PickerField";

/** `value` is a calendar date or null. `minimumDate` and `maximumDate` are Date objects. */
export function DateField({ value, onChange, ...props }) {
  const today = useToday();
  return (
    <NativePickerField
      mode="date"
      icon="calendar-blank-outline"
      text={value ? formatDay(value, today) : ""}
      placeholder={translate("dates.choose")}
      value={parseISO(value ?? today)}
      onChange={(date) => onChange(toCalendarDate(date))}
      {...props}
    />
  );
}

/** `value`, `minimumDate` and `maximumDate` are Date objects. */
export function DateTimeField(props) {
  const text = formatDayAndTime(props.value, useToday());
  return <NativePickerField mode="datetime" icon="clock-outline" text={text} {...props} />;
}

/** `component` shows `label` and `text`, and opens the picker through `onPress`. */
function NativePickerField({
  component: Field = PickerField,
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Field label={label} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
