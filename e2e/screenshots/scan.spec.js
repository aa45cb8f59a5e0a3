import { buildEggsItem, buildScanItem } from "../../tests/builders/scan";
import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { getNameField, submitPhoto } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";
import { stubScanResult } from "../support/scan";

const PHOTO_PATH = "dev/samples/shelf.jpg";
const LONG_NAME = "Extra mature farmhouse cheddar from the market on Bridge Row";
const TOMATOES = { name: "Tomatoes", foodId: "tomato", category: "produce", confidence: 0.4 };
const SCAN_ITEMS = [
  buildScanItem(),
  buildEggsItem({ printedDate: getDateInDays(20) }),
  buildScanItem({ name: LONG_NAME, foodId: "cheddar", quantity: "350", unit: "g" }),
  buildEggsItem(TOMATOES),
  buildScanItem({ name: "Butter", foodId: "butter", quantity: "250", unit: "g" }),
];
const UNSURE_ITEMS = [
  buildEggsItem(TOMATOES),
  buildEggsItem({ ...TOMATOES, name: "Salad", foodId: "lettuce", printedDate: getDateInDays(-3) }),
  buildScanItem({ name: "", foodId: null, category: "other", unit: "pcs", confidence: 0.3 }),
];

async function captureState(page, name, expectedText) {
  await captureScreen(page, `scan/${name}`, getVisibleText(page, expectedText));
}

test("scan", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/scan" });
  await captureState(page, "start", "20 of 20 scans left today");

  await stubScanResult(page, { state: "processing" });
  await submitPhoto(page, PHOTO_PATH);
  await captureState(page, "progress", "Uploaded");

  await page.context().setOffline(true);
  await captureState(page, "offline", "I’m keeping your photo");
});

test("scan failures", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/scan" });
  await stubScanResult(page, { error: "scan_timeout" });
  await submitPhoto(page, PHOTO_PATH);
  await captureState(page, "timeout", "That took too long");

  await stubScanResult(page, { error: "scan_failed" });
  await getButton(page, "Try again").click();
  await captureState(page, "error", "That scan didn’t work");

  await stubScanResult(page, { error: "no_food" });
  await getButton(page, "Try again").click();
  await captureState(page, "no-food", "try more light");

  const json = { remaining: 0, limit: 20, recognizer: "built_in" };
  await page.route("**/scans/quota", (route) => route.fulfill({ json }));
  await page.reload();
  await captureState(page, "limit", "No scans left today");
});

test("scan review", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Butter", foodId: "butter", category: "dairy" }]);
  const page = await openApp(account, { path: "/scan" });
  await stubScanResult(page, { items: SCAN_ITEMS });
  await submitPhoto(page, PHOTO_PATH);
  await captureState(page, "review", "I found 5 items");

  await getButton(page, /^Edit Extra mature/).click();
  await captureScreen(page, "scan/review-edit");

  await getButton(page, "Keep this item").click();
  await getButton(page, "Add something I missed").click();
  await expect(getNameField(page)).toBeFocused();
  await getNameField(page).fill("Yog");
  await captureScreen(page, "scan/review-add");

  await getButton(page, "Add to the list").click();
  await getButton(page, "Retake").click();
  await captureScreen(page, "scan/review-retake");

  await page.goto("/scan");
  await captureState(page, "unfinished", "Your last scan is waiting");
});

test("review of a cluttered photo", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/scan" });
  await stubScanResult(page, { items: UNSURE_ITEMS });
  await submitPhoto(page, PHOTO_PATH);
  await captureState(page, "review-unsure", "That was hard to make out");
});

for (const { name, path, buttonNames } of [
  { name: "scan", path: "/scan", buttonNames: ["Take a photo"] },
  { name: "barcode", path: "/add", buttonNames: ["Scan barcode number"] },
  { name: "date", path: "/add", buttonNames: ["Photograph the date"] },
]) {
  test(`camera denied: ${name}`, async ({ createAccount, openApp }) => {
    const page = await openApp(await createAccount(), { path });
    await page.evaluate(() => localStorage.setItem("cameraPermission", "denied"));
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).click();
    }
    await captureState(page, `camera-denied-${name}`, "The camera is switched off");
  });
}
