export const HOUSEHOLD_ROUTES = {};
