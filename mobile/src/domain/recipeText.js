import { formatList, translate } from "@/constants/i18n";

import { formatLineAmount, hasEnoughStock } from "./recipeAmounts";
import { capitalizeText } from "./text";

export function joinNames(names) {
  return names.join(translate("recipes.nameSeparator"));
}

/** "Spinach, mushrooms, eggs". */
export function describeOwnedLines({ ownedLines }) {
  return capitalizeText(joinLineNames(ownedLines));
}

/** "Missing: feta, chives", "Low on: rice" or "You have everything". */
export function describeAvailability({ ownedLines, missingLines }) {
  if (missingLines.length > 0) {
    return translate("recipes.missingNames", { names: joinLineNames(missingLines) });
  }
  const lowLines = ownedLines.filter((line) => !line.isOptional && !hasEnoughStock(line));
  return lowLines.length > 0
    ? translate("recipes.lowNames", { names: joinLineNames(lowLines) })
    : translate("recipes.hasEverything");
}

/** "feta (50 g), garlic (2 cloves)". */
export function describeLineAmounts(lines) {
  return joinNames(
    lines.map((line) =>
      translate("recipes.nameWithAmount", {
        name: line.name,
        amount: formatLineAmount(line),
      }),
    ),
  );
}

/** "eggs, milk and tree nuts". */
export function formatAllergens(allergens) {
  return formatList(allergens.map((allergen) => translate(`recipes.allergen.${allergen}`)));
}

export function describeDietConflict(recipe, { avoidedAllergens }) {
  const allergens = recipe.allergens.filter((allergen) => avoidedAllergens.includes(allergen));
  return allergens.length > 0
    ? translate("recipes.diet.allergenConflict", { names: formatAllergens(allergens) })
    : translate("recipes.diet.conflictDetail");
}

function joinLineNames(lines) {
  return joinNames(lines.map((line) => line.name));
}
