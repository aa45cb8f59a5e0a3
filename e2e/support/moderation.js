/** Resolves to an account with the moderator role. The argument is a subset of the fixtures. */
export async function createModerator({ createAccount, runCommand }) {
  const account = await createAccount({ displayName: "Morgan" });
  await runCommand("grant_moderator", account.profile.email);
  return account;
}

export function reportListing(account, listing, overrides) {
  const data = { targetType: "listing", targetId: listing.id, reason: "spoiled", ...overrides };
  return account.api.post("/reports", { data });
}
