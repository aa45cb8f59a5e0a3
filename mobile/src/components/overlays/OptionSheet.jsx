import { OptionList } from "@/components/inputs/OptionList";

import { Sheet } from "./Sheet";

/** Closes as soon as an option is chosen. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleChange(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
}
