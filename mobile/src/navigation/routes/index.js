import { ALERTS_ROUTES } from "./alerts";
import { CHAT_ROUTES } from "./chat";
import { FRIDGE_ROUTES } from "./fridge";
import { HISTORY_ROUTES } from "./history";
import { HOUSEHOLD_ROUTES } from "./household";
import { INGREDIENT_FORM_ROUTES } from "./ingredientForm";
import { MODERATION_ROUTES } from "./moderation";
import { RECIPES_ROUTES } from "./recipes";
import { SCAN_ROUTES } from "./scan";
import { SETTINGS_ROUTES } from "./settings";
import { SHARING_ROUTES } from "./sharing";

/** The screens above the tabs. A route with a `path` also opens as `crispin://<path>`. */
export const FEATURE_ROUTES = {
  ...ALERTS_ROUTES,
  ...CHAT_ROUTES,
  ...FRIDGE_ROUTES,
  ...HISTORY_ROUTES,
  ...HOUSEHOLD_ROUTES,
  ...INGREDIENT_FORM_ROUTES,
  ...MODERATION_ROUTES,
  ...RECIPES_ROUTES,
  ...SCAN_ROUTES,
  ...SETTINGS_ROUTES,
  ...SHARING_ROUTES,
};
