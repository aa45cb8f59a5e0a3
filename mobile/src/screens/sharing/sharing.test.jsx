import { fireEvent, screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { ALEX, buildListing, buildRequest, HOME_CELL, PRIYA } from "@tests/builders/sharing";
import { queueChanges } from "@tests/fakes/sync";
import { advanceTime, listRequestBodies, pressButton, renderApp } from "@tests/renderApp";

import { getAreaCell } from "@/domain/areaCell";
import { buildIngredientChange } from "@/domain/ingredientChanges";
import { navigationRef } from "@/navigation/RootStack";

const SHARE_TAB = ["Tabs", { screen: "Share" }];
const LISTING_DETAIL = ["ListingDetail", { listingId: "listing" }];
const LONDON = { latitude: 51.5074, longitude: -0.1278 };
const LONDON_BODIES = [{ areaCell: getAreaCell(LONDON) }];
const OWN_LISTING = buildListing({ sharer: ALEX });

function openMilkForm() {
  const milk = buildIngredient();
  return renderApp({
    profile: { homeCell: HOME_CELL },
    ingredients: [milk],
    listings: [OWN_LISTING],
    route: ["ListingForm", { ingredientId: milk.id }],
    configure: ({ api }) => api.onPost("/listings").reply(201, OWN_LISTING),
  });
}

test("only the area cell of the phone's position is sent", async () => {
  const { api } = await renderApp({ route: SHARE_TAB });

  await pressButton("Use my location");

  expect(listRequestBodies(api, "put", "/me/area")).toEqual(LONDON_BODIES);
});

test("with location denied, a pin sets the area", async () => {
  const { api, services } = await renderApp({ route: SHARE_TAB });
  services.location.requestCoordinate.mockRejectedValue(new Error("Permission denied."));

  await pressButton("Use my location");
  fireEvent(screen.getByTestId("map"), "viewChange", { center: LONDON, spanKm: 2 });
  await pressButton("Use this area");

  expect(listRequestBodies(api, "put", "/me/area")).toEqual(LONDON_BODIES);
});

test("without maps, pasted coordinates set the area", async () => {
  const { api } = await renderApp({ route: ["SetArea"], isMapAvailable: false });

  fireEvent.changeText(screen.getByLabelText("Coordinates"), "51,5074° N 0,1278° W");
  await pressButton("Use this area");

  expect(listRequestBodies(api, "put", "/me/area")).toEqual(LONDON_BODIES);
});

test("listings of one cell share a marker", async () => {
  const listings = [buildListing(), buildListing({ id: "other", title: "Lemons" })];
  await renderApp({ route: SHARE_TAB, profile: { homeCell: HOME_CELL }, listings });

  await pressButton("Map");

  expect(screen.getByLabelText("Sourdough loaf and 1 more")).toBeOnTheScreen();
});

test.each([
  [{ isOnline: false }, "You’re offline"],
  [{ profile: { status: "suspended" } }, "Your account is suspended"],
])("with %j, the Share tab says %j", async (options, expectedText) => {
  await renderApp({ route: SHARE_TAB, ...options });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("after a failed upload, the same form posts on the next try", async () => {
  const { api } = await openMilkForm();
  api.onPost("/media").replyOnce(400, { code: "photo_unreadable" });
  api.onPost("/media").replyOnce(201, { photoKey: "photo" });
  fireEvent.changeText(screen.getByLabelText("Description"), "Unopened");
  await pressButton("Choose from gallery");

  await pressButton("Post listing");
  await screen.findByText(/couldn’t open that photo/);
  await pressButton("Post listing");

  expect(listRequestBodies(api, "post", "/listings")).toMatchObject([
    { title: "Milk", quantity: "1", description: "Unopened", photoKey: "photo" },
  ]);
});

test("food whose edit failed to sync is not listed", async () => {
  const milk = buildIngredient();
  const { api } = await renderApp({
    profile: { homeCell: HOME_CELL },
    ingredients: [milk],
    route: ["ListingForm", { ingredientId: milk.id }],
    configure({ api }) {
      api.onPost("/sync").reply(400, { code: "bad_request" });
      return queueChanges([buildIngredientChange(milk, { storage: "freezer" })]);
    },
  });

  await pressButton("Post listing");

  expect(listRequestBodies(api, "post", "/listings")).toEqual([]);
});

test("the server's error for the window shows beside its field", async () => {
  const { api } = await openMilkForm();
  const fields = { pickupTo: "pickup_after_food_date" };
  api.onPost("/listings").reply(400, { code: "validation_error", fields });

  await pressButton("Post listing");

  expect(screen.getByText("That’s too late for this food’s date.")).toBeOnTheScreen();
});

test("a first request is sent only once the display name is confirmed", async () => {
  const profile = { displayNameConfirmed: false };
  const { api } = await renderApp({ route: LISTING_DETAIL, profile, listings: [buildListing()] });
  const listRequests = () => listRequestBodies(api, "post", "/listings/listing/requests");

  await pressButton("Request");
  expect(listRequests()).toHaveLength(0);
  await pressButton("Save");

  expect(listRequests()).toHaveLength(1);
});

test("accepting a withdrawn request explains and refreshes the screen", async () => {
  const buildListingWith = (state) => ({
    ...OWN_LISTING,
    requests: [buildRequest({ receiver: PRIYA, state })],
  });
  const { api } = await renderApp({
    route: LISTING_DETAIL,
    listings: [buildListingWith("pending")],
  });
  api.onPost("/requests/request/accept").reply(409, { code: "request_changed" });
  api.onGet("/listings/listing").reply(200, buildListingWith("withdrawn"));

  await pressButton("Accept");

  expect(screen.getByText(/That request has just changed/)).toBeOnTheScreen();
  expect(screen.getByText(/^Withdrawn/)).toBeOnTheScreen();
});

test("an acceptance that completes after going back does not open the chat", async () => {
  const listings = [{ ...OWN_LISTING, requests: [buildRequest({ receiver: PRIYA })] }];
  const { api } = await renderApp({ route: LISTING_DETAIL, listings });
  api.onPost("/requests/request/accept").withDelayInMs(500).reply(204);
  await pressButton("Accept");

  await pressButton("Back");
  await advanceTime(500);

  expect(navigationRef.getCurrentRoute().name).toBe("Fridge");
});

test("a link to an unknown segment opens Nearby", async () => {
  await renderApp({ route: ["Tabs", { screen: "Share", params: { segment: "unknown" } }] });

  expect(screen.getByRole("radio", { name: "Nearby" })).toBeChecked();
});

test("the sharer's request count leaves out ended requests", async () => {
  const requests = [buildRequest({ id: "ended", state: "declined" }), buildRequest()];

  await renderApp({ route: LISTING_DETAIL, listings: [{ ...OWN_LISTING, requests }] });

  expect(screen.getByText("1 request")).toBeOnTheScreen();
});

test("the sharer of a hidden listing is told why", async () => {
  await renderApp({ route: LISTING_DETAIL, listings: [{ ...OWN_LISTING, state: "hidden" }] });

  expect(screen.getByText(/was reported and is hidden/)).toBeOnTheScreen();
});

test("an expired listing is relisted with a new window", async () => {
  const listing = { ...OWN_LISTING, state: "expired", isLive: false };
  const { api } = await renderApp({ route: LISTING_DETAIL, listings: [listing] });

  await pressButton("Relist");
  await pressButton("Post again");

  expect(listRequestBodies(api, "post", "/listings/listing/relist")).toMatchObject([
    { title: listing.title, pickupTo: new Date(2027, 2, 10, 20).toISOString() },
  ]);
});

test.each([
  ["use_by", /shouldn’t be eaten/],
  ["best_before", /check it before use/],
])("a live listing past its %s date carries a warning", async (dateKind, expectedText) => {
  const listing = buildListing({ state: "reserved", dateKind, dateValue: "2027-03-08" });

  await renderApp({ route: LISTING_DETAIL, listings: [listing] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a listing that is gone leads back to the nearby ones", async () => {
  await renderApp({ route: LISTING_DETAIL, profile: { homeCell: HOME_CELL } });

  await pressButton("See what’s nearby");

  expect(screen.getByText("Nothing within 3 km")).toBeOnTheScreen();
});

test("the form of a listing that was hidden meanwhile says why it cannot be saved", async () => {
  const listings = [{ ...OWN_LISTING, state: "hidden" }];

  await renderApp({ route: ["ListingForm", { listingId: "listing" }], listings });

  expect(screen.getByText("This listing can no longer be edited.")).toBeOnTheScreen();
});

test("cancelling a reservation after its window says that the listing expires", async () => {
  const requests = [buildRequest({ receiver: PRIYA, state: "accepted" })];
  const listing = { ...OWN_LISTING, state: "reserved", pickupTo: OWN_LISTING.postedAt, requests };
  await renderApp({ route: LISTING_DETAIL, listings: [listing] });

  await pressButton("Cancel reservation");

  expect(screen.getByText(/so the listing expires/)).toBeOnTheScreen();
});

test("a receiver sees that the food is frozen", async () => {
  await renderApp({ route: LISTING_DETAIL, listings: [buildListing({ storage: "freezer" })] });

  expect(screen.getByText("Freezer")).toBeOnTheScreen();
});

test("closing a report with a comment asks first", async () => {
  await renderApp({ route: LISTING_DETAIL, listings: [buildListing()] });
  await pressButton("Report");
  fireEvent.changeText(screen.getByLabelText("Anything to add? (optional)"), "Mouldy");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
