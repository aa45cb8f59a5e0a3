import { IngredientFormScreen } from "@/screens/ingredientForm/IngredientFormScreen";

export const INGREDIENT_FORM_ROUTES = {
  IngredientForm: { component: IngredientFormScreen, path: "add", isModal: true },
};
