import * as Linking from "expo-linking";

/** Returns the app's scheme in a build, and the address of the dev server in Expo Go. */
export function getLinkPrefix() {
  return Linking.createURL("/");
}

/** Returns the newest unhandled link once, also one that arrived during sign-in, or else null. */
export function takePendingLink() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** Calls `listener(url)` for each link that opens the running app. Returns `unsubscribe`. */
export function subscribeToLinks(listener) {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    Linking.clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}
