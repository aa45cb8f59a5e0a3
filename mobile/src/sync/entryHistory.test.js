import { buildIngredient } from "@tests/builders/ingredient";
import { buildEdit, startSyncedDevice } from "@tests/syncScenario";

import { buildEntryHistory } from "./entryHistory";
import { addPastEntries, MAX_PAST_ENTRY_COUNT } from "./pastEntries";

function getEntryHistory(device) {
  return buildEntryHistory(device.listRows(), device.getState().pastEntries);
}

test("the newest entry of a name is found, whatever its case and number", () => {
  const olderEntry = buildIngredient({ name: "Tomato", storage: "fridge" });
  const newerEntry = buildIngredient({ name: "Tomatoes", storage: "pantry" });

  const history = buildEntryHistory([olderEntry], [newerEntry]);

  expect(history.findEntryByName("tomato")).toBe(newerEntry);
});

test("a deleted row is not an entry", () => {
  const history = buildEntryHistory([buildIngredient({ deleted: true })], []);

  expect(history.entries).toEqual([]);
});

test("food that was used up is remembered after a restart", async () => {
  const { device, milk } = await startSyncedDevice();
  await device.engine.applyChanges([buildEdit(milk, { status: "used" })]);
  await device.engine.syncNow();

  await device.restart();

  expect(getEntryHistory(device).findEntryByName("Milk")).toMatchObject({ unit: "l" });
});

test("a new phone learns the barcodes of the household's past food", async () => {
  const barcode = "00036000291452";
  const pastEntries = [buildIngredient({ name: "Baked beans", barcode })];

  const { device } = await startSyncedDevice({ pastEntries });

  expect(getEntryHistory(device).findEntryByBarcode(barcode).name).toBe("Baked beans");
});

test("the oldest entries are dropped at the limit", () => {
  const ingredients = Array.from({ length: MAX_PAST_ENTRY_COUNT + 1 }, (_, index) =>
    buildIngredient({ name: `Food ${index}` }),
  );

  const entries = addPastEntries([], ingredients);

  expect(entries.at(-1).name).toBe("Food 1");
});
