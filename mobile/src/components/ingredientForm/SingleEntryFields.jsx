import { BarcodeField } from "./BarcodeField";
import { DatePhotoButton } from "./DatePhotoButton";
import { OptionalTextFields, PurchaseDateField } from "./EntryFields";
import { OfferedEstimateHint } from "./EntryHints";
import { IngredientFields } from "./IngredientFields";

/** Everything below the name when one food is added or edited. */
export function SingleEntryFields({ ingredient, offeredDate }) {
  return (
    <>
      <BarcodeField />
      <IngredientFields
        ingredient={ingredient}
        purchaseDateField={<PurchaseDateField ingredient={ingredient} />}
      />
      {offeredDate && <OfferedEstimateHint offeredDate={offeredDate} />}
      {ingredient.dateKind !== "none" && <DatePhotoButton />}
      <OptionalTextFields ingredient={ingredient} />
    </>
  );
}
