import { buildIngredient } from "@tests/builders/ingredient";
import { buildCreation, buildEdit, listNames, startSyncedDevice } from "@tests/syncScenario";

async function applyAndSync(device, change) {
  const undoChange = await device.engine.applyChanges([change]);
  await device.engine.syncNow();
  return undoChange;
}

test("an edit sends only its own fields", async () => {
  const { device, server, milk } = await startSyncedDevice();

  await applyAndSync(device, buildEdit(milk, { note: "Top shelf", name: undefined }));

  expect(server.receivedChanges[0].fields).toStrictEqual({ note: "Top shelf" });
});

test.each([
  [{ quantity: "2" }, ["quantity", "unit"]],
  [{ dateValue: "2027-04-01" }, ["dateEstimated", "dateKind", "dateValue", "printedDate"]],
])("the edit %j is sent with its whole group", async (fields, expectedNames) => {
  const { device, server, milk } = await startSyncedDevice();

  await applyAndSync(device, buildEdit(milk, fields));

  expect(Object.keys(server.receivedChanges[0].fields).sort()).toEqual(expectedNames);
});

test("Undo shows a row again while offline, although the phone has dropped it", async () => {
  const { device, milk } = await startSyncedDevice();
  const undoChange = await applyAndSync(device, buildEdit(milk, { status: "used" }));
  device.network = "offline";

  await undoChange();
  await device.restart();

  expect(device.listRows()).toEqual([{ ...milk, updatedAt: expect.any(String) }]);
});

test("Undo keeps another device's edit of a different field", async () => {
  const { device, server, milk } = await startSyncedDevice();
  const undoChange = await applyAndSync(device, buildEdit(milk, { storage: "freezer" }));
  server.saveRow("ingredients", { ...milk, storage: "freezer", note: "For Sam" });

  await undoChange();
  await device.engine.syncNow();

  expect(device.listRows()).toMatchObject([{ storage: "fridge", note: "For Sam" }]);
});

test("Undo of a creation deletes the row", async () => {
  const { device } = await startSyncedDevice();
  const undoChange = await applyAndSync(device, buildCreation());

  await undoChange();

  expect(listNames(device.listRows())).toEqual(["Milk"]);
});

test("creating the same ID twice gives one row", async () => {
  const { device } = await startSyncedDevice();
  const creation = { ...buildCreation(), id: buildIngredient().id };

  await applyAndSync(device, creation);
  await applyAndSync(device, creation);

  expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
});

test("creating the same ID after Undo restores the row", async () => {
  const { device } = await startSyncedDevice();
  const creation = { ...buildCreation({ deleted: undefined }), id: buildIngredient().id };
  const undoChange = await applyAndSync(device, creation);
  await undoChange();

  await applyAndSync(device, creation);

  expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
});

test("a row that the phone does not hold appears only once the server has put it back", async () => {
  const tofu = buildIngredient({ name: "Tofu", status: "used" });
  const { device } = await startSyncedDevice({ ingredients: [tofu] });
  device.network = "offline";

  await applyAndSync(device, buildEdit(tofu, { status: "active" }));
  expect(listNames(device.listRows())).toEqual(["Milk"]);

  device.network = "online";
  await device.engine.syncNow();
  expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
});
