import { useNotificationCleanup } from "@/hooks/notifications/useNotificationCleanup";
import { CodeEntryScreen } from "@/screens/auth/CodeEntryScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";

import { RootStack } from "./RootStack";

const ROUTES = {
  SignIn: { component: SignInScreen },
  CodeEntry: { component: CodeEntryScreen },
};

export function SignInNavigator() {
  useNotificationCleanup();
  return <RootStack routes={ROUTES} />;
}
