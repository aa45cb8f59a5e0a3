const DIET_STRICTNESS = { any: 0, pescatarian: 1, vegetarian: 2, vegan: 3 };

/** True for a recipe that was suggested before the user tightened their diet or allergens. */
export function hasDietConflict(recipe, { diet, avoidedAllergens }) {
  return (
    DIET_STRICTNESS[recipe.diet] < DIET_STRICTNESS[diet] ||
    avoidedAllergens.some(
      (allergen) => recipe.hasUnknownFood || recipe.allergens.includes(allergen),
    )
  );
}
