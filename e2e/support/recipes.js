import { getButton, openTab } from "./actions";
import { addIngredients } from "./ingredients";

export const BASIC_STOCK = [
  { name: "Eggs", foodId: "egg", category: "eggs", quantity: "6" },
  { name: "Rice", foodId: "rice", category: "dry", unit: "kg", storage: "pantry" },
  { name: "Onion", foodId: "onion", category: "produce", quantity: "2" },
];

export async function openRecipesTab(openApp, account, ingredients) {
  await addIngredients(account, ingredients);
  const page = await openApp(account);
  await openTab(page, "Recipes");
  return page;
}

export function getRecipeCards(page) {
  return getButton(page, /\. \d+ min\. /);
}
