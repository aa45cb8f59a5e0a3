import { useNavigation } from "@react-navigation/native";

import { OfflineNotice } from "@/components/states/OfflineState";
import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { findIngredientListing, isEditable, MAX_LIVE_LISTINGS } from "@/domain/listings";
import { useHouseholdListings, useOwnListingsQuery } from "@/hooks/queries/sharing";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Says why posting would fail, before the user fills in the form. */
export function PostingNotice({ source: { ingredient, listing } }) {
  const navigation = useNavigation();
  const ownListings = useOwnListingsQuery().data ?? [];
  const householdListings = useHouseholdListings();
  const otherListings = ownListings.filter(({ id, isLive }) => isLive && id !== listing?.id);
  const duplicate = ingredient && findIngredientListing(householdListings, ingredient);

  if (!useIsOnline()) {
    return <OfflineNotice message={translate("sharing.offlineNotice")} />;
  }
  if (listing && !isEditable(listing)) {
    return (
      <Notice
        tone="warning"
        title={translate(`sharing.status.${listing.state}`)}
        message={translate("sharing.form.notEditable")}
      />
    );
  }
  if (duplicate && duplicate.id !== listing?.id) {
    return (
      <Notice message={translate("errors.ingredient_already_listed")}>
        <TextButton
          label={translate("sharing.form.showListing")}
          onPress={() => navigation.replace("ListingDetail", { listingId: duplicate.id })}
        />
      </Notice>
    );
  }
  return (
    otherListings.length >= MAX_LIVE_LISTINGS && (
      <Notice tone="warning" message={translate("errors.listing_limit_reached")} />
    )
  );
}
