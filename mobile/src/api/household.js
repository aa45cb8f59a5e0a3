import { apiClient } from "./client";

/** @typedef {Promise<import("./schema").Household>} HouseholdPromise */

/** @returns {HouseholdPromise} */
export async function fetchHousehold({ signal }) {
  const response = await apiClient.get("/household", { signal });
  return response.data;
}

/** @returns {HouseholdPromise} */
export async function createInvite() {
  const response = await apiClient.post("/household/invite");
  return response.data;
}

/** @returns {HouseholdPromise} */
export async function revokeInvite() {
  const response = await apiClient.delete("/household/invite");
  return response.data;
}

/**
 * @param {import("./schema").JoinHouseholdRequest} request
 * @returns {HouseholdPromise}
 */
export async function joinHousehold(request) {
  const response = await apiClient.post("/household/join", request);
  return response.data;
}

/**
 * @param {import("./schema").DepartureRequest} request
 * @returns {HouseholdPromise}
 */
export async function leaveHousehold(request) {
  const response = await apiClient.post("/household/leave", request);
  return response.data;
}

/** @returns {HouseholdPromise} */
export async function removeMember({ memberId, takeOwnFood }) {
  const response = await apiClient.delete(`/household/members/${memberId}`, {
    params: { takeOwnFood },
  });
  return response.data;
}
