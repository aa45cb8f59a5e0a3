import { getFood, isKindOf } from "./catalog";
import { findFood, normalizeName, normalizeText } from "./foodMatching";

// An unchanged row keeps its identity, so each is normalized once and not on every keystroke.
const searchTextCache = new WeakMap();

/**
 * Returns the ingredients whose name or brand contains every word of `query`, ignoring case,
 * accents and plurals. The catalog adds synonyms and kinds: "cheese" finds Cheddar.
 */
export function searchIngredients(ingredients, query) {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === "") {
    // A query of only symbols, such as an emoji, is compared as typed.
    return ingredients.filter(({ name }) => name.includes(query.trim()));
  }
  const wordForms = normalizedQuery.split(" ").map((word) => [word, normalizeName(word)]);
  const queriedFood = findFood(query);

  return ingredients.filter((ingredient) => {
    const searchText = getSearchText(ingredient);
    return (
      wordForms.every((forms) => forms.some((form) => searchText.includes(form))) ||
      (queriedFood !== null && isFoodOrKind(ingredient, queriedFood))
    );
  });
}

/** Holds each word as written and in the singular, so that "berri" and "berry" both match. */
function getSearchText(ingredient) {
  if (!searchTextCache.has(ingredient)) {
    const { name, brand } = ingredient;
    searchTextCache.set(
      ingredient,
      `${normalizeText(`${name} ${brand ?? ""}`)} ${normalizeName(name)}`,
    );
  }
  return searchTextCache.get(ingredient);
}

function isFoodOrKind({ foodId }, queriedFood) {
  const food = getFood(foodId);
  return food !== null && (food === queriedFood || isKindOf(food, queriedFood));
}
