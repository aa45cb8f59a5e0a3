import { buildProfile } from "@tests/builders/profile";
import { buildRecipe } from "@tests/builders/recipe";
import cases from "@tests/cases/ingredient-diets.json";

import { getIngredientFacts, hasDietConflict } from "./dietFacts";

test.each(cases)(
  "$name with diet $diet and avoided allergen $avoided is allowed: $isAllowed",
  ({ diet = "any", avoided, isAllowed, ...ingredient }) => {
    const profile = buildProfile({ diet, avoidedAllergens: avoided ? [avoided] : [] });

    expect(hasDietConflict(getIngredientFacts(ingredient), profile)).toBe(!isAllowed);
  },
);

test.each([
  [{ diet: "vegetarian" }, { diet: "pescatarian" }, false],
  [{ diet: "vegetarian" }, { diet: "vegan" }, true],
  [{ allergens: ["eggs"] }, { avoidedAllergens: ["milk"] }, false],
  [{ allergens: ["eggs"] }, { avoidedAllergens: ["milk", "eggs"] }, true],
  [{ hasUnknownFood: true }, { avoidedAllergens: [] }, false],
  [{ hasUnknownFood: true }, { avoidedAllergens: ["milk"] }, true],
])("the conflict of recipe %j with profile %j is %s", (recipe, profile, expected) => {
  expect(hasDietConflict(buildRecipe(recipe), buildProfile(profile))).toBe(expected);
});
