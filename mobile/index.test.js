import { registerRootComponent } from "expo";

jest.mock("expo", () => ({ registerRootComponent: jest.fn() }));
jest.mock("react-native-get-random-values", () => ({}));
jest.mock("@/App", () => ({}));
jest.mock("@/components/ads/FirstPartyAdBanner", () => ({}));
jest.mock("@/device", () => ({}));

function startRelease(apiUrl) {
  jest.replaceProperty(process, "env", { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
  jest.isolateModules(() => jest.requireActual("./index"));
}

test.each([undefined, "", "http://api.example.com", "api.example.com"])(
  "a release refuses the API URL %p",
  (apiUrl) => {
    expect(() => startRelease(apiUrl)).toThrow("must be an HTTPS URL");
  },
);

test("a release starts with an HTTPS API URL", () => {
  startRelease("https://api.example.com");

  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
