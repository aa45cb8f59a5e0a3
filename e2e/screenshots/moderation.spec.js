import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createModerator, reportListing } from "../support/moderation";
import { createNeighbourhood, postListing, postMessage, reserveListing } from "../support/sharing";

async function fileReports(createNeighbour) {
  const prawns = await postListing(await createNeighbour("Dan"), {
    title: "King prawns",
    category: "seafood",
    description: "Defrosted at the weekend, probably still fine.",
  });
  for (const name of ["Tom", "Grace", "Owen"]) {
    await reportListing(await createNeighbour(name), prawns);
  }

  const sharer = await createNeighbour("Hana");
  const receiver = await createNeighbour("Martin");
  const requestId = await reserveListing({ sharer, receiver, listing: await postListing(sharer) });
  await postMessage(receiver, requestId, "I’ll be there at six.");
  await sharer.api.post("/reports", {
    data: {
      targetType: "user",
      targetId: receiver.profile.id,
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

  await getButton(page, "Read the reports about Martin").click();
  await captureScreen(page, "moderation/report-details");
  await page.keyboard.press("Escape");

  await getButton(page, "Suspend user").last().click();
  await captureScreen(page, "moderation/confirm-suspension");

  await getButton(page.getByRole("dialog"), "Suspend user").click();
  await page.getByRole("radio", { name: "Users" }).click();
  await captureScreen(page, "moderation/empty");

  await page.getByRole("radio", { name: "Suspended" }).click();
  await captureScreen(page, "moderation/suspended");
});
