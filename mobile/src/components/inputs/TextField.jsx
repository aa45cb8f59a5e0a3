import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { getFieldErrorMessage } from "@/domain/errorText";
import { getLengthError, getTrimmedLength } from "@/domain/text";

import { BareInput } from "./BareInput";
import { FieldError } from "./FieldError";
import { FieldOutline } from "./FieldOutline";

/** `characterLimit` only shows a counter: cutting off pasted text would lose it. */
export function TextField({
  label,
  value,
  error,
  icon,
  trailing,
  characterLimit,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || value !== "";
  // With a `submitBehavior`, a multiline input holds one line unless more are pasted.
  const isParagraph = props.multiline && !props.submitBehavior;
  const focusColor = isFocused ? "primary" : undefined;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldError message={error} style={style}>
      <FieldOutline label={isLabelRaised && label} accentColor={error ? "error" : focusColor}>
        {icon && <Icon name={icon} />}
        <BareInput
          label={label}
          value={value}
          placeholder={isLabelRaised ? undefined : label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            props.multiline && styles.multilineInput,
            isParagraph && styles.paragraphInput,
          ]}
          {...props}
        />
        {trailing}
      </FieldOutline>
      {characterLimit && <CharacterCount length={getTrimmedLength(value)} limit={characterLimit} />}
    </FieldError>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

/** Returns the `rules` of a FormTextField for the `limits` of `getLengthError`. */
export function buildLengthRules(limits) {
  return {
    validate(text) {
      const errorCode = getLengthError(text, limits);
      return errorCode ? getFieldErrorMessage(errorCode) : true;
    },
  };
}

function CharacterCount({ length, limit }) {
  return (
    <Text
      variant="bodySmall"
      color={length > limit ? "error" : "onSurfaceVariant"}
      align="right"
      style={styles.count}
    >
      {translate("common.characterCount", { length, limit })}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 52 },
  multilineInput: { paddingTop: 16, paddingBottom: 16, textAlignVertical: "top" },
  paragraphInput: { minHeight: 76 },
  count: { marginTop: 4, paddingHorizontal: 4 },
});
