import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ErrorNotice } from "@/components/states/ErrorNotice";
import { QueryRefreshControl } from "@/components/states/QueryRefreshControl";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";

// FlashList would otherwise keep the old first row in place and hide new rows above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList that loads the next page of an infinite `query` at its end, and refreshes on pull. */
export function PagedList({ query, ...props }) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      refreshControl={<QueryRefreshControl query={query} />}
      ListFooterComponent={<PageFooter query={query} />}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

function PageFooter({ query }) {
  const colors = useColors();
  const isOnline = useIsOnline();
  if (query.isFetchingNextPage) {
    const label = translate("common.loading");
    return <ActivityIndicator aria-label={label} color={colors.primary} style={styles.footer} />;
  }
  if (query.isError && isOnline) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <View style={styles.footer}>
        <ErrorNotice error={query.error} />
        <Button label={translate("common.tryAgain")} variant="text" onPress={() => retry()} />
      </View>
    );
  }
  // Reaching the end during a refetch loads nothing, so the next page also has a button.
  return (
    query.hasNextPage && (
      <Button
        label={translate("common.showMore")}
        variant="text"
        disabled={!isOnline}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 20 },
  footer: { gap: 4, paddingVertical: 12 },
});
