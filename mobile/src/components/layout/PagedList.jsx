import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { QueryRefreshControl } from "@/components/states/QueryRefreshControl";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";

import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";

// By default FlashList scrolls to keep the first visible row in place, which hides new top rows.
const NO_POSITION_TRACKING = { disabled: true };

/** Lists the rows of a `usePagedQuery`, loads more at the end and refreshes on pull. */
export function PagedList({ query, ...props }) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const loadButton = (
    <Button
      label={translate(query.isFetchNextPageError ? "common.tryAgain" : "pagedList.showMore")}
      variant="text"
      isLoading={query.isFetching}
      onPress={loadNextPage}
    />
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={(row) => row.id}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      onEndReached={loadNextPage}
      refreshControl={<QueryRefreshControl query={query} />}
      ListFooterComponent={query.hasNextPage ? loadButton : null}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
