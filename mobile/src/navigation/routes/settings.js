import { CreditsScreen, PrivacyScreen } from "@/screens/settings/AboutScreens";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";

export const SETTINGS_ROUTES = {
  Settings: { component: SettingsScreen, path: "settings" },
  Privacy: { component: PrivacyScreen, path: "privacy" },
  Credits: { component: CreditsScreen, path: "credits" },
};
