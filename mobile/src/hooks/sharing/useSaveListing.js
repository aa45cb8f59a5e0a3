import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as generateUuid } from "uuid";

import { createListing, relistListing, updateListing } from "@/api/listings";
import { useSyncEngine } from "@/contexts/SyncContext";
import { buildOffer, getFormMode } from "@/domain/listingForm";
import { getListingQueryKey, SHARING_QUERY_KEY } from "@/hooks/queries/sharing";
import { useIsPending } from "@/hooks/sync/rows";
import { usePhotoUpload } from "@/hooks/usePhotoUpload";

const SAVE_FUNCTIONS = { create: createListing, edit: updateListing, relist: relistListing };

/** A mutation of `{ values, areaCell }` that uploads the photo and then saves the listing. */
export function useSaveListing({ source, onPhotoUploaded }) {
  const queryClient = useQueryClient();
  const { uploadPhoto } = usePhotoUpload();
  const { flushQueue } = useSyncEngine();
  const ingredientId = source.ingredient?.id;
  const isIngredientPending = useIsPending(ingredientId);
  // One ID for every attempt, so that retrying after a lost response posts nothing twice.
  const [listingId] = useState(() => source.listing?.id ?? generateUuid());

  async function getPhotoKey(photo) {
    if (!photo || photo.key) {
      return photo?.key ?? null;
    }
    const key = await uploadPhoto(photo);
    onPhotoUploaded({ ...photo, key });
    return key;
  }

  async function saveListing({ values, areaCell }) {
    const photoKey = await getPhotoKey(values.photo);
    // The server copies the food from its own row of the ingredient.
    if (isIngredientPending) {
      await flushQueue();
    }
    const offer = { ...buildOffer(values, source), ingredientId, photoKey, areaCell };
    return SAVE_FUNCTIONS[getFormMode(source)](listingId, offer);
  }

  return useMutation({
    mutationFn: saveListing,
    onSuccess(listing) {
      queryClient.setQueryData(getListingQueryKey(listing.id), listing);
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: SHARING_QUERY_KEY });
    },
  });
}
