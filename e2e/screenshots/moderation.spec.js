import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createModerator, reportListing } from "../support/moderation";
import { createNeighbourhood, postListing, postMessage, reserveListing } from "../support/sharing";
import { LONG_DISPLAY_NAME, LONG_OFFER } from "../support/sharingScreens";

async function fileReports(createNeighbour) {
  const prawns = await postListing(await createNeighbour("Dan"), {
    title: "King prawns",
    foodId: "prawn",
    category: "seafood",
    description: "Defrosted at the weekend, probably still fine.",
  });
  for (const name of ["Tom", "Grace", "Owen"]) {
    await reportListing(await createNeighbour(name), prawns);
  }

  const sharer = await createNeighbour("Hana");
  const receiver = await createNeighbour(LONG_DISPLAY_NAME);
  const listing = await postListing(sharer, LONG_OFFER);
  await reportListing(receiver, listing, { reason: "spam" });
  const requestId = await reserveListing({ sharer, receiver, listing });
  await postMessage(receiver, requestId, "I’ll be there at six.");
  await postMessage(sharer, requestId, "Are you still coming?");
  await sharer.api.post("/reports", {
    data: {
      targetType: "user",
      requestId,
      reason: "no_show",
      comment: "I waited for an hour.",
    },
  });
}

test("moderation", async ({ createAccount, runCommand, openApp }) => {
  await fileReports(createNeighbourhood(createAccount));
  const moderator = await createModerator({ createAccount, runCommand });
  const page = await openApp(moderator, { path: "/moderation" });
  await expect(page.getByText("King prawns")).toBeVisible();
  await captureScreen(page, "moderation/cases");

  await getButton(page, `Read the reports about ${LONG_DISPLAY_NAME}`).click();
  await captureScreen(page, "moderation/report-details");
  await page.keyboard.press("Escape");

  await getButton(page, "Suspend user").last().click();
  await captureScreen(page, "moderation/confirm-suspension");

  await getButton(page.getByRole("dialog"), "Suspend user").click();
  await page.getByRole("radio", { name: "Users" }).click();
  await captureScreen(page, "moderation/empty");

  await page.getByRole("radio", { name: "Suspended" }).click();
  await captureScreen(page, "moderation/suspended");

  await page.route("**/moderation/cases", () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "moderation/loading");

  await page.route("**/moderation/cases", (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText("That didn’t work")).toBeVisible();
  await captureScreen(page, "moderation/error");

  await page.context().setOffline(true);
  await captureScreen(page, "moderation/offline");
});
