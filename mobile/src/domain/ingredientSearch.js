import { getFood, isKindOf } from "./catalog";
import { findFood } from "./foodMatching";
import { normalizeText, stemWord } from "./foodNames";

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
  const wordForms = normalizedQuery.split(" ").map((word) => [word, stemWord(word)]);
  const queriedFood = findFood(query);

  return ingredients.filter((ingredient) => {
    const searchText = getSearchText(ingredient);
    return (
      wordForms.every((forms) => forms.some((form) => searchText.includes(form))) ||
      (queriedFood !== null && isFoodOrKind(ingredient, queriedFood))
    );
  });
}

/** Holds each word as written and as its stem, so that "berri" and "berry" both match. */
function getSearchText(ingredient) {
  if (!searchTextCache.has(ingredient)) {
    const text = normalizeText(`${ingredient.name} ${ingredient.brand ?? ""}`);
    searchTextCache.set(ingredient, `${text} ${text.split(" ").map(stemWord).join(" ")}`);
  }
  return searchTextCache.get(ingredient);
}

function isFoodOrKind({ foodId }, queriedFood) {
  const food = getFood(foodId);
  return food !== null && (food === queriedFood || isKindOf(food, queriedFood));
}
