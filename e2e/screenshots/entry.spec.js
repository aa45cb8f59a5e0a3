import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { getNameField, pickDate, submitBarcode, submitPhoto } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";
import { stubScanResult } from "../support/scan";

const PHOTO_PATH = "dev/samples/shelf.jpg";
const LONG_NAME = "Extra mature farmhouse cheddar from the market on Bridge Row";

test("ingredient form", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/add" });
  await expect(getNameField(page)).toBeFocused();
  await captureScreen(page, "entry/form-empty");

  await getNameField(page).fill("Spinach");
  await captureScreen(page, "entry/form-filled");

  await getNameField(page).fill("milk, 6 eggs, 500 g mince");
  await captureScreen(page, "entry/form-list");

  await getNameField(page).fill("• 2x400g tomatoes\n• ham use by Friday\n• 2-3 onions");
  await getButton(page, "Save").click();
  await captureScreen(page, "entry/form-list-error");

  await getNameField(page).fill(`${LONG_NAME} and more`);
  await page.getByLabel("Quantity").fill("1,2,3");
  await getButton(page, "Save").click();
  await captureScreen(page, "entry/form-errors");

  await getNameField(page).fill("Chicken");
  await page.getByLabel("Quantity").fill("450");
  await page.getByRole("radio", { name: "Pantry" }).click();
  await pickDate(page, "Use by", getDateInDays(-7));
  await stubScanResult(page, { state: "processing" });
  await submitPhoto(page, PHOTO_PATH, "Photograph the date");
  await page.getByLabel("Note (optional)").fill("For Friday’s curry");
  await captureScreen(page, "entry/form-hints", page.getByText("Reading the date"));

  await stubScanResult(page, { error: "no_date" });
  await captureScreen(page, "entry/form-no-date-read", page.getByText("I couldn’t read a date"));

  await page.context().setOffline(true);
  await captureScreen(page, "entry/form-offline", getButton(page, /^You’re offline/));

  await getButton(page, "Close").click();
  await captureScreen(page, "entry/form-unsaved");
});

test("barcode", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/add" });
  await getButton(page, "Scan barcode number").click();
  await submitBarcode(page, "036000291453");
  await captureScreen(page, "entry/barcode-scanner");

  await submitBarcode(page, "2001234567893");
  await expect(page.getByText("Give it a name")).toBeVisible();
  await captureScreen(page, "entry/barcode-unknown");
});

test("editing", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const [{ id }] = await addIngredients(account, [{ name: LONG_NAME, category: "dairy" }]);
  const page = await openApp(account, { path: `/add?ingredientId=${id}` });
  await page.getByRole("radio", { name: "Freezer" }).click();
  await page.getByLabel("Brand (optional)").fill("Bridge Row Dairy");
  await captureScreen(page, "entry/edit-offer", getButton(page, /^Use my estimate/));

  await page.goto("/add?ingredientId=removed");
  await expect(page.getByText("This is no longer on your list")).toBeVisible();
  await captureScreen(page, "entry/edit-gone");
});
