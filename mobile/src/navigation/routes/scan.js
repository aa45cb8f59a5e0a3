export const SCAN_ROUTES = {};
