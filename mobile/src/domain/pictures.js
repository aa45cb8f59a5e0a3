import { getCatalogRule, getFood } from "./catalog";

/** Returns the picture name for anything that has a `category` and optionally a `foodId`. */
export function getPictureName({ foodId, category }) {
  return (getFood(foodId) ?? getCatalogRule({ category })).picture;
}
