import { buildEggsItem, buildScanItem } from "../../tests/builders/scan";
import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { getNameField, pickDate, submitBarcode, submitPhoto } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";

const PHOTO_PATH = "dev/samples/shelf.jpg";
const SCAN_URL_PATTERN = /\/scans\/[\da-f-]{36}$/;
const LONG_NAME = "Extra mature farmhouse cheddar from the market on Bridge Row";
const SCAN_ITEMS = [
  buildScanItem(),
  buildEggsItem({ printedDate: getDateInDays(20) }),
  buildScanItem({ name: LONG_NAME, foodId: "cheddar", quantity: "350", unit: "g" }),
  buildEggsItem({ name: "Tomatoes", foodId: "tomato", category: "produce", confidence: 0.4 }),
  buildScanItem({ name: "Butter", foodId: "butter", quantity: "250", unit: "g" }),
];

/** Replaces the server's result, for states that the fake recognizer cannot produce. */
function stubScanResult(page, overrides) {
  return page.route(SCAN_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const state = overrides.error ? "failed" : "ready";
    await route.fulfill({ json: { ...(await response.json()), state, ...overrides } });
  });
}

test("ingredient form", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/add" });
  await expect(getNameField(page)).toBeFocused();
  await captureScreen(page, "entry/form-empty");

  await getNameField(page).fill("Spinach");
  await captureScreen(page, "entry/form-filled");

  await getNameField(page).fill("milk, 6 eggs, 500 g mince");
  await captureScreen(page, "entry/form-list");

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
  await captureScreen(page, "entry/form-hints");

  await stubScanResult(page, { error: "no_date" });
  await expect(page.getByText("I couldn’t read a date")).toBeVisible();
  await captureScreen(page, "entry/form-no-date-read");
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
  await captureScreen(page, "entry/edit-offer");

  await page.goto("/add?ingredientId=removed");
  await expect(page.getByText("This is no longer on your list")).toBeVisible();
  await captureScreen(page, "entry/edit-gone");
});

test("scan", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/scan" });
  await expect(page.getByText("20 of 20 scans left today")).toBeVisible();
  await captureScreen(page, "entry/scan-start");

  await stubScanResult(page, { state: "processing" });
  await submitPhoto(page, PHOTO_PATH);
  await expect(page.getByText("Uploaded")).toBeVisible();
  await captureScreen(page, "entry/scan-progress");

  await stubScanResult(page, { error: "scan_timeout" });
  await expect(page.getByText("That took too long")).toBeVisible();
  await captureScreen(page, "entry/scan-timeout");

  await stubScanResult(page, { error: "no_food" });
  await getButton(page, "Try again").click();
  await expect(page.getByText("try more light")).toBeVisible();
  await captureScreen(page, "entry/scan-no-food");

  const json = { remaining: 0, limit: 20, recognizer: "built_in" };
  await page.route("**/scans/quota", (route) => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByText("No scans left today")).toBeVisible();
  await captureScreen(page, "entry/scan-limit");

  await page.context().setOffline(true);
  await captureScreen(page, "entry/scan-offline");
});

test("scan review", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Butter", foodId: "butter", category: "dairy" }]);
  const page = await openApp(account, { path: "/scan" });
  await stubScanResult(page, { items: SCAN_ITEMS });
  await submitPhoto(page, PHOTO_PATH);
  await expect(page.getByText("I found 5 items")).toBeVisible();
  await captureScreen(page, "entry/review");

  await getButton(page, /^Edit Tomatoes/).click();
  await captureScreen(page, "entry/review-edit");

  await getButton(page, "Keep this item").click();
  await getButton(page, "Add something I missed").click();
  await getNameField(page).fill("Yog");
  await captureScreen(page, "entry/review-add");

  await getButton(page, "Add to the list").click();
  await getButton(page, "Retake").click();
  await captureScreen(page, "entry/review-retake");

  await page.goto("/scan");
  await expect(page.getByText("Your last scan is waiting")).toBeVisible();
  await captureScreen(page, "entry/scan-unfinished");
});
