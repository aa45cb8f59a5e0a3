import { StyleSheet, View } from "react-native";

import { NameSuggestions } from "@/components/ingredientForm/NameSuggestions";
import { FieldError } from "@/components/inputs/FieldError";
import { SearchBar } from "@/components/inputs/SearchBar";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useQuickEntry } from "@/hooks/shopping/useQuickEntry";

import { BuyAgainChips } from "./BuyAgainChips";

/** Submitting keeps the keyboard open, for the next item. */
export function QuickEntryBar() {
  const { text, error, changeText, submitText } = useQuickEntry();
  const hasText = text.trim() !== "";

  return (
    <View style={styles.container}>
      <FieldError message={error}>
        <View style={styles.row}>
          <View style={styles.input}>
            <SearchBar
              label={translate("shopping.addItem")}
              icon="plus"
              value={text}
              onChangeText={changeText}
              enterKeyHint="done"
              // A single-line input would turn the line breaks of a pasted list into spaces.
              multiline
              submitBehavior={hasText ? "submit" : "blurAndSubmit"}
              onSubmitEditing={hasText ? () => submitText(text) : undefined}
            />
          </View>
          {hasText && (
            <Button
              isSmall
              label={translate("shopping.add")}
              onPress={() => submitText(text)}
              style={styles.button}
            />
          )}
        </View>
      </FieldError>
      {hasText ? <NameSuggestions text={text} onSelect={submitText} /> : <BuyAgainChips />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: 16, paddingBottom: 10 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  input: { flex: 1 },
  button: { minHeight: 48 },
});
