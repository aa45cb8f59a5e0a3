import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `appearance` is "system", "light" or "dark". It belongs to the phone, not to an account. */
export const useAppearanceStore = create(
  persist((set) => ({ appearance: "system", setAppearance: (appearance) => set({ appearance }) }), {
    name: "appearance",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
