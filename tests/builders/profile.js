/** @returns {import("@/api/schema").Profile} */
export function buildProfile(overrides) {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    email: "alex@example.com",
    displayName: "Alex",
    displayNameConfirmed: true,
    butlerId: "butler1",
    leadDays: 2,
    alertHour: 9,
    timeZone: "Europe/London",
    radiusKm: 3,
    homeCell: null,
    diet: "any",
    avoidedAllergens: [],
    onboarded: true,
    householdId: "00000000-0000-4000-8000-000000000002",
    role: "user",
    status: "active",
    createdAt: "2027-01-01T00:00:00Z",
    ...overrides,
  };
}

/** @returns {import("@/api/schema").Credentials} */
export function buildCredentials(overrides) {
  return { accessToken: "access", refreshToken: "refresh", profile: buildProfile(), ...overrides };
}
