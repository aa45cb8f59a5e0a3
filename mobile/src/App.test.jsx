import { screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { advanceTime, renderApp } from "@tests/renderApp";
import { Platform } from "react-native";

import { FirstPartyAdBanner } from "@/components/ads/FirstPartyAdBanner";
import { TAB_ROLE } from "@/navigation/TabBar";

const BANNER = { id: 1, title: "Veg boxes", text: "", url: "https://example.com", photoKey: null };

function renderWithBanners(banners) {
  return renderApp({
    configure({ api, services }) {
      services.AdBanner = FirstPartyAdBanner;
      api.onGet("/banners").reply(200, banners);
    },
  });
}

function renderIngredientDetail(options) {
  const ingredient = buildIngredient();
  const route = ["IngredientDetail", { ingredientId: ingredient.id }];
  return renderApp({ ingredients: [ingredient], route, ...options });
}

test("pressing a banner opens its link", async () => {
  const { services, user } = await renderWithBanners([BANNER]);

  await user.press(await screen.findByRole("link", { name: /Veg boxes/ }));

  expect(services.system.openUrl).toHaveBeenCalledWith(BANNER.url);
});

test("the ad slot is absent without banners", async () => {
  await renderWithBanners([]);

  expect(screen.queryByText("Ad")).toBeNull();
});

test.each([
  ["Recipes", 1],
  ["Share", 1],
  ["Shopping", 0],
])("the %s tab has %d banners", async (name, expectedCount) => {
  const { user } = await renderApp();

  await user.press(screen.getByRole(TAB_ROLE, { name }));

  expect(screen.queryAllByTestId("ad-banner")).toHaveLength(expectedCount);
});

test("recovering from a rendering error keeps the queued edit", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const AdBanner = jest.fn(() => null);
  const { user } = await renderIngredientDetail({
    isOnline: false,
    configure: ({ services }) => Object.assign(services, { AdBanner }),
  });
  await user.press(screen.getByRole("button", { name: "Used up" }));
  AdBanner.mockImplementation(() => {
    throw new Error("Simulated rendering error.");
  });
  await user.press(await screen.findByRole(TAB_ROLE, { name: "Recipes" }));
  AdBanner.mockImplementation(() => null);

  await user.press(screen.getByRole("button", { name: "Back to my fridge" }));

  expect(await screen.findByText(/1 change will sync later/)).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each([
  ["disappears after 5 s", false, 0],
  ["stays longer with a screen reader", true, 1],
])("Undo %s", async (description, isScreenReaderEnabled, expectedCount) => {
  const { services, user } = await renderIngredientDetail();
  services.screenReader.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  await user.press(screen.getByRole("button", { name: "Used up" }));
  await screen.findByRole("button", { name: "Undo" });

  await advanceTime(5000);

  expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(expectedCount);
});

test("a change of live text is announced on iOS, which has no live regions", async () => {
  const { services, user } = await renderApp({ profile: { onboarded: false } });

  await user.press(screen.getByRole("button", { name: /^Increase/ }));

  const expectedCalls = Platform.select({ ios: [["3 days"]], android: [] });
  expect(services.screenReader.announceText.mock.calls).toEqual(expectedCalls);
});

test("a screen reader identifies a tab by its role, or on iOS by its value", async () => {
  await renderApp();

  const [role, options] = Platform.select({
    ios: ["button", { value: { text: "tab, 2 of 4" } }],
    android: ["tab"],
  });
  expect(screen.getByRole(role, { name: "Recipes", ...options })).toBeOnTheScreen();
});
