import AsyncStorage from "@react-native-async-storage/async-storage";
import attempt from "lodash/attempt";

// Stored with every value. A release that changes a stored shape increments it and migrates here.
const FORMAT_VERSION = 1;

/** JSON storage whose keys belong to one account, so that accounts can share a phone. */
export function createAccountStorage(userId) {
  const prefix = `account:${userId}:`;

  return {
    buildKey: (name) => prefix + name,

    /** Resolves to null if the value under `name` is missing or damaged. */
    async readValue(name) {
      const json = await AsyncStorage.getItem(prefix + name);
      return attempt(JSON.parse, json)?.value ?? null;
    },

    writeValue(name, value) {
      return AsyncStorage.setItem(
        prefix + name,
        JSON.stringify({ version: FORMAT_VERSION, value }),
      );
    },

    removeValue: (name) => AsyncStorage.removeItem(prefix + name),

    async removeAllValues() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
