import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureGlobal } from "fast-check";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

configureGlobal({ seed: 2027 });

beforeEach(() => AsyncStorage.clear());
