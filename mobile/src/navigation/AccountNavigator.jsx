import { useMemo } from "react";

import { useProfile } from "@/contexts/ProfileContext";
import { useServices } from "@/contexts/ServicesContext";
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

const LINK_CONFIG = {
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: TAB_PATHS }, ...FEATURE_PATHS },
};

export function AccountNavigator() {
  const { onboarded } = useProfile();
  const linking = useLinking();
  useProfileRefresh();
  useLiveEvents();

  if (!onboarded) {
    return <RootStack key="onboarding" routes={ONBOARDING_ROUTES} />;
  }
  return <RootStack key="main" routes={MAIN_ROUTES} linking={linking} />;
}

function useLinking() {
  const { links } = useServices();
  return useMemo(
    () => ({
      prefixes: [links.getLinkPrefix()],
      config: LINK_CONFIG,
      getInitialURL: links.takePendingLink,
      subscribe: links.subscribeToLinks,
    }),
    [links],
  );
}
