import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addMember } from "../support/household";
import { addFoodManually, addIngredients, getFoodRow } from "../support/ingredients";

const LONG_NAME = "Slow-roasted tomato and mascarpone soup with toasted seeds x";

test("sync notices", async ({ createAccount, openApp }) => {
  const [owner, member] = [await createAccount(), await createAccount({ displayName: "Sam" })];
  await addIngredients(owner, [{ name: LONG_NAME }, { name: "Milk", foodId: "milk" }]);
  await addMember(owner, member);
  const page = await openApp(member);
  await getFoodRow(page, LONG_NAME).click();

  await page.context().setOffline(true);
  await getButton(page, "Used up").click();
  await addFoodManually(page, "Tofu");
  await captureScreen(page, "sync/offline");

  await page.route("**/sync", (route) => route.fulfill({ status: 503 }));
  await page.context().setOffline(false);
  await expect(getVisibleText(page, "Can’t sync just now")).toBeVisible();
  await captureScreen(page, "sync/server-error");

  await owner.api.delete(`/household/members/${member.profile.id}`);
  await page.unroute("**/sync");
  await page.reload();
  await expect(getVisibleText(page, "1 change wasn’t saved")).toBeVisible();
  await captureScreen(page, "sync/removed-and-rejected");
});
