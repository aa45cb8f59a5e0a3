import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { AreaPrompt } from "@/components/sharing/AreaPrompt";
import { ListingForm } from "@/components/sharing/form/ListingForm";
import { UnavailableScreen } from "@/components/sharing/UnavailableScreen";
import { StateView } from "@/components/states/StateView";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getListingRestriction } from "@/domain/listingEligibility";
import { useListingQuery } from "@/hooks/queries/sharing";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";
import { useIngredient } from "@/hooks/sync/rows";

/** Posts a listing, optionally of `ingredientId`, or edits or relists `listingId`. */
export function ListingFormScreen({ route }) {
  const params = route.params ?? {};
  const today = useToday();
  const { homeCell } = useProfile();
  const query = useListingQuery(params.listingId);
  const listing = query.data;
  const ingredientId = listing?.ingredientId ?? params.ingredientId;
  const ingredient = useIngredient(ingredientId);
  const areaCell = params.areaCell ?? listing?.areaCell ?? homeCell;

  if (useIsSuspended() || (params.listingId && !listing)) {
    return <UnavailableScreen query={query} />;
  }
  const restriction =
    ingredientId && (ingredient ? getListingRestriction(ingredient, today) : "not_in_stock");
  if (restriction || !areaCell) {
    return (
      <Screen header={<StackHeader isModal title={translate("sharing.form.title.create")} />}>
        {restriction ? <RestrictionState restriction={restriction} /> : <AreaPrompt />}
      </Screen>
    );
  }
  return (
    <ListingForm
      key={ingredientId}
      source={{ ingredient, listing }}
      areaCell={areaCell}
      draft={params.draft}
    />
  );
}

function RestrictionState({ restriction }) {
  return (
    <StateView
      pose="concerned"
      icon="hand-back-left-off-outline"
      title={translate("sharing.form.restricted")}
      message={translate(`sharing.restrictions.${restriction}`)}
    />
  );
}
