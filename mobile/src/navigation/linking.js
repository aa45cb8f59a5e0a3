import { TAB_PATHS } from "./MainTabs";
import { FEATURE_ROUTES } from "./routes";

const FEATURE_PATHS = Object.fromEntries(
  Object.entries(FEATURE_ROUTES)
    .filter(([, route]) => route.path)
    .map(([name, route]) => [name, route.path]),
);

const LINK_CONFIG = {
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: TAB_PATHS }, ...FEATURE_PATHS },
};

/** Returns React Navigation's `linking` options for the `links` service. */
export function buildLinkingOptions(links) {
  return {
    prefixes: [links.getLinkPrefix()],
    config: LINK_CONFIG,
    getInitialURL: () => sanitizeLink(links.takePendingLink()),
    subscribe: (listener) => links.subscribeToLinks((url) => listener(sanitizeLink(url))),
  };
}

/**
 * Any app can send a link. A query string would set route params that screens trust, and a
 * percent-encoded ID would change the path of an API request.
 */
function sanitizeLink(url) {
  return url?.split(/[?%]/)[0];
}
