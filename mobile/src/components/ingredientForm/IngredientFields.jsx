import { StorageHint } from "@/components/ingredients/StorageHint";

import { DateFields } from "./DateFields";
import { AmountFields, CategoryField, StorageField } from "./EntryFields";

/** The fields below the name that the ingredient form and Scan review share. */
export function IngredientFields({ ingredient, purchaseDateField, margin }) {
  return (
    <>
      <CategoryField ingredient={ingredient} />
      <AmountFields ingredient={ingredient} />
      <StorageField ingredient={ingredient} />
      <StorageHint ingredient={ingredient} />
      <DateFields ingredient={ingredient} leadingField={purchaseDateField} margin={margin} />
    </>
  );
}
