import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildMember } from "@tests/builders/household";
import { buildIngredient, buildShoppingItem } from "@tests/builders/ingredient";
import { NOW } from "@tests/builders/time";
import { listSyncedChanges, listSyncedRows } from "@tests/fakes/sync";
import { advanceTime, renderApp } from "@tests/renderApp";

const getButton = (name) => screen.getByRole("button", { name });
const getInput = () => screen.getByLabelText("Add an item");

function openShoppingTab(options) {
  return renderApp({ route: ["Tabs", { screen: "Shopping" }], ...options });
}

async function submitText(text) {
  fireEvent.changeText(getInput(), text);
  fireEvent(getInput(), "submitEditing");
  await advanceTime(50);
}

test("the tab has no ad banner", async () => {
  await openShoppingTab();

  expect(screen.getByText("Nothing to buy")).toBeOnTheScreen();
  expect(screen.queryByTestId("ad-banner")).toBeNull();
});

test("a suggestion adds its food with the typed amount", async () => {
  const { user } = await openShoppingTab();
  fireEvent.changeText(getInput(), "300 g spina");

  await user.press(getButton("Suggestion: Spinach"));

  expect(listSyncedRows("shoppingItems")).toMatchObject([
    { name: "Spinach", quantity: "300", unit: "g" },
  ]);
});

test.each([
  ["an ambiguous amount", "milk, 1,000 g flour", /That comma could mean two things/],
  ["a name of 61 characters", "a".repeat(61), /60 characters/],
])("%s gets an error, adds nothing and keeps the text", async (_, text, expectedError) => {
  await openShoppingTab();

  await submitText(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listSyncedChanges()).toEqual([]);
  expect(getInput()).toHaveDisplayValue(text);
});

test("a pasted list keeps its order", async () => {
  await openShoppingTab();

  await submitText("milk\neggs\nbread");

  const labels = screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);
  expect(labels.map((label) => label.split(",")[0])).toEqual(["Milk", "Eggs", "Bread"]);
});

test("a typed date becomes the item's note", async () => {
  await openShoppingTab();

  await submitText("cake by Saturday");

  expect(listSyncedRows("shoppingItems")).toMatchObject([{ name: "Cake", note: "by Saturday" }]);
});

test("text that the phone cannot store stays in the input", async () => {
  await openShoppingTab();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full."));

  await submitText("milk");

  expect(getInput()).toHaveDisplayValue("milk");
});

test("finished food is bought again in one tap", async () => {
  const butter = buildIngredient({
    name: "Butter",
    status: "used",
    statusChangedAt: NOW.toISOString(),
  });
  const { user } = await openShoppingTab({ pastEntries: [butter] });

  await user.press(getButton("Buy Butter again"));

  expect(screen.getByRole("checkbox", { name: /^Butter/ })).not.toBeChecked();
});

test("an item from another member names that member", async () => {
  const sam = buildMember({ displayName: "Sam" });

  await openShoppingTab({
    household: { otherMembers: [sam] },
    shoppingItems: [buildShoppingItem({ ownerId: sam.id })],
  });

  expect(await screen.findByText("Added by Sam")).toBeOnTheScreen();
});

test("editing the quantity sends only the amount", async () => {
  const { user } = await openShoppingTab({ shoppingItems: [buildShoppingItem()] });
  await user.press(getButton("Edit Lemons, 1 pc"));

  await user.press(getButton("Increase Quantity"));
  await user.press(getButton("Save"));

  expect(listSyncedChanges().map(({ fields }) => fields)).toEqual([{ quantity: "2", unit: "pcs" }]);
});

test("dismissing the sheet saves a valid edit", async () => {
  const { user } = await openShoppingTab({ shoppingItems: [buildShoppingItem()] });
  await user.press(getButton("Edit Lemons, 1 pc"));
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Unwaxed");

  await user.press(getButton("Close"));

  expect(listSyncedRows("shoppingItems")).toMatchObject([{ name: "Lemons", note: "Unwaxed" }]);
});

test("dismissing the sheet asks before it discards an invalid edit", async () => {
  const { user } = await openShoppingTab({ shoppingItems: [buildShoppingItem()] });
  await user.press(getButton("Edit Lemons, 1 pc"));
  fireEvent.changeText(screen.getByLabelText("Name"), "a".repeat(61));

  await user.press(getButton("Close"));

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("the basket can be cleared without creating ingredients", async () => {
  const { user } = await openShoppingTab({ shoppingItems: [buildShoppingItem({ checked: true })] });

  await user.press(getButton("Clear without adding"));

  expect(listSyncedChanges()).toMatchObject([
    { collection: "shoppingItems", fields: { deleted: true } },
  ]);
});
