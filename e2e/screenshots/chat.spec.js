import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createNeighbourhood, postListing, postMessage, reserveListing } from "../support/sharing";
import { captureState, LONG_DISPLAY_NAME, LONG_OFFER } from "../support/sharingScreens";

test("sharer's chat", async ({ createAccount, openApp }) => {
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

test("receiver's chat", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const sharer = await createNeighbour(LONG_DISPLAY_NAME);
  const receiver = await createNeighbour("Alex");
  const listing = await postListing(sharer, LONG_OFFER);
  const requestId = await reserveListing({ sharer, receiver, listing });
  const page = await openApp(receiver, { path: `/chats/${requestId}` });
  await page.getByLabel(`Message ${LONG_DISPLAY_NAME}`).fill("Thank you so much! ".repeat(30));
  await captureState(page, "chat-too-long", "Keep it to 500 characters");
  await sharer.api.put(`/blocks/${receiver.profile.id}`);
  await captureState(page, "chat-not-found", "This chat is no longer available");
  await page.route("**/messages", () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "sharing/chat-loading");
});
