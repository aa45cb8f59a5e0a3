import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { getSyncServer, queueChanges } from "@tests/fakes/sync";
import { advanceTime, renderApp } from "@tests/renderApp";
import { buildCreation } from "@tests/syncScenario";

async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime(50);
}

test("returning to the foreground syncs", async () => {
  await renderApp();
  getSyncServer().saveRow("ingredients", buildIngredient({ name: "Tofu" }));

  await returnToForeground();

  expect(await screen.findByText("Tofu")).toBeOnTheScreen();
});

test("a rejected change is explained until it is dismissed", async () => {
  const { user } = await renderApp({
    getChangeError: () => ({ code: "validation_error", fields: { quantity: "min_value" } }),
    configure: () => queueChanges([buildCreation()]),
  });
  expect(await screen.findByText("Tofu: the quantity wasn’t accepted.")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Dismiss" }));

  expect(screen.queryByText("1 change wasn’t saved")).toBeNull();
});

test("a server error says that the queued change is safe", async () => {
  await renderApp({
    async configure({ api }) {
      api.onPost("/sync").reply(503);
      await queueChanges([buildCreation()]);
    },
  });

  expect(await screen.findByText(/1 change is safe on this phone/)).toBeOnTheScreen();
});

test("a failure to store received rows is shown", async () => {
  await renderApp({ ingredients: [buildIngredient()] });
  getSyncServer().saveRow("ingredients", buildIngredient());
  const storeItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.includes("sync.") ? Promise.reject(new Error("SQLITE_FULL")) : storeItem(key, value),
  );

  await returnToForeground();
  AsyncStorage.setItem.mockImplementation(storeItem);

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});
