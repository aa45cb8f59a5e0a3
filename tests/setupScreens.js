import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";

import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { NOW } from "./builders/time";

setUpTests();
// Time is simulated, so this is long enough for the API client's retries and still instant.
configure({ asyncUtilTimeout: 3000 });

// In version 2.0.2, jestSetup sets FlashList to undefined; only its layout mocks are needed.
jest.dontMock("@shopify/flash-list");
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The library looks up a native view handle here, and warns because Jest has none.
jest.mock("@gorhom/bottom-sheet/src/hooks/useScrollableSetter");

globalThis.WebSocket = class DisconnectedWebSocket {
  close() {}
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});
