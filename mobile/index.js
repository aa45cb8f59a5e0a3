import "react-native-get-random-values";

import { registerRootComponent } from "expo";

import { App } from "@/App";
import { FirstPartyAdBanner } from "@/components/ads/FirstPartyAdBanner";
import { deviceServices } from "@/device";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL; got "${apiUrl}".`);
}

const services = { ...deviceServices, apiUrl, AdBanner: FirstPartyAdBanner };

registerRootComponent(() => <App services={services} />);
