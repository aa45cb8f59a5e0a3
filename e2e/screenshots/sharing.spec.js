import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";
import {
  createNeighbourhood,
  postListing,
  postMessage,
  postRequest,
  reserveListing,
} from "../support/sharing";

const LONG_NAME = "Maximiliana Wolfgang";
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
const CHEDDAR = {
  title: "Extra mature farmhouse Cheddar from the Saturday town market",
  quantityText: "350 g, unopened and kept in the fridge",
  foodId: "cheddar",
  category: "dairy",
};

async function captureState(page, name, expectedText) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `sharing/${name}`);
}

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
});

test("receiver", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const priya = await createNeighbour("Priya", { northKm: 1, eastKm: 1 });
  await postListing(priya, LEMONS);
  const listing = await postListing(priya, APPLES);
  await postListing(await createNeighbour("Tom", { northKm: 0.5, eastKm: -1.5 }));
  await postListing(await createNeighbour(LONG_NAME, { northKm: 2, eastKm: -1 }), CHEDDAR);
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

test("sharer", async ({ createAccount, openApp, apiUrl }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Alex"), await createNeighbour("Priya")];
  const otherReceiver = await createNeighbour(LONG_NAME);
  const listing = await postListing(sharer, { description: "Bought one too many at the market." });
  await postRequest(receiver, listing, "I’d love this! I can pop by just after six.");
  await postRequest(otherReceiver, listing);
  const cheddar = await postListing(sharer, CHEDDAR);
  await reserveListing({ sharer, receiver: otherReceiver, listing: cheddar });
  const lemons = await postListing(sharer, LEMONS);
  await sharer.api.post(`/listings/${lemons.id}/cancel`);
  const page = await openApp(sharer, { path: "/share?segment=listings" });
  await captureState(page, "my-listings", "2 requests");
  await getButton(page, /^Sourdough loaf/).click();
  await captureState(page, "sharer-open", "Accepting opens a chat");
  await page.goto(`/listings/${cheddar.id}`);
  await captureState(page, "sharer-reserved", "Cancel reservation");
  await page.goto(`/listings/${lemons.id}`);
  await reloadWithFields(page, `${apiUrl}/listings/*`, { state: "hidden", isLive: true });
  await captureState(page, "sharer-hidden", "Hidden");
  await reloadWithFields(page, `${apiUrl}/listings/*`, { state: "expired" });
  await captureState(page, "sharer-expired", "Relist");
});

test("listing form", async ({ createAccount, openApp }) => {
  const account = await createNeighbourhood(createAccount)("Alex");
  await addIngredients(account, [
    { name: "Sourdough loaf", category: "bakery", storage: "pantry", dateKind: "best_before" },
    { name: "Onions", foodId: "onion", category: "produce", quantity: "6" },
  ]);
  const page = await openApp(account, { path: "/share" });
  await getButton(page, "Offer food").click();
  await captureState(page, "form-blank", "What can you spare?");
  await getButton(page, "Post listing").click();
  await captureState(page, "form-errors", "Please fill this in.");
  await getButton(page, "Sourdough loaf").click();
  await page.getByLabel("Description").fill("Unsliced and still in its paper bag.");
  await captureState(page, "form", "From your pantry");
  await getButton(page, "Change").click();
  const map = page.getByTestId("map").last();
  await map.dragTo(map, { targetPosition: { x: 20, y: 20 } });
  await getButton(page, "Use this area").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from gallery").click();
  await (await fileChooser).setFiles("mobile/assets/icon.png");
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await page.route("**/media", (route) =>
    route.fulfill({ status: 503, json: { code: "storage_unavailable" } }),
  );
  await getButton(page, "Post listing").click();
  await captureState(page, "form-upload-failed", "The photo couldn’t be saved");
  await page.unroute("**/media");
  await getButton(page, "Post listing").click();
  await getButton(page, "Edit listing").click();
  await page.getByLabel("Title").fill("Seeded sourdough");
  await getButton(page, "Save changes").click();
  await captureState(page, "sharer-posted", "Listing updated");
  await Promise.all(Array.from({ length: 9 }, () => postListing(account)));
  await getButton(page, "Back").click();
  await getButton(page, "Offer food").click();
  await captureState(page, "form-limit", "10 active listings");
});

test("chat", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Alex"), await createNeighbour("Priya")];
  const listing = await postListing(sharer);
  const message = "I’d love this, thank you! I can pop by on my way home, just after six.";
  const requestId = await reserveListing({ sharer, receiver, listing, message });
  await postMessage(sharer, requestId, "It’s yours. Shall we meet outside the library?");
  await postMessage(receiver, requestId, "Perfect. Is 18:15 all right?");
  await postMessage(receiver, requestId, "I’ll be the one with the yellow bike.");
  const page = await openApp(sharer, { path: `/chats/${requestId}` });
  await captureState(page, "chat", "yellow bike");
  await page.route("**/messages", (route) => route.fulfill({ status: 500 }));
  await page.getByLabel("Message Priya").fill("Lovely, see you then!");
  await getButton(page, "Send").click();
  await captureState(page, "chat-failed", "Not sent");
  await page.context().setOffline(true);
  await captureState(page, "chat-offline", "You’re offline");
  await page.context().setOffline(false);
  await receiver.api.post(`/requests/${requestId}/withdraw`);
  await captureState(page, "chat-closed", "This chat is closed.");
});
