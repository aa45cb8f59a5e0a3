import { buildProfile } from "@tests/builders/profile";
import { buildRecipe } from "@tests/builders/recipe";

import { hasDietConflict } from "./recipeDiet";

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
