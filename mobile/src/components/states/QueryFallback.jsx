import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ListPlaceholder } from "./LoadingPlaceholder";
import { OfflineState } from "./OfflineState";
import { StateView } from "./StateView";

/** The offline, error or loading state of a `query` that has no data yet. */
export function QueryFallback({
  query,
  offlineMessage,
  hasButler,
  alternativeAction,
  placeholder = <ListPlaceholder />,
}) {
  if (!useIsOnline()) {
    return (
      <OfflineState message={offlineMessage} hasButler={hasButler}>
        {alternativeAction}
      </OfflineState>
    );
  }
  if (!query.error) {
    return placeholder;
  }
  return (
    <StateView
      pose="concerned"
      icon="alert-circle-outline"
      title={translate("states.error")}
      message={getErrorMessage(query.error)}
      hasButler={hasButler}
    >
      <Button label={translate("common.tryAgain")} icon="refresh" onPress={() => query.refetch()} />
      {alternativeAction}
    </StateView>
  );
}
