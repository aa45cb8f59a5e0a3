import { formatList, translate } from "@/constants/i18n";

import { formatLineAmount } from "./recipeAmounts";

export function joinNames(names) {
  return names.join(translate("recipes.nameSeparator"));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Spinach, mushrooms, eggs". */
export function describeOwnedLines({ ownedLines }) {
  return capitalizeText(joinNames(ownedLines.map((line) => line.name)));
}

/** "Missing: feta, chives" or "You have everything". */
export function describeMissingLines({ missingLines }) {
  const names = joinNames(missingLines.map((line) => line.name));
  return translate("recipes.missingNames", { count: missingLines.length, names });
}

/** "feta (50 g), garlic (2 cloves)". */
export function describeLineAmounts(lines, scale) {
  return joinNames(
    lines.map((line) =>
      translate("recipes.nameWithAmount", {
        name: line.name,
        amount: formatLineAmount(line, scale),
      }),
    ),
  );
}

/** "eggs, milk and tree nuts". */
export function formatAllergens(allergens) {
  return formatList(allergens.map((allergen) => translate(`recipes.allergen.${allergen}`)));
}
