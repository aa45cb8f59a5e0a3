import { useMemo } from "react";

import { useProfile } from "@/contexts/ProfileContext";
import { useServices } from "@/contexts/ServicesContext";
import { useProfileRefresh } from "@/hooks/queries/profile";
import { useLiveEvents } from "@/hooks/useLiveEvents";
import { AllowNotificationsScreen } from "@/screens/onboarding/AllowNotificationsScreen";
import { ChooseButlerScreen } from "@/screens/onboarding/ChooseButlerScreen";

import { buildLinkingOptions } from "./linking";
import { MainTabs } from "./MainTabs";
import { RootStack } from "./RootStack";
import { FEATURE_ROUTES } from "./routes";

const ONBOARDING_ROUTES = {
  ChooseButler: { component: ChooseButlerScreen },
  AllowNotifications: { component: AllowNotificationsScreen },
};
const MAIN_ROUTES = { Tabs: { component: MainTabs }, ...FEATURE_ROUTES };

export function AccountNavigator() {
  const { onboarded } = useProfile();
  const { links } = useServices();
  const linking = useMemo(() => buildLinkingOptions(links), [links]);
  useProfileRefresh();
  useLiveEvents();

  if (!onboarded) {
    return <RootStack key="onboarding" routes={ONBOARDING_ROUTES} />;
  }
  return <RootStack key="main" routes={MAIN_ROUTES} linking={linking} />;
}
