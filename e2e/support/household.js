export async function addMember(owner, member) {
  const response = await owner.api.post("/household/invite");
  const { invite } = await response.json();
  await member.api.post("/household/join", { data: { code: invite.code } });
}
