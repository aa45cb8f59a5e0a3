import { Pressable, View } from "react-native";

export function createServices({ isMapAvailable = true }) {
  return {
    location: {
      requestCoordinate: jest.fn(async () => ({ latitude: 51.5074, longitude: -0.1278 })),
    },
    maps: {
      isMapAvailable,
      // Move it with `fireEvent(screen.getByTestId("map"), "viewChange", { center, spanKm })`.
      MapCanvas: (props) => <View testID="map" {...props} />,
      MapCircle: () => null,
      MapMarker: ({ label, ...props }) => <Pressable role="button" aria-label={label} {...props} />,
    },
  };
}

/** The `listings` option of `renderApp` holds the user's own listings and the nearby ones. */
export function installHandlers(api, { profile, listings = [] }) {
  const isOwn = (listing) => listing.sharer.id === profile.id;
  const buildPage = (results) => ({ results, nextCursor: null });

  api.onGet("/requests/unread").reply(200, { listings: 0, requests: 0 });
  api.onGet("/listings/nearby").reply(200, buildPage(listings.filter((row) => !isOwn(row))));
  api.onGet("/me/listings").reply(200, buildPage(listings.filter(isOwn)));
  api.onGet("/household/listings").reply(
    200,
    listings.filter((row) => row.ingredientId),
  );
  api.onGet("/blocks").reply(200, buildPage([]));
  api
    .onPut("/me/area")
    .reply(({ data }) => [200, { ...profile, homeCell: JSON.parse(data).areaCell }]);
  for (const listing of listings) {
    api.onGet(`/listings/${listing.id}`).reply(200, listing);
  }
}
