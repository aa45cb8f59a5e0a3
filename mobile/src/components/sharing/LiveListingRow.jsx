import { useNavigation } from "@react-navigation/native";

import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { findIngredientListing } from "@/domain/listings";
import { describeLiveListing } from "@/domain/listingText";
import { useHouseholdListings } from "@/hooks/queries/sharing";

/** Links to the open or reserved listing of `ingredient`, if there is one. */
export function LiveListingRow({ ingredient }) {
  const navigation = useNavigation();
  const listing = findIngredientListing(useHouseholdListings(), ingredient);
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
