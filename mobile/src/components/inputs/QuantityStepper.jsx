import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { TEXT_VARIANTS } from "@/constants/typography";
import { formatUnit, parseQuantity } from "@/domain/quantity";
import { stepQuantity } from "@/domain/quantityStep";
import { useFontScale } from "@/hooks/useFontScale";

import { BareInput } from "./BareInput";
import { FieldError } from "./FieldError";
import { StepControl } from "./StepControl";

const LONG_VALUE_LENGTH = 5;
const DIGIT_WIDTH_EM = 0.56;
const SIZES = {
  compact: {
    buttonSize: 36,
    width: 88,
    valueVariant: "titleMedium",
    longValueVariant: "labelMedium",
    unitVariant: "bodySmall",
  },
  large: {
    buttonSize: 56,
    width: 164,
    valueVariant: "displaySmall",
    longValueVariant: "headlineSmall",
    unitVariant: "titleLarge",
  },
};

/** A quantity that is typed or stepped. `value` is its text: read it with `parseQuantity`. */
export function QuantityStepper({
  label,
  value,
  unit,
  max,
  isZeroAllowed,
  isLarge,
  error,
  onChange,
}) {
  const { buttonSize, width, valueVariant, longValueVariant, unitVariant } = isLarge
    ? SIZES.large
    : SIZES.compact;
  const fontScale = useFontScale();
  const { quantity = "0" } = parseQuantity(value);
  const getNextQuantity = (direction) =>
    stepQuantity(quantity, direction, { unit, max, isZeroAllowed });
  const variant = value.length < LONG_VALUE_LENGTH ? valueVariant : longValueVariant;
  const digitWidth = TEXT_VARIANTS[variant].fontSize * fontScale * DIGIT_WIDTH_EM;
  const border = isLarge ? "outline" : "outlineVariant";

  return (
    <FieldError message={error}>
      <StepControl
        label={label}
        buttonSize={buttonSize}
        canDecrease={getNextQuantity(-1) !== null}
        canIncrease={getNextQuantity(1) !== null}
        onStep={(direction) => onChange(getNextQuantity(direction))}
        style={isLarge && styles.largeControl}
      >
        <Box
          border={error ? "error" : border}
          style={[styles.field, isLarge && styles.largeField, { width: width * fontScale }]}
        >
          <BareInput
            label={label}
            variant={variant}
            value={value}
            onChangeText={onChange}
            inputMode="decimal"
            // On iOS this adds a Done button, which the decimal keypad lacks.
            enterKeyHint="done"
            selectTextOnFocus
            style={[styles.input, { flexBasis: value.length * digitWidth }]}
          />
          <Text variant={unitVariant} color="onSurfaceVariant" style={styles.unit}>
            {formatUnit(quantity, unit)}
          </Text>
        </Box>
      </StepControl>
    </FieldError>
  );
}

const styles = StyleSheet.create({
  largeControl: { justifyContent: "center", gap: 12 },
  field: {
    minHeight: 48,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 4,
    borderRadius: 12,
  },
  largeField: { minHeight: 72, gap: 6, borderRadius: 16 },
  // The input and the unit share the spare width, which centres their text.
  input: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch", textAlign: "right" },
  unit: { flexGrow: 1 },
});
