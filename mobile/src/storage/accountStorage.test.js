import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAccountStorage } from "./accountStorage";

test.each(['{"version":1,"val', "", "null"])("the damaged value %j reads as null", async (json) => {
  const storage = createAccountStorage("user");
  await AsyncStorage.setItem(storage.buildKey("draft"), json);

  expect(await storage.readValue("draft")).toBeNull();
});
