import { randomUUID } from "node:crypto";

import { getButton } from "./actions";

const DAY_MS = 86_400_000;
const MAX_CHANGE_COUNT = 500;

/** Returns the date `dayCount` days from today in UTC, the time zone of the test devices. */
export function getDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the fields that create an ingredient. `daysLeft` sets `dateValue`. */
export function buildIngredientFields({ daysLeft = 5, ...overrides }) {
  return {
    category: "other",
    quantity: "1",
    unit: "pcs",
    storage: "fridge",
    purchasedOn: getDateInDays(0),
    dateKind: "use_by",
    dateValue: overrides.dateKind === "none" ? null : getDateInDays(daysLeft),
    ...overrides,
  };
}

/** Each of `ingredients` needs only a `name`. Resolves to their fields and IDs, in order. */
export function addIngredients(account, ingredients) {
  return addRows(account, "ingredients", ingredients.map(buildIngredientFields));
}

/** Each of `items` needs only a `name`. Resolves to their fields and IDs, in order. */
export function addShoppingItems(account, items) {
  return addRows(account, "shoppingItems", items);
}

/** Resolves to the active ingredients, as a new device receives them. */
export function listIngredients(account) {
  return listRows(account, "ingredients");
}

export function listShoppingItems(account) {
  return listRows(account, "shoppingItems");
}

/** Resolves to a function that lists the ingredients changed after this call, in any status. */
export async function watchIngredients(account) {
  const { since } = await postSync(account, {});
  return () => listRows(account, "ingredients", since);
}

/** Returns the row of the Fridge tab whose food is called `name`. */
export function getFoodRow(page, name) {
  return getButton(page, new RegExp(`^${name},`));
}

/** Adds a food through the form, from the Fridge tab. */
export async function addFoodManually(page, name) {
  await getButton(page, "Add manually").click();
  await page.getByLabel("Name", { exact: true }).fill(name);
  await getButton(page, "Save").click();
  await getFoodRow(page, name).waitFor();
}

export async function postSync(account, data) {
  const response = await account.api.post("/sync", { data });
  return response.json();
}

async function addRows(account, collection, fieldSets) {
  const startTime = Date.now() - fieldSets.length;
  const changes = fieldSets.map((fields, index) => ({
    changeId: randomUUID(),
    collection,
    id: fields.id ?? randomUUID(),
    updatedAt: new Date(startTime + index).toISOString(),
    fields,
  }));
  for (let index = 0; index < changes.length; index += MAX_CHANGE_COUNT) {
    const { results } = await postSync(account, {
      changes: changes.slice(index, index + MAX_CHANGE_COUNT),
    });
    const rejection = results.find((result) => result.error);
    if (rejection) {
      throw new Error(`POST /sync rejected a row of ${collection}: ${rejection.error.message}`);
    }
  }
  return changes.map(({ id, fields }) => ({ ...fields, id }));
}

async function listRows(account, collection, since = null) {
  const page = await postSync(account, { since });
  const laterRows = page.hasMore ? await listRows(account, collection, page.since) : [];
  return [...page[collection], ...laterRows];
}
