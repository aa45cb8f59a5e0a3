import { fireEvent, screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";
import { listSyncedRows } from "@tests/fakes/sync";
import { renderApp } from "@tests/renderApp";

const RICE = { name: "Rice", category: "dry", quantity: "1.000", unit: "kg" };
const MINCE = { name: "Mince", foodId: "beef-mince", category: "meat", daysLeft: 1 };

const getButton = (name) => screen.getByRole("button", { name });
const getSyncedRow = () => listSyncedRows("ingredients")[0];

async function openDetail(fields, options) {
  const ingredient = buildIngredient(fields);
  const route = ["IngredientDetail", { ingredientId: ingredient.id }];
  const { user } = await renderApp({ ingredients: [ingredient], route, ...options });
  const pressButton = (name) => user.press(getButton(name));

  async function enterUsedAmount(text) {
    await pressButton("Used some");
    fireEvent.changeText(screen.getByLabelText("Amount used"), text);
    await pressButton(/^Use /);
  }

  return { ingredient, pressButton, enterUsedAmount };
}

test("using 0.7 and then 0.3 of 1 kg leaves no residue", async () => {
  const { enterUsedAmount } = await openDetail(RICE);

  await enterUsedAmount("0,7");
  expect(screen.getByText("0.3 kg · Dry goods")).toBeOnTheScreen();
  await enterUsedAmount("0.3");

  expect(getSyncedRow()).toMatchObject({ status: "used", quantity: "0.3" });
});

test("an unreadable amount gets an error and keeps the text", async () => {
  const { enterUsedAmount } = await openDetail(RICE);

  await enterUsedAmount("1,2,3");

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount used")).toHaveDisplayValue("1,2,3");
});

test.each([
  ["Discard", { status: "discarded", deleted: false }],
  ["Delete", { status: "active", deleted: true }],
])("%s can be undone from the Fridge tab", async (action, expectedFields) => {
  const { pressButton } = await openDetail(RICE);
  await pressButton(action);
  expect(getSyncedRow()).toMatchObject(expectedFields);

  await pressButton("Undo");

  expect(getButton(/^Rice, 1 kg/)).toBeOnTheScreen();
});

test("freezing leaves a printed date unchanged", async () => {
  const { ingredient, pressButton } = await openDetail(MINCE);

  await pressButton("Freeze");

  expect(getSyncedRow()).toMatchObject({ storage: "freezer", dateValue: ingredient.dateValue });
});

test("a double tap on Freeze does not thaw the food again", async () => {
  const { pressButton } = await openDetail(MINCE);

  await pressButton("Freeze");
  await pressButton("Thaw");

  expect(getSyncedRow().storage).toBe("freezer");
});

test("accepting the offered estimate shows both dates", async () => {
  const { pressButton } = await openDetail(MINCE);
  await pressButton("Freeze");

  await pressButton("Use estimate");

  expect(screen.getByText("estimated")).toBeOnTheScreen();
  expect(screen.getByText("Printed date")).toBeOnTheScreen();
  expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
});

test("undoing Freeze withdraws the offered estimate", async () => {
  const { pressButton } = await openDetail(MINCE);
  await pressButton("Freeze");

  await pressButton("Undo");

  expect(screen.queryByText("Use estimate")).toBeNull();
});

test("thawed mince is due within 2 days", async () => {
  const { pressButton } = await openDetail({
    ...MINCE,
    storage: "freezer",
    daysLeft: 90,
    dateEstimated: true,
  });

  await pressButton("Thaw");

  expect(screen.getByText(/^[12] days? left$/)).toBeOnTheScreen();
});

test("opening never extends a printed date", async () => {
  const { pressButton } = await openDetail({ name: "Milk", foodId: "milk", daysLeft: 1 });

  await pressButton("Mark as opened");

  expect(getSyncedRow()).toMatchObject({ openedOn: TODAY, dateValue: "2027-03-10" });
  expect(screen.queryByText("Use estimate")).toBeNull();
});

test.each([
  ["past its use-by date", { ...MINCE, daysLeft: -1 }, {}, /past its use-by date/],
  ["offline", RICE, { isOnline: false }, /^Sharing needs a connection/],
])("Share is disabled %s, with the reason", async (_, fields, options, expectedReason) => {
  await openDetail(fields, options);

  expect(getButton("Share")).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test("scanned food shows its photo crop", async () => {
  await openDetail({ ...RICE, source: "scan", cropKey: "crop-key" });

  expect(screen.getByLabelText("Photo of Rice")).toBeOnTheScreen();
});

test("a link to food that is gone says so", async () => {
  await openDetail({ status: "used" });

  expect(screen.getByText("This is no longer on your list")).toBeOnTheScreen();
});
