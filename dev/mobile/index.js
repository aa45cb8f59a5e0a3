import "react-native-get-random-values";

import { App } from "@/App";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { PlaceholderAdBanner } from "./PlaceholderAdBanner";
import * as socialSignIn from "./socialSignIn";
import { TestLogins } from "./TestLogins";

// `require` keeps the browser from evaluating native libraries, which throw on import.
const { platformServices } =
  Platform.OS === "web" ? require("./browserServices") : require("./phoneServices");

const services = {
  ...platformServices,
  socialSignIn,
  AdBanner: PlaceholderAdBanner,
  SignInFooter: TestLogins,
};

registerRootComponent(() => <App services={services} />);
