import { buildIngredient } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";

import { EMPTY_ENTRY_VALUES } from "./entryValues";
import { estimateDate } from "./ingredientDates";
import { applyEdits, getChangedFields } from "./ingredientEdits";
import { getPurchaseAmount } from "./newIngredient";

const MINCE = { name: "Mince", foodId: "beef-mince", category: "meat", quantity: "500.000" };
const SPINACH = { name: "Spinach", foodId: "spinach", category: "produce" };

function buildEstimated(overrides) {
  const ingredient = buildIngredient(overrides);
  return { ...ingredient, ...estimateDate(ingredient) };
}

function editIngredient(stored, values) {
  const { ingredient, offeredDate } = applyEdits(
    stored,
    { ...EMPTY_ENTRY_VALUES, nameFormat: "literal", ...values },
    TODAY,
  );
  return { fields: getChangedFields(stored, ingredient), offeredDate };
}

test("only edited fields are changes", () => {
  const values = { name: "Mince ", quantity: "500", storage: "fridge", note: " Top shelf " };

  expect(editIngredient(buildEstimated(MINCE), values).fields).toEqual({ note: "Top shelf" });
});

test("a line break pasted into the name becomes a space", () => {
  expect(editIngredient(buildIngredient(), { name: "Oat\r\nmilk" }).fields.name).toBe("Oat milk");
});

test("an emptied note becomes null", () => {
  const { fields } = editIngredient(buildIngredient({ note: "Opened" }), { note: "" });

  expect(fields).toEqual({ note: null });
});

test("editing the purchase date recalculates an estimate", () => {
  const { fields } = editIngredient(buildEstimated(SPINACH), { purchasedOn: "2027-03-04" });

  expect(fields).toEqual({ purchasedOn: "2027-03-04", dateValue: "2027-03-09" });
});

test("editing the purchase date keeps a printed date", () => {
  const { fields } = editIngredient(buildIngredient(), { purchasedOn: "2027-03-04" });

  expect(fields).toEqual({ purchasedOn: "2027-03-04" });
});

test("renaming to another food changes the category and the estimate", () => {
  const { fields } = editIngredient(buildEstimated(MINCE), { name: "Spinach" });

  expect(fields).toEqual({ ...SPINACH, dateKind: "best_before", dateValue: "2027-03-14" });
});

test.each([
  ["name", { name: "Pork mince" }],
  ["purchase date", { purchasedOn: "2027-01-02" }],
])("editing the %s of thawed food keeps its estimate", (_, values) => {
  const thawed = buildIngredient({ ...MINCE, purchasedOn: "2027-01-01", dateEstimated: true });

  expect(editIngredient(thawed, values).fields).not.toHaveProperty("dateValue");
});

test("thawing counts from the day of the move", () => {
  const frozen = buildEstimated({ ...MINCE, storage: "freezer", purchasedOn: "2027-02-01" });

  const { fields } = editIngredient(frozen, { storage: "fridge" });

  expect(["2027-03-10", "2027-03-11"]).toContain(fields.dateValue);
});

test("freezing does not revive food past its use-by date", () => {
  const expired = buildEstimated({ ...MINCE, purchasedOn: "2027-03-01" });

  expect(editIngredient(expired, { storage: "freezer" }).fields).toEqual({ storage: "freezer" });
});

test("freezing keeps a printed date and offers the estimate", () => {
  expect(editIngredient(buildIngredient(MINCE), { storage: "freezer" })).toEqual({
    fields: { storage: "freezer" },
    offeredDate: buildEstimated({ ...MINCE, storage: "freezer" }).dateValue,
  });
});

test("accepting the offered estimate keeps the original as printedDate", () => {
  const stored = buildIngredient(MINCE);

  const { fields } = editIngredient(stored, { storage: "freezer", estimatePolicy: "ifOffered" });

  expect(fields).toMatchObject({ dateEstimated: true, printedDate: stored.dateValue });
});

test("taking back a move also takes back its accepted estimate", () => {
  const values = { storage: "fridge", estimatePolicy: "ifOffered" };

  expect(editIngredient(buildIngredient(MINCE), values).fields).toEqual({});
});

test("going back to the estimate without a move drops the typed date", () => {
  const stored = buildIngredient({ ...SPINACH, daysLeft: 30 });

  const { fields } = editIngredient(stored, { estimatePolicy: "always" });

  expect(fields).toEqual({ dateValue: "2027-03-14", dateEstimated: true });
});

test("choosing a date kind for undated food gives it an estimate", () => {
  const undated = buildIngredient({ ...SPINACH, dateKind: "none", dateValue: null });

  const { fields } = editIngredient(undated, { dateKind: "use_by" });

  expect(fields).toEqual({ dateKind: "use_by", dateValue: "2027-03-14", dateEstimated: true });
});

test("a corrected amount replaces the initial amount as the next default", () => {
  const mistyped = { quantity: "5000", unit: "g", initialQuantity: "5000", initialUnit: "g" };
  const stored = buildEstimated({ ...MINCE, ...mistyped });

  const { fields } = editIngredient(stored, { quantity: "750" });

  expect(getPurchaseAmount({ ...stored, ...fields })).toEqual({ quantity: "750", unit: "g" });
});
