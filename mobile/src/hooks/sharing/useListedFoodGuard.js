import { useCallback, useState } from "react";

import { translate } from "@/constants/i18n";
import { describeLiveListing } from "@/domain/listingText";
import { useHouseholdListings } from "@/hooks/queries/sharing";

/**
 * Removing a listed ingredient cancels its listing, which Undo cannot restore.
 * `confirmRemoval(ingredients)` therefore resolves to whether to proceed. While it waits for the
 * user, `dialogProps` holds the props of the ConfirmDialog to render.
 */
export function useListedFoodGuard() {
  const liveListings = useHouseholdListings();
  const [dialogProps, setDialogProps] = useState(null);

  const confirmRemoval = useCallback(
    async (ingredients) => {
      const ingredientIds = new Set(ingredients.map(({ id }) => id));
      const listings = liveListings.filter((listing) => ingredientIds.has(listing.ingredientId));
      if (listings.length === 0) {
        return true;
      }
      const isConfirmed = await new Promise((resolve) =>
        setDialogProps(buildDialogProps(listings, resolve)),
      );
      setDialogProps(null);
      return isConfirmed;
    },
    [liveListings],
  );

  return { confirmRemoval, dialogProps };
}

function buildDialogProps(listings, onAnswer) {
  const values = {
    count: listings.length,
    title: listings[0].title,
    status: describeLiveListing(listings[0]),
  };
  return {
    icon: "hand-heart-outline",
    title: translate("sharing.removal.title", values),
    message: translate("sharing.removal.message", values),
    confirmLabel: translate("sharing.removal.confirm", values),
    cancelLabel: translate("sharing.actions.dismiss"),
    onConfirm: () => onAnswer(true),
    onCancel: () => onAnswer(false),
  };
}
