import { getButton, getVisibleText } from "./support/actions";
import { getNameField, pickDate, submitPhoto } from "./support/entry";
import { test as baseTest, expect } from "./support/fixtures";
import { getDateInDays, listIngredients } from "./support/ingredients";
import { renderReceipt } from "./support/receipt";

const SHELF_PHOTO = "dev/samples/shelf.jpg";

const test = baseTest.extend({
  /** Scans `photo` on a new account and resolves once the review is open. */
  async scanPhoto({ createAccount, openApp }, provide) {
    await provide(async (photo) => {
      const account = await createAccount();
      const page = await openApp(account);
      await getButton(page, "Scan my fridge").click();
      await submitPhoto(page, photo, "Take a photo");
      await expect(page.getByText("Review scan")).toBeVisible({ timeout: 60_000 });
      return { account, page };
    });
  },
});

function getCheckbox(page, name) {
  return page.getByRole("checkbox", { name });
}

test("acceptance check 2: a scan lists milk and eggs, and only checked rows are saved", async ({
  scanPhoto,
}) => {
  const { account, page } = await scanPhoto(SHELF_PHOTO);
  await expect(getButton(page, /^Edit Milk.*Use by .*\d/)).toBeVisible();
  await expect(getButton(page, /^Edit Eggs.*Best before .*\d/)).toBeVisible();

  await getCheckbox(page, "Eggs").click();
  await getButton(page, "Save 1 item").click();

  await expect(getButton(page, /^Milk, 1 litre/)).toBeVisible();
  await expect(getButton(page, /^Eggs/)).toBeHidden();
  await expect
    .poll(() => listIngredients(account))
    .toMatchObject([{ name: "Milk", source: "scan", cropKey: expect.any(String) }]);
});

test("a review keeps its corrections after the app is closed", async ({ scanPhoto }) => {
  const { account, page } = await scanPhoto(SHELF_PHOTO);
  const purchasedOn = getDateInDays(-2);
  await getCheckbox(page, "Milk").click();
  await pickDate(page, "Purchase date for all", purchasedOn);
  await getButton(page, /^Edit Eggs/).click();
  await page.getByLabel("Quantity").fill("4");
  await getButton(page, "Keep this item").click();

  await page.goto("/");
  await getButton(page, /^Finish your scan/).click();
  await getButton(page, "Save 1 item").click();

  await expect(getButton(page, /^Eggs, 4 pcs/)).toBeVisible();
  await expect(getVisibleText(page, "Finish your scan")).toBeHidden();
  await expect.poll(() => listIngredients(account)).toMatchObject([{ purchasedOn }]);
});

test("a review that Undo brought back can be saved again", async ({ scanPhoto }) => {
  const { account, page } = await scanPhoto(SHELF_PHOTO);
  await getButton(page, "Save 2 items").click();
  await getButton(page, "Undo").click();

  await getButton(page, /^Finish your scan/).click();
  await getCheckbox(page, "Eggs").click();
  await getButton(page, "Save 1 item").click();

  await expect.poll(() => listIngredients(account)).toMatchObject([{ name: "Milk" }]);
});

test("a missed food takes one name", async ({ scanPhoto }) => {
  const { page } = await scanPhoto(SHELF_PHOTO);

  await getButton(page, "Add something I missed").click();
  await expect(getNameField(page)).toBeFocused();
  await page.keyboard.type("spinach\n");

  await expect(getButton(page, /^Edit Spinach.*Produce · Fridge.*estimated/)).toBeVisible();
  await expect(getCheckbox(page, "Spinach")).toBeChecked();
});

test("a double tap on a sheet's button does not save the review", async ({ scanPhoto }) => {
  const { page } = await scanPhoto(SHELF_PHOTO);
  await getButton(page, "Add something I missed").click();
  await expect(getNameField(page)).toBeFocused();
  await page.keyboard.type("spinach");

  await getButton(page, "Add to the list").dblclick();

  await expect(getButton(page, "Save 3 items")).toBeEnabled();
});

test("a second scan marks stocked food and leaves it unchecked", async ({ scanPhoto }) => {
  const { page } = await scanPhoto(SHELF_PHOTO);
  await getButton(page, "Save 2 items").click();

  await getButton(page, "Scan").click();
  await submitPhoto(page, SHELF_PHOTO);

  await expect(getButton(page, /^Edit Milk.*In stock$/)).toBeVisible();
  await expect(getCheckbox(page, "Milk")).not.toBeChecked();
});

test.describe("the built-in recognizer", () => {
  test.use({ models: "builtIn" });

  test("a pack becomes one row with its amount and printed date", async ({ scanPhoto }) => {
    const { account, page } = await scanPhoto("dev/samples/pack.jpg");

    await getButton(page, "Save 1 item").click();

    await expect(getButton(page, /^Strawberry yoghurt, 450 g/)).toBeVisible();
    await expect
      .poll(() => listIngredients(account))
      .toMatchObject([{ dateKind: "use_by", dateValue: "2027-01-28", dateEstimated: false }]);
  });

  test("a receipt gives a row per food, bought on its date", async ({ browser, scanPhoto }) => {
    const purchasedOn = getDateInDays(-2);
    const { account, page } = await scanPhoto(await renderReceipt(browser, purchasedOn));
    await expect(getButton(page, /^Edit Chicken breasts, 650 g/)).toBeVisible();

    await getButton(page, "Save 6 items").click();

    await expect
      .poll(() => listIngredients(account))
      .toMatchObject(Array(6).fill({ purchasedOn, dateEstimated: true }));
  });
});
