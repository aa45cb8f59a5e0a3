import * as barcodeScanner from "./barcodeScanner";
import { DateTimePicker } from "./DateTimePicker";
import * as fileSharing from "./fileSharing";
import * as haptics from "./haptics";
import * as links from "./links";
import * as localization from "./localization";
import * as location from "./location";
import * as maps from "./maps";
import * as network from "./network";
import * as notifications from "./notifications";
import * as photos from "./photos";
import * as screenReader from "./screenReader";
import * as socialSignIn from "./socialSignIn";
import * as system from "./system";
import * as tokenStore from "./tokenStore";

export const deviceServices = {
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
  socialSignIn,
  system,
  tokenStore,
};
