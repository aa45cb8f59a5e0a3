import { screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { NOW } from "@tests/builders/time";
import { listSyncedRows } from "@tests/fakes/sync";
import { advanceTime, renderApp } from "@tests/renderApp";

const ham = buildIngredient({
  name: "Ham",
  status: "discarded",
  statusChangedAt: NOW.toISOString(),
});

function renderHistory(options) {
  return renderApp({ route: ["History"], ingredients: [ham], historyItems: [ham], ...options });
}

test("the chart has a text alternative", async () => {
  await renderHistory({ weeklyDiscardCounts: [6, 5, 3, 3, 2, 1] });

  expect(screen.getByLabelText(/Week of 1 Feb: 6\. .* This week: 1$/)).toBeVisible();
});

test("a filter without matches offers to show everything", async () => {
  const { user } = await renderHistory();

  await user.press(screen.getByRole("radio", { name: "Shared" }));
  await user.press(await screen.findByRole("button", { name: "Show everything" }));

  expect(await screen.findByText("Ham")).toBeVisible();
});

test("undoing a put back restores the item's outcome", async () => {
  const outcome = {
    status: "used",
    statusChangedAt: "2027-03-01T12:00:00.000Z",
    recipeTitle: "Toastie",
  };
  const item = { ...ham, ...outcome };
  const { user } = await renderHistory({ ingredients: [item], historyItems: [item] });

  await user.press(screen.getByRole("button", { name: /^Ham/ }));
  await user.press(screen.getByRole("button", { name: "Put back" }));
  await user.press(await screen.findByRole("button", { name: "Undo" }));
  await advanceTime(2000);

  expect(listSyncedRows("ingredients")).toMatchObject([outcome]);
});

test("offline, the screen says why it is empty", async () => {
  await renderHistory({ isOnline: false });

  expect(screen.getByText("Connect to see what you’ve used, shared and discarded.")).toBeVisible();
});
