import { IngredientDetailScreen } from "@/screens/fridge/IngredientDetailScreen";

export const FRIDGE_ROUTES = {
  IngredientDetail: {
    component: IngredientDetailScreen,
    path: "ingredients/:ingredientId",
    getId: ({ params }) => params.ingredientId,
  },
};
