import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";
import {
  createNeighbourhood,
  getTimeInHours,
  postListing,
  postMessage,
  postRequest,
  reserveListing,
} from "../support/sharing";
import { captureState, LONG_DISPLAY_NAME, LONG_OFFER } from "../support/sharingScreens";

const APPLES = {
  title: "Braeburn apples",
  quantityText: "About 2 kg",
  description: "More than we can eat. A few have marks, but they make a lovely crumble.",
  foodId: "apple",
  category: "produce",
  dateKind: "best_before",
  dateValue: getDateInDays(5),
};
const LEMONS = { ...APPLES, title: "Unwaxed lemons", quantityText: "5 pcs", foodId: "lemon" };

function selectOption(page, name) {
  return page.getByRole("radio", { name }).click();
}

/** Overrides `fields` in the responses for `url`, for a state that takes time or staff to reach. */
async function reloadWithFields(page, url, fields) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await page.reload();
}

test("area and empty states", async ({ createAccount, openApp, apiUrl }) => {
  const page = await openApp(await createAccount(), { path: "/share" });
  await captureState(page, "area-prompt", "Who are your neighbours?");
  await getButton(page, "Use my location").click();
  await captureState(page, "area-pin", "Location is off");
  await getButton(page, "Use this area").click();
  await captureState(page, "nearby-empty", "Nothing within 3 km");
  await getButton(page, "Map").click();
  await captureState(page, "map-empty", "Nothing within 3 km");
  await getButton(page, "List").click();
  await page.route("**/listings/nearby?radiusKm=5", () => {});
  await selectOption(page, "5 km");
  await captureScreen(page, "sharing/nearby-loading");
  await page.route("**/listings/nearby?radiusKm=1", (route) => route.fulfill({ status: 500 }));
  await selectOption(page, "1 km");
  await captureState(page, "nearby-error", "That didn’t work");
  await selectOption(page, "My listings");
  await captureState(page, "my-listings-empty", "No listings yet");
  await selectOption(page, "My requests");
  await captureState(page, "my-requests-empty", "No requests yet");
  await page.context().setOffline(true);
  await captureState(page, "offline", "You’re offline");
  await page.context().setOffline(false);
  await reloadWithFields(page, `${apiUrl}/me`, { status: "suspended" });
  await captureState(page, "suspended", "Your account is suspended");
  await page.goto("/blocked");
  await captureState(page, "blocked-empty", "Nobody is blocked");
});

test("receiver", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const priya = await createNeighbour("Priya", { northKm: 1, eastKm: 1 });
  await postListing(priya, LEMONS);
  const listing = await postListing(priya, APPLES);
  await postListing(await createNeighbour("Tom", { northKm: 0.5, eastKm: -1.5 }));
  await postListing(
    await createNeighbour(LONG_DISPLAY_NAME, { northKm: 2, eastKm: -1 }),
    LONG_OFFER,
  );
  const page = await openApp(await createNeighbour("Alex"), { path: "/share" });
  await captureState(page, "nearby", APPLES.title);
  await getButton(page, "Map").click();
  await captureState(page, "map", "Your area");
  await getButton(page, "List").click();
  await getButton(page, /^Braeburn apples,/).click();
  await page.getByLabel("Message (optional)").fill("Could I collect at about six?");
  await captureScreen(page, "sharing/receiver-open");
  await getButton(page, "Request").click();
  await captureState(page, "receiver-pending", "You’ve asked for this.");
  const { requests } = await (await priya.api.get(`/listings/${listing.id}`)).json();
  await priya.api.post(`/requests/${requests[0].id}/accept`);
  await postMessage(priya, requests[0].id, "Six is fine.");
  await captureState(page, "receiver-accepted", "Open chat");
  await getButton(page, "Back").click();
  await selectOption(page, "My requests");
  await captureState(page, "my-requests", "Accepted");
  await priya.api.post(`/listings/${listing.id}/given`);
  await getButton(page, /^Braeburn apples, Collected/).click();
  await captureState(page, "receiver-collected", "Add to my fridge");
  await getButton(page, "Block").click();
  await captureState(page, "block-dialog", "Block Priya?");
  await getButton(page.getByRole("dialog"), "Block").click();
  await expect(getVisibleText(page, "Priya is blocked")).toBeVisible();
  await page.goto(`/listings/${listing.id}`);
  await captureState(page, "not-found", "no longer available");
  await page.goto("/blocked");
  await captureState(page, "blocked", "Unblock");
});

