import { OfflineNotice } from "@/components/states/OfflineState";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useIsOnline } from "@/hooks/useIsOnline";

import { RetryNotice } from "./RetryNotice";

/** Says why Suggest is unavailable or failed. `suggestions` is the result of `useSuggestions`. */
export function SuggestionNotice({ suggestions }) {
  const { latestQuery, error, requestSuggestion } = suggestions;
  const { remainingCount, dailyLimit } = latestQuery.data ?? {};

  if (!useIsOnline()) {
    return <OfflineNotice message={translate("recipes.offline")} />;
  }
  if (remainingCount === 0) {
    const message = translate("recipes.limitReached", { dailyLimit });
    return <Notice tone="warning" icon="timer-sand" message={message} />;
  }
  if (error) {
    return <RetryNotice error={error} onRetry={requestSuggestion} />;
  }
  if (latestQuery.isLoadingError) {
    return <RetryNotice error={latestQuery.error} onRetry={latestQuery.refetch} />;
  }
  return null;
}
