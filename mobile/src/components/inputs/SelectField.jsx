import { useState } from "react";

import { OptionSheet } from "@/components/overlays/OptionSheet";

import { PickerField } from "./PickerField";

/** Chooses one of `options` in a sheet. See OptionList for their shape. */
export function SelectField({ label, options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        text={selectedOption?.label ?? ""}
        leading={selectedOption?.leading}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
