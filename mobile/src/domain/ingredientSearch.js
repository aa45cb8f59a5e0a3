import { belongsToAny, getFood } from "./catalog";
import { findFood } from "./foodIndex";
import { foldText, stemWord } from "./foodNames";

// An unchanged row keeps its identity, so each is normalized once and not on every keystroke.
const searchTextCache = new WeakMap();

/**
 * Returns the ingredients whose name or brand contains every word of `query`, ignoring case,
 * accents and plurals. The catalog adds synonyms and kinds: "cheese" finds Cheddar.
 */
export function searchIngredients(ingredients, query) {
  const normalizedQuery = foldText(query);
  if (normalizedQuery === "") {
    // A query of only punctuation is compared as typed.
    return ingredients.filter(({ name }) => name.includes(query.trim()));
  }
  const terms = normalizedQuery.split(" ").map((word) => ({ word, stem: stemWord(word) }));
  const queriedFood = findFood(query);

  return ingredients.filter((ingredient) => {
    const searchText = getSearchText(ingredient);
    return (
      terms.every((term) => containsTerm(searchText, term)) ||
      (queriedFood !== null && isFoodOrKind(ingredient, queriedFood))
    );
  });
}

/** "strawberries" contains "berri" as typed, and "berry" by its stem. */
function containsTerm(text, { word, stem }) {
  if (text.includes(word)) {
    return true;
  }
  // Stemming is the slow part. It keeps a word's first two letters, which rule out most rows.
  return (
    text.includes(stem.slice(0, 2)) &&
    text.split(" ").some((textWord) => stemWord(textWord).includes(stem))
  );
}

function getSearchText(ingredient) {
  if (!searchTextCache.has(ingredient)) {
    const text = foldText(`${ingredient.name} ${ingredient.brand ?? ""}`);
    searchTextCache.set(ingredient, text);
  }
  return searchTextCache.get(ingredient);
}

function isFoodOrKind({ foodId }, queriedFood) {
  const food = getFood(foodId);
  return food !== null && belongsToAny(food, [queriedFood.id]);
}
