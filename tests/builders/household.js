import { buildProfile } from "./profile";

/** @returns {import("@/api/schema").HouseholdMember} */
export function buildMember(overrides) {
  return {
    id: "00000000-0000-4000-8000-000000000003",
    displayName: "Sam",
    joinedAt: "2027-02-02T12:00:00Z",
    ...overrides,
  };
}

/**
 * The household that `profile` owns and shares with `otherMembers`.
 *
 * @returns {import("@/api/schema").Household}
 */
export function buildHousehold({ profile = buildProfile(), otherMembers = [], ...overrides } = {}) {
  const { id, displayName, createdAt, householdId } = profile;
  return {
    id: householdId,
    ownerId: id,
    members: [buildMember({ id, displayName, joinedAt: createdAt }), ...otherMembers],
    maxMemberCount: 8,
    invite: null,
    ...overrides,
  };
}
