import { useNavigation } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { isNotFound } from "@/hooks/sharing/useAccessibleData";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";
import { useButlerLine } from "@/hooks/useButler";

import { SuspendedState } from "./SuspendedState";

/**
 * The screen for a listing's or a chat's `query` while `useAccessibleData` returns nothing.
 * `placeholder` is the screen to show while loading.
 */
export function UnavailableScreen({ query, placeholder, ...props }) {
  if (query.isLoading && placeholder) {
    return placeholder;
  }
  return (
    <Screen header={<StackHeader />}>
      <UnavailableState query={query} {...props} />
    </Screen>
  );
}

function UnavailableState({
  query,
  notFoundTitle = translate("sharing.notFound.title"),
  notFoundAction,
}) {
  const navigation = useNavigation();
  const offlineMessage = useButlerLine("sharing.offlineMessage");
  if (useIsSuspended()) {
    return <SuspendedState />;
  }
  if (!isNotFound(query)) {
    return <QueryFallback query={query} offlineMessage={offlineMessage} />;
  }
  return (
    <StateView
      pose="concerned"
      icon="basket-off-outline"
      title={notFoundTitle}
      message={translate("sharing.notFound.message")}
    >
      <Button
        label={translate("sharing.browse")}
        icon="magnify"
        onPress={() => navigation.popTo("Tabs", { screen: "Share", params: { segment: "nearby" } })}
      />
      {notFoundAction}
    </StateView>
  );
}
