import "./browser/phoneLayout.css";

import * as haptics from "@/device/haptics";
import * as links from "@/device/links";
import * as localization from "@/device/localization";
import * as network from "@/device/network";

import * as barcodeScanner from "./browser/barcodeScanner";
import { DateTimePicker } from "./browser/DateTimePicker";
import * as fileSharing from "./browser/fileSharing";
import * as location from "./browser/location";
import * as maps from "./browser/maps";
import * as notifications from "./browser/notifications";
import * as photos from "./browser/photos";
import * as screenReader from "./browser/screenReader";
import * as system from "./browser/system";
import * as tokenStore from "./browser/tokenStore";

export const platformServices = {
  // End-to-end tests set CRISPIN_API_URL to the server that they started.
  apiUrl: window.CRISPIN_API_URL ?? `http://${window.location.hostname}:8000`,
  barcodeScanner,
  DateTimePicker,
  fileSharing,
  haptics,
  links,
  localization,
  location,
  maps,
  network,
  notifications,
  photos,
  screenReader,
  system,
  tokenStore,
};
