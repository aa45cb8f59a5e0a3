import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildMember } from "@tests/builders/household";
import { buildIngredient } from "@tests/builders/ingredient";
import { advanceTime, listRequestBodies, renderApp } from "@tests/renderApp";

import { navigationRef } from "@/navigation/RootStack";

const SETTINGS = { route: ["Settings"] };
const RESPONSE_DELAY_MS = 2500;

function delayResponse(response) {
  return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response));
}

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("account:"));
}

function getButton(name) {
  return screen.getAllByRole("button", { name }).at(-1);
}

test("each changed setting is saved", async () => {
  const { api, user } = await renderApp(SETTINGS);

  await user.press(screen.getByRole("radio", { name: "Juno" }));
  await user.press(screen.getByRole("radio", { name: "5 km" }));
  await user.press(getButton("Daily alert, 09:00"));
  await user.press(screen.getByRole("radio", { name: "18:00" }));

  expect(listRequestBodies(api, "patch", "/me")).toEqual([
    { butlerId: "butler4" },
    { radiusKm: 5 },
    { alertHour: 18 },
  ]);
});

test("a setting that cannot be saved reverts with a message", async () => {
  const { user } = await renderApp({ ...SETTINGS, isOnline: false });

  await user.press(screen.getByRole("radio", { name: "Juno" }));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Crispin" })).toBeChecked();
});

test("a save that fails after Settings has closed shows a message", async () => {
  const { api, user } = await renderApp(SETTINGS);
  api.onPatch("/me").reply(() => delayResponse([400]));
  await user.press(screen.getByRole("radio", { name: "Juno" }));

  await user.press(getButton("Back"));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
});

test("a one-letter display name shows a field error", async () => {
  const { user } = await renderApp(SETTINGS);

  await user.press(getButton("Display name, Alex"));
  await user.paste(screen.getByLabelText("Display name"), " A ");
  await user.press(getButton("Save"));

  expect(screen.getByText("Use 2 to 20 characters.")).toBeOnTheScreen();
});

test("signing out removes the account's stored data", async () => {
  const { user } = await renderApp({
    ...SETTINGS,
    ingredients: [buildIngredient({ name: "Tofu" })],
  });

  await user.press(getButton("Sign out"));
  await advanceTime(2000);

  expect(await listAccountKeys()).toEqual([]);
});

test("signing out deletes exported files", async () => {
  const { services, user } = await renderApp(SETTINGS);

  await user.press(getButton("Sign out"));

  await waitFor(() => expect(services.fileSharing.deleteDownloads).toHaveBeenCalled());
});

test("an edit made during a slow sign-out stays queued", async () => {
  const ingredient = buildIngredient();
  const { api, user } = await renderApp({ ...SETTINGS, ingredients: [ingredient] });
  api.onPost("/sync").networkError();
  api.onPost("/auth/sign-out").reply(() => delayResponse([204]));
  await user.press(getButton("Sign out"));

  act(() => navigationRef.navigate("IngredientDetail", { ingredientId: ingredient.id }));
  await user.press(getButton("Used up"));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(await listAccountKeys()).toContainEqual(expect.stringMatching(/queue/i));
});

test("signing out with an unsent edit asks first", async () => {
  const ingredient = buildIngredient();
  const { user } = await renderApp({
    isOnline: false,
    ingredients: [ingredient],
    route: ["IngredientDetail", { ingredientId: ingredient.id }],
  });
  await user.press(getButton("Used up"));
  await user.press(await screen.findByRole("button", { name: "Profile" }));
  await user.press(getButton(/^Settings/));

  await user.press(getButton("Sign out"));

  expect(screen.getByText("1 change hasn’t synced")).toBeOnTheScreen();
});

test("signing out of a suspended account asks first", async () => {
  const { user } = await renderApp({ ...SETTINGS, profile: { status: "suspended" } });

  await user.press(getButton("Sign out"));

  expect(screen.getByText("You may not be able to sign back in")).toBeOnTheScreen();
});

test("the deletion dialog says that a shared household keeps the food", async () => {
  const { user } = await renderApp({ ...SETTINGS, household: { otherMembers: [buildMember()] } });

  await user.press(getButton("Delete my account and data"));

  expect(screen.getByText(/stays with the other members/)).toBeOnTheScreen();
});

test("the export goes to the share sheet", async () => {
  const { services, user } = await renderApp(SETTINGS);

  await user.press(getButton("Export my data"));
  await user.press(getButton(/^Ingredients/));

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
      "file:///crispin-ingredients.csv",
      expect.objectContaining({ mimeType: "text/csv" }),
    ),
  );
});

test("a failed download shows a message", async () => {
  const { services, user } = await renderApp(SETTINGS);
  services.fileSharing.downloadFile.mockRejectedValue(new Error());

  await user.press(getButton("Export my data"));
  await user.press(getButton(/^Everything/));

  expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
});

test("an account that was deleted on another device leaves no stored data", async () => {
  const { api, user } = await renderApp({ ...SETTINGS, ingredients: [buildIngredient()] });
  api.resetHandlers();
  api.onAny().reply(401, { code: "account_deleted" });

  await user.press(screen.getByRole("radio", { name: "Juno" }));
  await advanceTime(2000);

  expect(await listAccountKeys()).toEqual([]);
});

test("a failed deletion keeps the dialog open with the reason", async () => {
  const { user } = await renderApp({ ...SETTINGS, isOnline: false });

  await user.press(getButton("Delete my account and data"));
  await user.press(getButton("Delete my account and data"));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(getButton("Keep my account")).toBeOnTheScreen();
});

test.each([
  ["user", 0],
  ["moderator", 1],
])("the profile menu of a %s has %d Moderation entries", async (role, expectedCount) => {
  const { user } = await renderApp({ profile: { role } });

  await user.press(getButton("Profile"));

  expect(screen.queryAllByRole("button", { name: /^Moderation/ })).toHaveLength(expectedCount);
});

test("the Moderation entry counts the open cases", async () => {
  const { api, user } = await renderApp({ profile: { role: "moderator" } });
  api.onGet("/moderation/cases").reply(200, { cases: [], listingCount: 2, userCount: 1 });

  await user.press(getButton("Profile"));

  expect(await screen.findByText("Staff only · 3 open")).toBeOnTheScreen();
});
