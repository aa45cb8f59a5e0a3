import { useState } from "react";

import { useIngredients } from "@/hooks/sync/rows";

/**
 * Holds the estimates proposed in place of printed dates. An offer is
 * `{ ingredient, fields, offeredFields }`, and lapses when `fields` are undone or the date changes.
 */
export function useEstimateOffers() {
  const ingredients = useIngredients();
  const [offers, setOffers] = useState([]);

  function isOfferCurrent({ ingredient, fields }) {
    const currentRow = ingredients.find(({ id }) => id === ingredient.id);
    const expectedFields = { dateValue: ingredient.dateValue, ...fields };
    return Object.entries(expectedFields).every(([name, value]) => currentRow?.[name] === value);
  }

  return { offers: offers.filter(isOfferCurrent), setOffers };
}
