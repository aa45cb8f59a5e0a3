export const RECIPES_ROUTES = {};
