export const INGREDIENT_FORM_ROUTES = {};
