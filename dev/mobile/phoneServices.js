import { deviceServices } from "@/device";
import Constants from "expo-constants";

// The API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

export const platformServices = { ...deviceServices, apiUrl: `http://${hostname}:8000` };
