export async function createInviteCode(account) {
  const response = await account.api.post("/household/invite");
  return (await response.json()).invite.code;
}

export async function addMember(owner, member) {
  await member.api.post("/household/join", { data: { code: await createInviteCode(owner) } });
}
