import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { format, parseISO } from "date-fns";
import { useState } from "react";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimePicker({ title, mode, value, onConfirm, onCancel }) {
  const { type, pattern } = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, pattern));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button
        label={translate("common.done")}
        disabled={!text}
        onPress={() => onConfirm(parseISO(text))}
      />
    </Sheet>
  );
}
