import ads from "./ads.json";
import alerts from "./alerts.json";
import auth from "./auth.json";
import catalog from "./catalog.json";
import chat from "./chat.json";
import common from "./common.json";
import fridge from "./fridge.json";
import history from "./history.json";
import household from "./household.json";
import ingredientForm from "./ingredientForm.json";
import moderation from "./moderation.json";
import recipes from "./recipes.json";
import scan from "./scan.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import shopping from "./shopping.json";
import sync from "./sync.json";

/** One file per feature. They are merged deeply, so each can add to `errors`. */
export const ENGLISH_SECTIONS = [
  ads,
  alerts,
  auth,
  catalog,
  chat,
  common,
  fridge,
  history,
  household,
  ingredientForm,
  moderation,
  recipes,
  scan,
  settings,
  sharing,
  shopping,
  sync,
];
