import { StyleSheet, View } from "react-native";

import { BareInput } from "@/components/inputs/BareInput";
import { FieldError } from "@/components/inputs/FieldError";
import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import { CODE_LENGTH, parseCodeInput } from "@/domain/signInCode";

/** One transparent input lies over the digit boxes, so that paste and autofill work. */
export function CodeInput({ code, error, onChange }) {
  return (
    <FieldError message={error}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            isNext={index === code.length}
            hasError={Boolean(error)}
          />
        ))}
      </View>
      <BareInput
        label={translate("codeEntry.code")}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </FieldError>
  );
}

function DigitBox({ digit, isNext, hasError }) {
  const validBorder = isNext ? "primary" : "outline";
  return (
    <Box
      background={digit && !hasError ? "background" : "surface"}
      border={hasError ? "error" : validBorder}
      style={[styles.box, (isNext || hasError) && styles.accentBox]}
    >
      <Text variant="headlineMedium" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {digit}
      </Text>
      {isNext && <Box background="primary" style={styles.caret} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 8 },
  box: { flex: 1, height: 60, borderRadius: 14, alignItems: "center", justifyContent: "center" },
  accentBox: { borderWidth: 2 },
  caret: { position: "absolute", width: 2, height: 24 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
