import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { getSyncServer, listSyncedRows } from "@tests/fakes/sync";
import { advanceTime, renderApp } from "@tests/renderApp";
import { BackHandler, RefreshControl } from "react-native";

import { describeStock } from "@/domain/ingredientText";

// A row calls `describeStock` once per render, so its calls show which rows rendered.
jest.mock("@/domain/ingredientText", () => {
  const actual = jest.requireActual("@/domain/ingredientText");
  return { ...actual, describeStock: jest.fn(actual.describeStock) };
});

const milk = buildIngredient({ name: "Milk", foodId: "milk", daysLeft: 0 });
const cream = buildIngredient({ name: "Crème fraîche", daysLeft: 6, dateEstimated: true });
const rice = buildIngredient({
  name: "Rice",
  storage: "pantry",
  dateKind: "none",
  dateValue: null,
});
const ingredients = [milk, cream, rice];

const getButton = (name) => screen.getByRole("button", { name });
const getRow = ({ name }) => screen.getByLabelText(new RegExp(`^${name}, `));
const listRowNames = () =>
  screen
    .queryAllByLabelText(/, 1 litre · /)
    .map((row) => row.props.accessibilityLabel.split(",")[0])
    .sort();

async function runRowAction(ingredient, actionName) {
  fireEvent(getRow(ingredient), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(50);
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime(50);
}

test("a search finds food in a collapsed group", async () => {
  const { user } = await renderApp({ ingredients });
  await user.press(getButton("Fridge, 2 items"));

  fireEvent.changeText(screen.getByLabelText("Search your food"), "creme");

  expect(listRowNames()).toEqual(["Crème fraîche"]);
});

test("a search without results offers to clear it", async () => {
  const { user } = await renderApp({ ingredients });
  fireEvent.changeText(screen.getByLabelText("Search your food"), "durian");

  await user.press(getButton("Clear search"));

  expect(listRowNames()).toHaveLength(3);
});

test("a search without results offers to add that food", async () => {
  const { user } = await renderApp({ ingredients });
  fireEvent.changeText(screen.getByLabelText("Search your food"), "durian");

  await user.press(getButton("Add it to my food"));

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("durian");
});

test("a collapsed group counts the food that needs attention", async () => {
  const { user } = await renderApp({ ingredients });

  await user.press(getButton("Fridge, 2 items"));

  expect(getButton("Fridge, 2 items · 1 needs attention")).toBeCollapsed();
});

test("a screen reader can use food up without swiping", async () => {
  await renderApp({ ingredients });

  await runRowAction(milk, "Used up");

  expect(listRowNames()).toEqual(["Crème fraîche", "Rice"]);
});

test("selected rows are discarded together", async () => {
  const { user } = await renderApp({ ingredients });
  await user.longPress(getRow(milk));
  await user.press(getRow(rice));

  await user.press(getButton("Discard"));

  expect(listSyncedRows("ingredients").map(({ status }) => status)).toEqual([
    "discarded",
    "active",
    "discarded",
  ]);
});

test("moving selected rows keeps a printed date and offers its estimate", async () => {
  const { user } = await renderApp({ ingredients });
  await user.longPress(getRow(milk));
  await user.press(getButton("Select all"));

  await user.press(getButton("Move"));
  await user.press(screen.getByRole("radio", { name: "Freezer" }));

  expect(await screen.findByText(/^Milk still has its printed date/)).toBeOnTheScreen();
  expect(listSyncedRows("ingredients")).toMatchObject([
    { storage: "freezer", dateValue: milk.dateValue },
    { storage: "freezer", dateValue: "2027-05-08" },
    { storage: "freezer", dateValue: null },
  ]);
});

test("Android's Back button clears the selection", async () => {
  const { user } = await renderApp({ ingredients });
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await user.longPress(getRow(milk));
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByText("1 selected")).toBeNull();
});

test("an edit among 2,000 items re-renders only its own row", async () => {
  const otherRows = Array.from({ length: 1999 }, (_, index) =>
    buildIngredient({ name: `Food ${index}` }),
  );
  await renderApp({ ingredients: [milk, ...otherRows] });
  describeStock.mockClear();

  getSyncServer().saveRow("ingredients", { ...milk, quantity: "0.500" });
  await pullToRefresh();

  expect(describeStock.mock.calls.map(([{ name }]) => name)).toEqual(["Milk"]);
});

test.each(["Buy again", "Discard"])("%s re-renders no other row", async (actionName) => {
  await renderApp({ ingredients });
  describeStock.mockClear();

  await runRowAction(milk, actionName);

  expect(getButton("Undo")).toBeOnTheScreen();
  expect(describeStock.mock.calls.filter(([{ id }]) => id !== milk.id)).toEqual([]);
});

test("Scan is disabled offline, while Add manually is not", async () => {
  await renderApp({ ingredients, isOnline: false });

  expect(getButton("Scan")).toBeDisabled();
  expect(getButton("Add manually")).toBeEnabled();
});

test("food can be added before the first sync", async () => {
  await renderApp({ hasSynced: false, isOnline: false });

  expect(getButton("Add manually")).toBeEnabled();
});

test("a failed first sync offers a retry instead of an empty fridge", async () => {
  const { api, user } = await renderApp({
    ingredients,
    hasSynced: false,
    configure: ({ api }) => api.onPost("/sync").reply(400, { code: "unknown" }),
  });
  expect(screen.queryByText("Your fridge is empty")).toBeNull();
  api.onPost("/sync").reply(200, getSyncServer().handleSync({}));

  await user.press(await screen.findByRole("button", { name: "Try again" }));

  expect(listRowNames()).toHaveLength(3);
});
