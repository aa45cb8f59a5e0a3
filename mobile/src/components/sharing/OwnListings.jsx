import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { buildOwnEntry } from "@/domain/listingEntries";
import { MAX_LIVE_LISTINGS } from "@/domain/listings";
import { useButlerLine } from "@/hooks/useButler";

import { ActivityList } from "./ActivityList";
import { ListingsFallback } from "./ListingsFallback";

export function OwnListings({ query, onOffer }) {
  const emptyMessage = useButlerLine("sharing.own.emptyMessage");
  if (!query.data) {
    return <ListingsFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <StateView
        icon="hand-heart-outline"
        title={translate("sharing.own.emptyTitle")}
        message={emptyMessage}
      >
        <Button label={translate("sharing.offerFood")} icon="plus" onPress={onOffer} />
      </StateView>
    );
  }
  const liveCount = query.data.filter((listing) => listing.isLive).length;
  return (
    <ActivityList
      query={query}
      entries={query.data.map(buildOwnEntry)}
      liveTitle={translate("sharing.own.live", { liveCount, limit: MAX_LIVE_LISTINGS })}
    />
  );
}
