export const ALERTS_ROUTES = {};
