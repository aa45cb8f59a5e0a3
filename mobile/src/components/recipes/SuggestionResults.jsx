import { StyleSheet } from "react-native";

import { OfflineNotice } from "@/components/states/OfflineState";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";
import { useIsOnline } from "@/hooks/useIsOnline";

import { CarouselPlaceholder, SuggestionCarousel } from "./SuggestionCarousel";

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

export function SuggestionResults({ suggestions, usableIngredients }) {
  const { suggestion, recipes } = suggestions.latestQuery.data ?? {};

  if (suggestions.isSuggesting || suggestions.latestQuery.isLoading) {
    return <CarouselPlaceholder />;
  }
  if (!suggestion) {
    return (
      <RowCard>
        <ListRow
          icon="silverware-fork-knife"
          title={translate("recipes.intro.title")}
          subtitle={translate("recipes.intro.message")}
        />
      </RowCard>
    );
  }
  return (
    <>
      {suggestion.shortfallReason && (
        <Notice
          title={translate("recipes.shortfall.title", { count: recipes.length })}
          message={translate(`recipes.shortfall.${suggestion.shortfallReason}`)}
        />
      )}
      {recipes.length > 0 && (
        <SuggestionCarousel
          key={suggestion.id}
          recipes={recipes}
          usableIngredients={usableIngredients}
        />
      )}
    </>
  );
}

export function RetryNotice({ error, onRetry }) {
  return (
    <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(error)}>
      <TextButton
        label={translate("common.tryAgain")}
        icon="refresh"
        color="error"
        onPress={() => onRetry()}
        style={styles.retryButton}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: "flex-start" },
});
