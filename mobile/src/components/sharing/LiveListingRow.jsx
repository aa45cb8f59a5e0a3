import { useNavigation } from "@react-navigation/native";

import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { findLiveListing } from "@/domain/listings";
import { describeLiveListing } from "@/domain/listingText";
import { useOwnListingsQuery } from "@/hooks/queries/sharing";

/** Links to the user's open or reserved listing of `ingredient`, if there is one. */
export function LiveListingRow({ ingredient }) {
  const navigation = useNavigation();
  const listing = findLiveListing(useOwnListingsQuery().data ?? [], ingredient);
  if (!listing) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        icon="hand-heart-outline"
        title={describeLiveListing(listing)}
        subtitle={translate("sharing.liveListing.hint", { quantity: listing.quantityText })}
        onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
      />
    </RowCard>
  );
}
