import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { buildRequestEntry } from "@/domain/listingEntries";
import { useSentRequestsQuery } from "@/hooks/queries/sharing";
import { useButlerLine } from "@/hooks/useButler";

import { ActivityList } from "./ActivityList";
import { ListingsFallback } from "./ListingsFallback";

export function SentRequests({ onBrowse }) {
  const query = useSentRequestsQuery();
  const emptyMessage = useButlerLine("sharing.sent.emptyMessage");
  if (!query.data) {
    return <ListingsFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <StateView
        icon="hand-wave-outline"
        title={translate("sharing.sent.emptyTitle")}
        message={emptyMessage}
      >
        <Button label={translate("sharing.browse")} icon="magnify" onPress={onBrowse} />
      </StateView>
    );
  }
  return (
    <ActivityList
      query={query}
      entries={query.data.map(buildRequestEntry)}
      liveTitle={translate("sharing.sent.live")}
    />
  );
}
