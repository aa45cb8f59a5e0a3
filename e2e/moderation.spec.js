import { getButton, getVisibleText } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createModerator, reportListing } from "./support/moderation";
import { confirmAction, createNeighbourhood, postListing } from "./support/sharing";

/** Other tests share the moderation queue, so actions are scoped to the card of `listing`. */
function getCaseCard(page, listing) {
  return getButton(page, `Read the reports about ${listing.title}`).locator("..");
}

test("three reports hide a listing until a moderator dismisses them", async ({
  createAccount,
  runCommand,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const sharer = await createNeighbour("Dan");
  const listing = await postListing(sharer, { title: "King prawns" });
  const path = `/listings/${listing.id}`;
  await reportListing(await createNeighbour("Tom"), listing);
  await reportListing(await createNeighbour("Grace"), listing);

  const reporterPage = await openApp(await createNeighbour("Priya"), { path });
  await getButton(reporterPage, "Report").click();
  await reporterPage.getByRole("radio", { name: "The food is spoiled" }).click();
  await getButton(reporterPage, "Send report").click();
  const sharerPage = await openApp(sharer, { path });
  await expect(getVisibleText(sharerPage, "was reported and is hidden")).toBeVisible();

  const moderatorPage = await openApp(await createModerator({ createAccount, runCommand }));
  await getButton(moderatorPage, "Profile").click();
  await getButton(moderatorPage, /^Moderation/).click();
  await confirmAction(moderatorPage, "Dismiss", getCaseCard(moderatorPage, listing));
  await expect(getVisibleText(sharerPage, /^Open$/)).toBeVisible();
});

test("a suspended user sees the suspension until it is lifted", async ({
  createAccount,
  runCommand,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const sharer = await createNeighbour("FitDeals");
  const listing = await postListing(sharer, { title: "Slimming shakes" });
  await reportListing(await createNeighbour("Tom"), listing);
  const moderator = await createModerator({ createAccount, runCommand });
  const moderatorPage = await openApp(moderator, { path: "/moderation" });
  const sharerPage = await openApp(sharer, { path: "/share" });

  await confirmAction(moderatorPage, "Suspend user", getCaseCard(moderatorPage, listing));
  await expect(sharerPage.getByText("Your account is suspended")).toBeVisible();

  await moderatorPage.getByRole("radio", { name: "Suspended" }).click();
  await getButton(moderatorPage, "Lift FitDeals’s suspension").click();
  await getButton(moderatorPage, "Lift suspension").click();
  await expect(sharerPage.getByText("Your account is suspended")).toBeHidden();
});
