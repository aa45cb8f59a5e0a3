import { screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { renderApp } from "@tests/renderApp";

import { FirstPartyAdBanner } from "@/components/ads/FirstPartyAdBanner";

const BANNER = { id: 1, title: "Veg boxes", text: "", url: "https://example.com", photoKey: null };

function renderWithBanners(banners) {
  return renderApp({
    configure({ api, services }) {
      services.AdBanner = FirstPartyAdBanner;
      api.onGet("/banners").reply(200, banners);
    },
  });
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

  await user.press(screen.getByRole("tab", { name }));

  expect(screen.queryAllByTestId("ad-banner")).toHaveLength(expectedCount);
});

test("recovering from a rendering error keeps the queued edit", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const AdBanner = jest.fn(() => null);
  const ingredient = buildIngredient();
  const { user } = await renderApp({
    isOnline: false,
    ingredients: [ingredient],
    route: ["IngredientDetail", { ingredientId: ingredient.id }],
    configure: ({ services }) => Object.assign(services, { AdBanner }),
  });
  await user.press(screen.getByRole("button", { name: "Used up" }));
  AdBanner.mockImplementation(() => {
    throw new Error("Simulated rendering error.");
  });
  await user.press(await screen.findByRole("tab", { name: "Recipes" }));
  AdBanner.mockImplementation(() => null);

  await user.press(screen.getByRole("button", { name: "Back to my fridge" }));

  expect(await screen.findByText(/1 change will sync later/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
