import { getButton, getVisibleText, openTab } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addIngredients, listIngredients, watchIngredients } from "./support/ingredients";
import {
  confirmAction,
  createNeighbourhood,
  postListing,
  postMessage,
  postRequest,
  reserveListing,
} from "./support/sharing";

const BREAD = { name: "Bread", category: "bakery", storage: "pantry", dateKind: "best_before" };

test("acceptance 9: bread is listed, requested, accepted and given", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const alex = await createNeighbour("Alex");
  const priya = await createNeighbour("Priya", { northKm: 2 });
  await addIngredients(alex, [BREAD]);
  const listChangedIngredients = await watchIngredients(alex);
  const [sharerPage, receiverPage] = await Promise.all([openApp(alex), openApp(priya)]);

  await test.step("Alex lists the bread", async () => {
    await getButton(sharerPage, /^Bread/).click();
    await getButton(sharerPage, "Share").click();
    await getButton(sharerPage, "Post listing").click();
    await expect(getButton(sharerPage, "Cancel listing")).toBeVisible();
  });

  await test.step("Priya, 2 km away, requests it", async () => {
    await openTab(receiverPage, "Share");
    await getButton(receiverPage, /^Bread.*~2 km/).click();
    await receiverPage.getByLabel("Message (optional)").fill("Could I collect at six?");
    await getButton(receiverPage, "Request").click();
  });

  await test.step("accepting reserves it and opens the chat", async () => {
    await getButton(sharerPage, "Accept").click();
    await expect(getButton(sharerPage, /^Bread, Reserved/)).toBeVisible();
    await sharerPage.getByLabel("Message Priya").fill("Six it is.");
    await getButton(sharerPage, "Send").click();
    await getButton(receiverPage, /^Open chat/).click();
    await expect(getVisibleText(receiverPage, "Six it is.")).toBeVisible();
  });

  await test.step("marking it given makes the ingredient shared", async () => {
    await confirmAction(sharerPage, "Mark given");
    await expect.poll(listChangedIngredients).toMatchObject([{ name: "Bread", status: "shared" }]);
  });

  await test.step("Priya adds it to her fridge in one tap", async () => {
    await getButton(receiverPage, /^Bread, Collected/).click();
    await getButton(receiverPage, "Add to my fridge").click();
    await expect.poll(() => listIngredients(priya)).toMatchObject([BREAD]);
  });
});

test("acceptance 10: chicken past its use-by date cannot be shared", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Chicken", category: "meat", daysLeft: -1 }]);
  const page = await openApp(account);

  await getButton(page, /^Chicken/).click();

  await expect(getButton(page, "Share")).toBeDisabled();
  await expect(getVisibleText(page, "Food past its use-by date can’t be shared.")).toBeVisible();
});

test("acceptance 11: a listing 4 km away shows at 5 km but not at 3 km", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  await postListing(await createNeighbour("Owen", { northKm: 4 }));

  const page = await openApp(await createNeighbour("Alex"), { path: "/share" });
  await expect(page.getByText("Nothing within 3 km")).toBeVisible();
  await page.getByRole("radio", { name: "5 km" }).click();

  await expect(getButton(page, /^Sourdough loaf.*~4 km/)).toBeVisible();
});

test("acceptance 12: deleting an account signs out and removes its listings", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const alex = await createNeighbour("Alex");
  await postListing(alex);
  const neighbourPage = await openApp(await createNeighbour("Priya"), { path: "/share" });
  await expect(getButton(neighbourPage, /^Sourdough loaf/)).toBeVisible();

  const sharerPage = await openApp(alex, { path: "/settings" });
  await confirmAction(sharerPage, "Delete my account and data");
  await expect(getButton(sharerPage, "Send me a code")).toBeVisible();

  await neighbourPage.reload();
  await expect(neighbourPage.getByText("Nothing within 3 km")).toBeVisible();
});

test("after the receiver withdraws, the next one is accepted into a new chat", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Alex"), await createNeighbour("Priya")];
  const listing = await postListing(sharer);
  await postRequest(await createNeighbour("Tom"), listing);
  await postMessage(receiver, await reserveListing({ sharer, receiver, listing }), "12 Mill Lane");
  const path = `/listings/${listing.id}`;
  const [sharerPage, receiverPage] = await Promise.all([
    openApp(sharer, { path }),
    openApp(receiver, { path }),
  ]);
  await expect(getButton(sharerPage, "Accept")).toBeDisabled();

  await confirmAction(receiverPage, "Withdraw");
  await expect(getVisibleText(sharerPage, "Withdrawn")).toBeVisible();
  await getButton(sharerPage, "Accept").click();

  await expect(getVisibleText(sharerPage, "You accepted Tom’s request.")).toBeVisible();
  await expect(sharerPage.getByText("12 Mill Lane")).toBeHidden();
});

test("using some of the listed food lowers the quantity that its receiver sees", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Alex"), await createNeighbour("Priya")];
  const [bread] = await addIngredients(sharer, [{ ...BREAD, quantity: "3" }]);
  const listing = await postListing(sharer, { ingredientId: bread.id });
  await reserveListing({ sharer, receiver, listing });
  const receiverPage = await openApp(receiver, { path: `/listings/${listing.id}` });
  await expect(getVisibleText(receiverPage, "3 pcs")).toBeVisible();
  const sharerPage = await openApp(sharer);

  await getButton(sharerPage, /^Bread/).click();
  await getButton(sharerPage, "Used some").click();
  await sharerPage.getByLabel("Amount used", { exact: true }).fill("1");
  await getButton(sharerPage, "Use 1 pc").click();

  await expect(getVisibleText(receiverPage, "2 pcs")).toBeVisible();
});

test("blocking from the chat hides the neighbour's listings until they are unblocked", async ({
  createAccount,
  openApp,
}) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const [sharer, receiver] = [await createNeighbour("Dan"), await createNeighbour("Alex")];
  const requestId = await reserveListing({ sharer, receiver, listing: await postListing(sharer) });
  const page = await openApp(receiver, { path: `/chats/${requestId}` });

  await confirmAction(page, "Block");
  await expect(page.getByText("Nothing within 3 km")).toBeVisible();
  await page.goto("/blocked");
  await getButton(page, "Unblock Dan").click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await getButton(page, "Back").click();
  await openTab(page, "Share");

  await expect(getButton(page, /^Sourdough loaf/)).toBeVisible();
});

test("food due today can be shared at 20:00 in Los Angeles", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Milk", category: "dairy", dateValue: "2027-03-09" }]);
  const page = await openApp(account, {
    timezoneId: "America/Los_Angeles",
    beforeLoad: ({ clock }) => clock.setSystemTime("2027-03-09T20:00:00-08:00"),
  });

  await getButton(page, /^Milk.*Today/).click();

  await expect(getButton(page, "Share")).toBeEnabled();
});
