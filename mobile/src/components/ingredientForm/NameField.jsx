import { useController, useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/inputs/TextField";
import { IconButton } from "@/components/themed/IconButton";
import { translate } from "@/constants/i18n";

import { NameSuggestions } from "./NameSuggestions";

/** `storedName` shows until the user types. `margin` is the horizontal padding of the parent. */
export function NameField({ storedName = "", margin, onSubmit, ...props }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error, isDirty },
  } = useController({ name: "name" });
  const text = value ?? storedName;

  function clearName() {
    onChange("");
    setFocus("name");
  }

  return (
    <>
      <TextField
        ref={ref}
        label={translate("ingredientForm.name")}
        value={text}
        error={error?.message}
        autoCorrect={false}
        enterKeyHint="done"
        // A single-line input would turn the line breaks of a pasted list into spaces.
        multiline
        submitBehavior="submit"
        // Only where `submitBehavior` is unsupported, this is what makes the return key submit.
        blurOnSubmit
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        trailing={
          text !== "" && (
            <IconButton
              label={translate("common.clear")}
              icon="close-circle"
              color="onSurfaceVariant"
              onPress={clearName}
              style={styles.clearButton}
            />
          )
        }
        {...props}
      />
      {(isDirty || text === "") && (
        <NameSuggestions text={text} margin={margin} onSelect={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -10 },
});
