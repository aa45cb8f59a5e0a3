import { useSignedOutCleanup } from "@/hooks/account/useSignedOutCleanup";
import { CodeEntryScreen } from "@/screens/auth/CodeEntryScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { PrivacyScreen } from "@/screens/settings/AboutScreens";

import { RootStack } from "./RootStack";

const ROUTES = {
  SignIn: { component: SignInScreen },
  CodeEntry: { component: CodeEntryScreen },
  Privacy: { component: PrivacyScreen },
};

export function SignInNavigator() {
  useSignedOutCleanup();
  return <RootStack routes={ROUTES} />;
}
