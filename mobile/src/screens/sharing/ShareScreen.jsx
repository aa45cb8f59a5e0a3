import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { FloatingButton } from "@/components/layout/FloatingButton";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { AreaPrompt } from "@/components/sharing/AreaPrompt";
import { NearbyListings } from "@/components/sharing/NearbyListings";
import { NearbyMap } from "@/components/sharing/NearbyMap";
import { NearbyToolbar } from "@/components/sharing/NearbyToolbar";
import { OwnListings } from "@/components/sharing/OwnListings";
import { SentRequests } from "@/components/sharing/SentRequests";
import { SEGMENTS, ShareSegments } from "@/components/sharing/ShareSegments";
import { SuspendedState } from "@/components/sharing/SuspendedState";
import { OfflineState } from "@/components/states/OfflineState";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import {
  SHARING_QUERY_KEY,
  useNearbyListingsQuery,
  useOwnListingsQuery,
} from "@/hooks/queries/sharing";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";
import { useButlerLine } from "@/hooks/useButler";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfileSetting } from "@/hooks/useProfileSetting";

export function ShareScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const offlineMessage = useButlerLine("sharing.offlineMessage");
  const { homeCell } = useProfile();
  const [radiusKm, setRadiusKm] = useProfileSetting("radiusKm");
  const [isMapShown, setIsMapShown] = useState(false);
  const nearbyQuery = useNearbyListingsQuery({ homeCell, radiusKm });
  const ownQuery = useOwnListingsQuery();
  useRefetchOnFocus();

  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? "nearby";
  const selectSegment = (newSegment) => navigation.setParams({ segment: newSegment });
  const openForm = () => navigation.navigate("ListingForm");
  const header = <TabHeader title={translate("tabs.Share")} />;

  if (isSuspended || !isOnline) {
    return (
      <Screen header={header}>
        {isSuspended ? <SuspendedState /> : <OfflineState message={offlineMessage} />}
      </Screen>
    );
  }

  const radiusProps = { radiusKm, onRadiusChange: setRadiusKm };
  const nearbyContent = (
    <>
      <NearbyToolbar
        {...radiusProps}
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      />
      {isMapShown ? (
        <NearbyMap query={nearbyQuery} radiusKm={radiusKm} />
      ) : (
        <NearbyListings query={nearbyQuery} {...radiusProps} onOffer={openForm} />
      )}
    </>
  );
  // An empty state has its own button, and the map needs the space.
  const listedRows = { nearby: !isMapShown && nearbyQuery.data, listings: ownQuery.data }[segment];
  const offerButton = listedRows?.length > 0 && (
    <FloatingButton label={translate("sharing.offerFood")} icon="plus" onPress={openForm} />
  );

  return (
    <Screen header={header} floatingActions={offerButton}>
      <ShareSegments value={segment} onChange={selectSegment} />
      {segment === "nearby" && (homeCell ? nearbyContent : <AreaPrompt />)}
      {segment === "listings" && <OwnListings query={ownQuery} onOffer={openForm} />}
      {segment === "requests" && <SentRequests onBrowse={() => selectSegment("nearby")} />}
    </Screen>
  );
}

/** No event announces a neighbour's new listing, so each focus refetches. */
function useRefetchOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: SHARING_QUERY_KEY }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
