import { randomInt, randomUUID } from "node:crypto";

import {
  getAreaCell,
  getCellCenter,
  getLongitudeScale,
  KM_PER_LATITUDE_DEGREE,
} from "@/domain/areaCell";

import { getButton } from "./actions";

const HOUR_MS = 3_600_000;

/**
 * Returns `createNeighbour(displayName, { northKm, eastKm }, profile)`. Each neighbourhood is at a
 * random coordinate, so that tests do not see each other's listings.
 */
export function createNeighbourhood(createAccount) {
  const origin = getCellCenter(`${randomInt(10_000, 30_000)}:${randomInt(50_000)}`);
  return async (displayName, { northKm = 0, eastKm = 0 } = {}, profile = {}) => {
    const account = await createAccount({ displayName, ...profile });
    const areaCell = getAreaCell({
      latitude: origin.latitude + northKm / KM_PER_LATITUDE_DEGREE,
      longitude:
        origin.longitude + eastKm / KM_PER_LATITUDE_DEGREE / getLongitudeScale(origin.latitude),
    });
    const response = await account.api.put("/me/area", { data: { areaCell } });
    return { ...account, profile: await response.json() };
  };
}

export function getTimeInHours(hours) {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

/** Resolves to the new listing. `account` comes from `createNeighbour`. */
export async function postListing(account, overrides) {
  const data = {
    id: randomUUID(),
    title: "Sourdough loaf",
    quantityText: "1 loaf",
    category: "bakery",
    dateKind: "none",
    areaCell: account.profile.homeCell,
    pickupFrom: getTimeInHours(0),
    pickupTo: getTimeInHours(3),
    ...overrides,
  };
  return (await account.api.post("/listings", { data })).json();
}

/** Resolves to the ID of the new request. */
export async function postRequest(account, listing, message = "") {
  const id = randomUUID();
  await account.api.post(`/listings/${listing.id}/requests`, { data: { id, message } });
  return id;
}

/** Resolves to the ID of the receiver's accepted request. */
export async function reserveListing({ sharer, receiver, listing, message }) {
  const requestId = await postRequest(receiver, listing, message);
  await sharer.api.post(`/requests/${requestId}/accept`);
  return requestId;
}

export function postMessage(account, requestId, body) {
  return account.api.post(`/requests/${requestId}/messages`, { data: { id: randomUUID(), body } });
}

/** Presses the button `name` within `scope`, then the one in the dialog that it opens. */
export async function confirmAction(page, name, scope = page) {
  await getButton(scope, name).click();
  await getButton(page.getByRole("dialog"), name).click();
}
