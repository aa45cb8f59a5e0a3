import { StyleSheet, View } from "react-native";

import { RowCard } from "@/components/themed/Card";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useSetEntryValues } from "@/hooks/ingredientForm/useEntryForm";

import { PurchaseDateField, StorageField } from "./EntryFields";
import { IngredientSummary } from "./IngredientSummary";

/** Replaces the fields while the name is a list: the resulting rows, and what applies to all. */
export function EntryListFields({ ingredients }) {
  const setEntryValues = useSetEntryValues();
  return (
    <>
      <SectionTitle
        title={translate("common.itemCount", { count: ingredients.length })}
        trailing={
          <TextButton
            label={translate("ingredientForm.keepAsOne")}
            onPress={() => setEntryValues({ nameFormat: "single" })}
          />
        }
      />
      <RowCard dividerInset={68}>
        {ingredients.map((ingredient, index) => (
          <View key={index} accessible style={styles.row}>
            <IngredientSummary ingredient={ingredient} />
          </View>
        ))}
      </RowCard>
      <StorageField label={translate("ingredientForm.storageForAll")} />
      <PurchaseDateField ingredient={ingredients[0]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
});
