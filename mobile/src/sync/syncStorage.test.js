import { buildIngredient } from "@tests/builders/ingredient";
import { buildCreation, buildEdit, listNames, startSyncedDevice } from "@tests/syncScenario";

const LONGEST_NOTE = "🥦".repeat(500);

/** Runs `checkKill(writeCount)` with 0, 1, 2… writes until it returns that no write failed. */
async function killAtEveryWrite(checkKill) {
  let writeCount = 0;
  while (!(await checkKill(writeCount))) {
    writeCount += 1;
  }
  expect(writeCount).toBeGreaterThan(2);
}

async function startWithLargeInventory() {
  const ingredients = Array.from({ length: 2000 }, () => buildIngredient({ note: LONGEST_NOTE }));
  return { ingredients, ...(await startSyncedDevice({ ingredients })) };
}

function findStoredKey(device, text) {
  return [...device.storedValues].find(([, json]) => json.includes(text))[0];
}

async function startWithQueue(changeCount) {
  const { device } = await startSyncedDevice();
  device.network = "offline";
  await device.engine.applyChanges(Array.from({ length: changeCount }, buildCreation));
  return device;
}

function listByteCounts(device, keys) {
  return [...keys].map((key) => Buffer.byteLength(device.storedValues.get(key)));
}

test("a kill while queueing keeps all of the changes or none", async () => {
  await killAtEveryWrite(async (writeCount) => {
    const { device } = await startSyncedDevice();
    device.network = "offline";
    await device.engine.applyChanges([buildCreation()]);
    device.remainingWriteCount = writeCount;
    const creations = Array.from({ length: 150 }, buildCreation);

    const [{ status }] = await Promise.allSettled([device.engine.applyChanges(creations)]);
    await device.restart();

    expect(device.getState().queue).toHaveLength(status === "fulfilled" ? 151 : 1);
    return status === "fulfilled";
  });
});

test("a kill while storing a response loses neither own nor received edits", async () => {
  await killAtEveryWrite(async (writeCount) => {
    const eggs = buildIngredient({ name: "Eggs" });
    const { device, server, milk } = await startSyncedDevice({ ingredients: [eggs] });
    device.network = "offline";
    await device.engine.applyChanges([buildCreation(), buildEdit(milk, { status: "used" })]);
    server.saveRow("ingredients", { ...eggs, note: "For Sam" });
    Object.assign(device, { network: "online", remainingWriteCount: writeCount });

    await device.engine.syncNow();
    const { error } = device.engine.statusStore.getState();
    await device.restart();

    expect(listNames(device.listRows())).toEqual(["Eggs", "Tofu"]);
    await device.engine.syncNow();
    expect(device.getState().rows.ingredients.get(eggs.id).note).toBe("For Sam");
    return error === null;
  });
});

test("an edit that cannot be stored is rejected and not shown", async () => {
  const { device } = await startSyncedDevice();
  device.remainingWriteCount = 0;

  await expect(device.engine.applyChanges([buildCreation()])).rejects.toMatchObject({
    code: "device_storage_failed",
  });

  expect(listNames(device.listRows())).toEqual(["Milk"]);
});

test("an edit that was half stored does not reappear with the next one", async () => {
  const { device } = await startSyncedDevice();
  Object.assign(device, { network: "offline", remainingWriteCount: 1 });
  await Promise.allSettled([device.engine.applyChanges([buildCreation({ name: "Eggs" })])]);
  device.remainingWriteCount = Infinity;

  await device.engine.applyChanges([buildCreation({ name: "Tofu" })]);
  await device.restart();

  expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
});

test("simultaneous edits are all stored", async () => {
  const { device } = await startSyncedDevice();
  device.network = "offline";

  await Promise.all(
    ["Eggs", "Tofu"].map((name) => device.engine.applyChanges([buildCreation({ name })])),
  );
  await device.restart();

  expect(listNames(device.listRows())).toEqual(["Eggs", "Milk", "Tofu"]);
});

test("rows that are missing from storage are downloaded again", async () => {
  const { device } = await startSyncedDevice();
  device.storedValues.delete(findStoredKey(device, "Milk"));

  await device.restart();
  await device.engine.syncNow();

  expect(listNames(device.listRows())).toEqual(["Milk"]);
});

test("rows that cannot be read are downloaded again", async () => {
  const { device } = await startSyncedDevice();
  device.unreadableKey = findStoredKey(device, "Milk");

  await device.restart();
  await device.engine.syncNow();

  expect(listNames(device.listRows())).toEqual(["Milk"]);
});

test("the engine does not start while its queue cannot be read", async () => {
  const device = await startWithQueue(1);
  device.unreadableKey = "sync.queue.0";

  await expect(device.restart()).rejects.toThrow("unreadableKey");
});

test("a queue whose header is lost is loaded whole", async () => {
  const device = await startWithQueue(150);
  device.storedValues.delete("sync.queue");

  await device.restart();

  expect(device.getState().queue).toHaveLength(150);
});

test("a lost chunk of the queue is reported", async () => {
  const device = await startWithQueue(1);
  device.storedValues.delete("sync.queue.0");

  await device.restart();

  expect(device.getState().rejections).toMatchObject([{ code: "queue_damaged" }]);
});

test("a lost chunk of the queue loses no later edit", async () => {
  const device = await startWithQueue(250);
  device.storedValues.delete("sync.queue.1");
  await device.restart();

  await device.engine.applyChanges([buildCreation()]);
  await device.restart();

  expect(device.getState().queue).toHaveLength(151);
});

test("no value reaches 500 kB with 2,000 rows and 2,000 queued notes of maximum size", async () => {
  const { device, ingredients } = await startWithLargeInventory();
  device.network = "offline";

  await device.engine.applyChanges(ingredients.map((row) => buildEdit(row, { note: row.note })));

  expect(Math.max(...listByteCounts(device, device.storedValues.keys()))).toBeLessThan(500_000);
});

test("an edit of one in 2,000 rows and its sync rewrite under 6% of the stored bytes", async () => {
  const { device, milk } = await startWithLargeInventory();

  await device.engine.applyChanges([buildEdit(milk, { note: "Top shelf" })]);
  await device.engine.syncNow();

  const sumBytes = (keys) => listByteCounts(device, keys).reduce((sum, count) => sum + count);
  expect(sumBytes(device.writtenKeys) / sumBytes(device.storedValues.keys())).toBeLessThan(0.06);
});
