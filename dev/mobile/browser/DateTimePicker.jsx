import { FieldError } from "@/components/inputs/FieldError";
import { FieldOutline } from "@/components/inputs/FieldOutline";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { TEXT_VARIANTS } from "@/constants/typography";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTheme } from "react-native-paper";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { dark, colors } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  const [input, setInput] = useState({ text: format(value, pattern), error: "" });

  return (
    <Sheet title={title} onClose={onCancel}>
      <FieldError message={input.error}>
        <FieldOutline accentColor={input.error ? "error" : undefined}>
          <input
            required
            aria-label={title}
            type={type}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            value={input.text}
            onChange={({ target }) =>
              setInput({ text: target.value, error: target.validationMessage })
            }
            style={{
              ...INPUT_STYLE,
              color: colors.onSurface,
              colorScheme: dark ? "dark" : "light",
            }}
          />
        </FieldOutline>
      </FieldError>
      <Button
        label={translate("common.done")}
        disabled={input.error !== ""}
        onPress={() => onConfirm(parseISO(input.text))}
      />
    </Sheet>
  );
}

const INPUT_STYLE = {
  flex: 1,
  border: "none",
  outline: "none",
  background: "none",
  fontFamily: TEXT_VARIANTS.bodyLarge.fontFamily,
  fontSize: TEXT_VARIANTS.bodyLarge.fontSize,
};
