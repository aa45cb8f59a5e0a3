import { buildNewIngredient } from "./newIngredient";
import { parseQuickEntryList } from "./quickEntry";

const today = "2027-03-08";

test("a quick entry list gives rows with quantity, category, storage and estimate", () => {
  const rows = parseQuickEntryList("milk, 6 eggs, 500 g mince").map((entry) =>
    buildNewIngredient({ ...entry, today }),
  );

  const shared = { storage: "fridge", dateEstimated: true };
  expect(rows).toMatchObject([
    { ...shared, quantity: "1", unit: "l", category: "dairy", dateValue: "2027-03-15" },
    { ...shared, quantity: "6", unit: "pcs", category: "eggs", dateValue: "2027-04-05" },
    { ...shared, quantity: "500", unit: "g", category: "meat", dateValue: "2027-03-10" },
  ]);
});

test("an unknown name takes the rule of the given category", () => {
  expect(buildNewIngredient({ name: "Zorblax", category: "bakery", today })).toMatchObject({
    foodId: null,
    quantity: "1",
    unit: "pcs",
    storage: "pantry",
    dateValue: "2027-03-11",
  });
});

test("a backdated purchase counts from the purchase date", () => {
  const spinach = buildNewIngredient({ name: "Spinach", purchasedOn: "2027-03-04", today });

  expect(spinach.dateValue).toBe("2027-03-09");
});

test.each(["2027-06-17", "2027-03-01"])(
  "the typed date %s is kept, also in the freezer",
  (dateValue) => {
    const peas = buildNewIngredient({ name: "Peas", storage: "freezer", dateValue, today });

    expect(peas).toMatchObject({ dateValue, dateEstimated: false });
  },
);

test("a shelf life of 0 days is due today", () => {
  expect(buildNewIngredient({ name: "Chicken", storage: "pantry", today }).dateValue).toBe(today);
});

test("the household's last choice wins over the catalog", () => {
  const previousEntry = { storage: "freezer", quantity: "2.000", unit: "pack" };

  const bread = buildNewIngredient({ name: "Bread", previousEntry, today });

  expect(bread).toMatchObject({ storage: "freezer", quantity: "2", unit: "pack" });
});

test("what was left of the last pack is not the next pack's quantity", () => {
  const previousEntry = { foodId: "milk", quantity: "0.100", unit: "l" };

  expect(buildNewIngredient({ name: "Milk", previousEntry, today }).quantity).toBe("1");
});

test.each([
  ["Chicken", "freezer", "fridge"],
  ["Frozen peas", "fridge", "freezer"],
  ["Bread", "fridge", "fridge"],
])("after %s was moved to the %s, the next pack goes in the %s", (name, storage, expected) => {
  const previousEntry = { ...buildNewIngredient({ name, today }), storage };

  expect(buildNewIngredient({ name, previousEntry, today }).storage).toBe(expected);
});

test("an override wins over the last choice", () => {
  const previousEntry = { storage: "freezer" };

  const bread = buildNewIngredient({ name: "Bread", storage: "fridge", previousEntry, today });

  expect(bread.storage).toBe("fridge");
});

test("the last entry's date is not reused", () => {
  const previousEntry = { dateKind: "use_by", dateValue: "2027-01-01" };

  expect(buildNewIngredient({ name: "Milk", previousEntry, today }).dateValue).toBe("2027-03-15");
});

test("a last choice of no date is kept", () => {
  const salt = buildNewIngredient({ name: "Salt", previousEntry: { dateKind: "none" }, today });

  expect(salt).toMatchObject({ dateKind: "none", dateValue: null, dateEstimated: false });
});

test("a printed date wins over a last choice of no date", () => {
  const previousEntry = { dateKind: "none" };

  const milk = buildNewIngredient({ name: "Milk", dateValue: "2027-03-10", previousEntry, today });

  expect(milk).toMatchObject({ dateKind: "use_by", dateValue: "2027-03-10" });
});

test("the default quantity does not carry over to another unit", () => {
  expect(buildNewIngredient({ name: "Mince", unit: "pack", today }).quantity).toBe("1");
});

test("the default quantity is converted to a unit of the same dimension", () => {
  expect(buildNewIngredient({ name: "Rice", unit: "g", today }).quantity).toBe("1000");
});

test("a given foodId supplies the defaults for an unknown name", () => {
  const butter = buildNewIngredient({ name: "Zorblax", foodId: "butter", today });

  expect(butter).toMatchObject({ category: "dairy", quantity: "250", unit: "g" });
});
