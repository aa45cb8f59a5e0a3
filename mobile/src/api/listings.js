import { apiClient } from "./client";

/** @returns {Promise<import("./schema").Profile>} */
export async function setArea(areaCell) {
  const response = await apiClient.put("/me/area", { areaCell });
  return response.data;
}

/** @returns {Promise<import("./schema").PaginatedListingList>} */
export async function fetchNearbyListings(radiusKm, { pageParam: cursor, signal }) {
  const params = { radiusKm, cursor };
  const response = await apiClient.get("/listings/nearby", { params, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").PaginatedListingDetailList>} */
export async function fetchOwnListings({ pageParam: cursor, signal }) {
  const response = await apiClient.get("/me/listings", { params: { cursor }, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").ListingDetail[]>} */
export async function fetchHouseholdListings({ signal }) {
  const response = await apiClient.get("/household/listings", { signal });
  return response.data;
}

/** @returns {Promise<import("./schema").ListingDetail>} */
export async function fetchListing(listingId, { signal }) {
  const response = await apiClient.get(`/listings/${listingId}`, { signal });
  return response.data;
}

/**
 * @param {import("./schema").OfferRequest & { ingredientId?: string }} offer
 * @returns {Promise<import("./schema").ListingDetail>}
 */
export async function createListing(listingId, offer) {
  const response = await apiClient.post("/listings", { id: listingId, ...offer });
  return response.data;
}

/** @returns {Promise<import("./schema").ListingDetail>} */
export async function updateListing(listingId, offer) {
  const response = await apiClient.put(`/listings/${listingId}`, offer);
  return response.data;
}

/** @returns {Promise<import("./schema").ListingDetail>} */
export async function relistListing(listingId, offer) {
  const response = await apiClient.post(`/listings/${listingId}/relist`, offer);
  return response.data;
}

export async function cancelListing(listingId) {
  await apiClient.post(`/listings/${listingId}/cancel`);
}

export async function markListingGiven(listingId) {
  await apiClient.post(`/listings/${listingId}/given`);
}

export async function markListingRead(listingId) {
  await apiClient.post(`/listings/${listingId}/read`);
}
