export const FRIDGE_ROUTES = {};
