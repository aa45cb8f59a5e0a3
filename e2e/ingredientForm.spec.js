import { getButton, getVisibleText } from "./support/actions";
import { getNameField, pickDate, submitBarcode } from "./support/entry";
import { test as baseTest, expect } from "./support/fixtures";
import { listIngredients } from "./support/ingredients";

const test = baseTest.extend({
  /** Opens the add form on a phone whose clock starts at `time`, in `timezoneId`. */
  async openForm({ createAccount, openApp }, provide) {
    await provide(async ({ time = "2027-03-08T12:00Z", timezoneId = "UTC" } = {}) => {
      const account = await createAccount();
      const beforeLoad = (page) => page.clock.setSystemTime(time);
      const page = await openApp(account, { path: "/add", timezoneId, beforeLoad });
      return { account, page };
    });
  },
});

test("acceptance check 3: spinach without a date gets today + 5, marked estimated", async ({
  openForm,
}) => {
  const { account, page } = await openForm();

  await getNameField(page).fill("Spinach");
  await expect(getButton(page, "Best before: Sat 13 Mar")).toBeVisible();
  await expect(getVisibleText(page, /^estimated$/)).toBeVisible();
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Spinach.*5 days left, estimated/)).toBeVisible();
  await expect
    .poll(() => listIngredients(account))
    .toMatchObject([
      { category: "produce", storage: "fridge", dateValue: "2027-03-13", dateEstimated: true },
    ]);
});

test("a typed list and the return key add three rows", async ({ openForm }) => {
  const { page } = await openForm();

  await getNameField(page).fill("milk, 6 eggs, 500 g mince");
  await getNameField(page).press("Enter");

  await expect(getButton(page, /^Milk, 1 litre.*estimated/)).toBeVisible();
  await expect(getButton(page, /^Eggs, 6 pcs.*estimated/)).toBeVisible();
  await expect(getButton(page, /^Mince, 500 g.*estimated/)).toBeVisible();
});

test("a pasted list adds a row for each line", async ({ openForm }) => {
  const { page } = await openForm();
  await getNameField(page).click();

  await page.keyboard.insertText("bread\r\nham use by Friday");
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Bread,/)).toBeVisible();
  await expect(getButton(page, /^Ham,.*4 days left/)).toBeVisible();
});

for (const [timezoneId, time] of [
  ["America/Los_Angeles", "2027-03-05T20:00-08:00"],
  ["Asia/Seoul", "2027-03-05T08:00+09:00"],
]) {
  test(`a picked date does not shift in ${timezoneId}`, async ({ openForm }) => {
    const { account, page } = await openForm({ time, timezoneId });
    await getNameField(page).fill("Milk");

    await pickDate(page, "Use by", "2027-03-10");
    await expect(getButton(page, "Use by: Wed 10 Mar")).toBeVisible();
    await getButton(page, "Save").click();

    await expect
      .poll(() => listIngredients(account))
      .toMatchObject([{ purchasedOn: "2027-03-05", dateValue: "2027-03-10" }]);
  });
}

test("an estimate counts whole days across the end of daylight saving", async ({ openForm }) => {
  const { page } = await openForm({
    time: "2027-11-05T00:30-04:00",
    timezoneId: "America/New_York",
  });

  await getNameField(page).fill("Spinach");

  await expect(getButton(page, "Best before: Wed 10 Nov")).toBeVisible();
});

test("backdating the purchase recalculates the estimate", async ({ openForm }) => {
  const { page } = await openForm();
  await getNameField(page).fill("Spinach");

  await pickDate(page, "Purchased", "2027-03-04");

  await expect(getButton(page, "Best before: Tomorrow")).toBeVisible();
});

test("an unknown barcode is remembered, whichever way it is written", async ({ openForm }) => {
  const { page } = await openForm();
  await getButton(page, "Scan barcode number").click();
  await submitBarcode(page, "0036000291452");
  await expect(page.getByText("I don’t know that barcode yet")).toBeVisible();
  await getNameField(page).fill("Plum chutney");
  await getButton(page, "Save and add another").click();
  await expect(getNameField(page)).toBeEmpty();

  await getButton(page, "Scan barcode number").click();
  await submitBarcode(page, "0 36000 29145 2");

  await expect(getNameField(page)).toHaveValue("Plum chutney");
});

test("a bundled barcode fills in name and brand without a connection", async ({ openForm }) => {
  const { page } = await openForm();
  await getButton(page, "Scan barcode number").click();
  await page.context().setOffline(true);

  await submitBarcode(page, "009800895250");

  await expect(getNameField(page)).toHaveValue("Hazelnut spread");
  await expect(page.getByLabel("Brand (optional)")).toHaveValue("Nutella");
});
