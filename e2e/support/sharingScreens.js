import { getVisibleText } from "./actions";
import { captureScreen } from "./captureScreen";
import { expect } from "./fixtures";

export const LONG_DISPLAY_NAME = "Maximiliana Wolfgang";
export const LONG_OFFER = {
  title: "Extra mature farmhouse Cheddar from the Saturday town market",
  quantityText: "350 g, unopened and kept in the fridge",
  foodId: "cheddar",
  category: "dairy",
};

export async function captureState(page, name, expectedText) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `sharing/${name}`);
}
