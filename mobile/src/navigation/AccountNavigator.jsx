import { useProfile } from "@/contexts/ProfileContext";
import { useProfileRefresh } from "@/hooks/queries/profile";
import { useLiveEvents } from "@/hooks/useLiveEvents";
import { AllowNotificationsScreen } from "@/screens/onboarding/AllowNotificationsScreen";
import { ChooseButlerScreen } from "@/screens/onboarding/ChooseButlerScreen";

import { MainTabs, TAB_PATHS } from "./MainTabs";
import { RootStack } from "./RootStack";
import { FEATURE_ROUTES } from "./routes";

const ONBOARDING_ROUTES = {
  ChooseButler: { component: ChooseButlerScreen },
  AllowNotifications: { component: AllowNotificationsScreen },
};
const MAIN_ROUTES = { Tabs: { component: MainTabs }, ...FEATURE_ROUTES };

const FEATURE_PATHS = Object.fromEntries(
  Object.entries(FEATURE_ROUTES)
    .filter(([, route]) => route.path)
    .map(([name, route]) => [name, route.path]),
);

const LINKING = {
  prefixes: ["crispin://"],
  config: { initialRouteName: "Tabs", screens: { Tabs: { screens: TAB_PATHS }, ...FEATURE_PATHS } },
};

export function AccountNavigator() {
  const { onboarded } = useProfile();
  useProfileRefresh();
  useLiveEvents();

  if (!onboarded) {
    return <RootStack key="onboarding" routes={ONBOARDING_ROUTES} />;
  }
  return <RootStack key="main" routes={MAIN_ROUTES} linking={LINKING} />;
}
