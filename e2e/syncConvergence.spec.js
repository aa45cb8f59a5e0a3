// Runs the app's sync engine, without a browser, against the real server.
import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
} from "fast-check";
import { randomUUID } from "node:crypto";

import { COLLECTION_NAMES, COLLECTIONS } from "@/sync/collections";
import { startDevice } from "@tests/syncDevice";

import { createEditLog } from "./support/editLog";
import { expect, test } from "./support/fixtures";
import { addMember } from "./support/household";
import { buildIngredientFields, getDateInDays, postSync } from "./support/ingredients";

const PROPERTY_OPTIONS = { seed: 77, numRuns: 6, endOnFailure: true };
const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
// Few rows, so that devices often edit the same field.
const MIN_VISIBLE_ROW_COUNT = 2;

// Each function returns a value for step `index`, in the form in which the server returns it.
const VALUE_BUILDERS = {
  ingredients: {
    note: (index) => `Note ${index}`,
    quantity: (index) => `${index + 2}.000`,
    dateValue: (index) => getDateInDays(index + 10),
    status: () => "used",
  },
  shoppingItems: { name: (index) => `Name ${index}`, deleted: () => true },
};

const ACTIONS = { editRow, undoEdit, syncDevice, loseResponse, repeatRequest, killDuringSync };

const clockSkewsArbitrary = array(
  constantFrom(-172_800_000, -90_000, 0, 400, 90_000, 172_800_000),
  {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  },
);
const stepsArbitrary = array(
  record({
    actionName: oneof(
      { weight: 6, arbitrary: constant("editRow") },
      { weight: 3, arbitrary: constant("syncDevice") },
      { weight: 6, arbitrary: constantFrom(...Object.keys(ACTIONS)) },
    ),
    deviceIndex: nat(DEVICE_COUNT - 1),
    collection: constantFrom("ingredients", "ingredients", "shoppingItems"),
    firstChoice: nat(99),
    secondChoice: nat(99),
  }),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

function pickItem(items, choice) {
  return items[choice % items.length];
}

/** Runs `applyEdit`, which must set `fieldName` of the row to `value`, and logs it. */
async function logEdit({ device, log }, { collection, id, fieldName, value }, applyEdit) {
  const visibleValue = device.getState().rows[collection].get(id)?.[fieldName];
  const { clockError } = device;
  const startTime = Date.now();
  const undoChange = await applyEdit();
  log.recordEdit({ device, id, fieldName, value, visibleValue, startTime, clockError });
  // Waits for the sync that the edit started, which fails because the device is offline.
  await device.engine.syncNow();
  return undoChange;
}

async function editRow(step) {
  const { device, collection, index, firstChoice, secondChoice } = step;
  const rows = device.listRows(collection);
  if (rows.length < MIN_VISIBLE_ROW_COUNT) {
    const edit = { collection, id: randomUUID(), fieldName: "name", value: `Name ${index}` };
    const fields = buildIngredientFields({ name: edit.value, quantity: "1.000" });
    await logEdit(step, edit, () => device.engine.applyChanges([{ ...edit, fields }]));
    return;
  }
  const row = pickItem(rows, firstChoice);
  const [fieldName, buildValue] = pickItem(
    Object.entries(VALUE_BUILDERS[collection]),
    secondChoice,
  );
  const edit = { collection, id: row.id, fieldName, value: buildValue(index) };
  const change = { collection, id: row.id, fields: { [fieldName]: edit.value } };
  const undoChange = await logEdit(step, edit, () => device.engine.applyChanges([change]));
  device.undoLastEdit = () => logEdit(step, { ...edit, value: row[fieldName] }, undoChange);
}

async function undoEdit({ device }) {
  await device.undoLastEdit?.();
}

async function syncDevice({ device, network = "online" }) {
  const startTime = Date.now();
  device.network = network;
  await device.engine.syncNow();
  device.network = "offline";
  const duration = Date.now() - startTime;
  const { error } = device.engine.statusStore.getState();
  device.clockError = error ? Math.max(device.clockError, duration) : duration;
}

function loseResponse({ device }) {
  return syncDevice({ device, network: "responseLost" });
}

async function repeatRequest({ device, firstChoice }) {
  await postSync(device.account, pickItem(device.requests, firstChoice) ?? {});
}

async function killDuringSync({ device, firstChoice }) {
  device.remainingWriteCount = firstChoice % 6;
  await syncDevice({ device });
  await device.restart();
  device.undoLastEdit = null;
}

function startOfflineDevice(account, clockSkew) {
  const sendRequest = (request) => postSync(account, request);
  return startDevice({ account, sendRequest, clockSkew, clockError: Infinity, network: "offline" });
}

function sortById(rows) {
  return rows.toSorted((first, second) => first.id.localeCompare(second.id));
}

function expectConvergence(devices, serverRows) {
  for (const device of devices) {
    expect(device.getState()).toMatchObject({ queue: [], rejections: [] });
    for (const name of COLLECTION_NAMES) {
      const expectedRows = serverRows[name].filter(COLLECTIONS[name].isActive);
      expect(sortById(device.listRows(name))).toEqual(sortById(expectedRows));
    }
  }
}

function expectNoLostEdit(log, serverRows) {
  const rows = COLLECTION_NAMES.flatMap((name) => serverRows[name]);
  const violations = log
    .listAllowedValues()
    .filter(
      ({ id, fieldName, values }) =>
        !values.includes(rows.find((row) => row.id === id)?.[fieldName]),
    );
  expect(violations).toEqual([]);
}

test("three devices with skewed clocks converge, and lose an edit only to a later one", async ({
  createAccount,
}) => {
  async function checkSchedule(clockSkews, steps) {
    const [owner, member] = [await createAccount(), await createAccount()];
    await addMember(owner, member);
    const { since } = await postSync(owner, {});
    const devices = await Promise.all(
      [owner, owner, member].map((account, index) =>
        startOfflineDevice(account, clockSkews[index]),
      ),
    );
    const log = createEditLog();

    for (const [index, { actionName, deviceIndex, ...step }] of steps.entries()) {
      await ACTIONS[actionName]({ ...step, index, log, device: devices[deviceIndex] });
    }
    for (const device of [...devices, ...devices]) {
      await syncDevice({ device });
    }

    const serverRows = await postSync(owner, { since });
    expectConvergence(devices, serverRows);
    expectNoLostEdit(log, serverRows);
  }

  await assert(asyncProperty(clockSkewsArbitrary, stepsArbitrary, checkSchedule), PROPERTY_OPTIONS);
});