test("queued receiver", async ({ createAccount, openApp, apiUrl }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const sharer = await createNeighbour(LONG_DISPLAY_NAME);
  const receiver = await createNeighbour("Alex");
  const listing = await postListing(sharer, LONG_OFFER);
  const requestId = await postRequest(receiver, listing);
  await reserveListing({ sharer, receiver: await createNeighbour("Tom"), listing });
  const page = await openApp(receiver, { path: `/listings/${listing.id}` });
  await captureState(page, "receiver-queued", "Your request stands");
  await sharer.api.post(`/requests/${requestId}/decline`);
  await getButton(page, "Report").scrollIntoViewIfNeeded();
  await captureState(page, "receiver-declined", "can’t give this to you");
  await getButton(page, "Report").click();
  await expect(getButton(page, "Send report")).toBeInViewport({ ratio: 1 });
  await selectOption(page, "The food is spoiled");
  await captureState(page, "report", "Send report");
  await page.keyboard.press("Escape");
  await page.context().setOffline(true);
  await captureState(page, "listing-offline", "You’re offline");
  await page.context().setOffline(false);
  await page.route(`${apiUrl}/listings/*`, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "sharing/listing-loading");
  await page.route(`${apiUrl}/listings/*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureState(page, "listing-error", "That didn’t work");
});

test("sharer", async ({ createAccount, openApp, apiUrl }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Alex"), await createNeighbour("Priya")];
  const otherReceiver = await createNeighbour(LONG_DISPLAY_NAME);
  const listing = await postListing(sharer, { description: "Bought one too many at the market." });
  await postRequest(receiver, listing, "I’d love this! I can pop by just after six.");
  await postRequest(otherReceiver, listing);
  const cheddar = await postListing(sharer, LONG_OFFER);
  await reserveListing({ sharer, receiver: otherReceiver, listing: cheddar });
  const lemons = await postListing(sharer, LEMONS);
  await sharer.api.post(`/listings/${lemons.id}/cancel`);
  const page = await openApp(sharer, { path: "/share?segment=listings" });
  await captureState(page, "my-listings", "2 requests");
  await getButton(page, /^Sourdough loaf/).click();
  await captureState(page, "sharer-open", "Accepting opens a chat");
  await page.goto(`/listings/${cheddar.id}`);
  await captureState(page, "sharer-reserved", "Cancel reservation");
  const pastWindow = { pickupFrom: getTimeInHours(-3), pickupTo: getTimeInHours(-1) };
  await reloadWithFields(page, `${apiUrl}/listings/*`, pastWindow);
  await captureState(page, "sharer-overdue", "Set a new time");
  await page.goto(`/listings/${lemons.id}`);
  await reloadWithFields(page, `${apiUrl}/listings/*`, { state: "hidden", isLive: true });
  await captureState(page, "sharer-hidden", "Hidden");
  await reloadWithFields(page, `${apiUrl}/listings/*`, { state: "expired" });
  await captureState(page, "sharer-expired", "Relist");
});

test("listed ingredient", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const sharer = await createNeighbour("Alex");
  const [onions] = await addIngredients(sharer, [
    { name: "Onions", foodId: "onion", category: "produce", quantity: "6" },
  ]);
  const offer = { title: "Onions", ingredientId: onions.id, quantity: "3" };
  const listing = await postListing(sharer, offer);
  await reserveListing({ sharer, receiver: await createNeighbour(LONG_DISPLAY_NAME), listing });
  const page = await openApp(sharer);
  await captureState(page, "fridge-row-reserved", "Reserved");
  await getButton(page, /^Onions/).click();
  await captureState(page, "ingredient-reserved", "See the listing");
  await getButton(page, "Used up").click();
  await captureState(page, "ingredient-removal", "End the offer of Onions?");
});
