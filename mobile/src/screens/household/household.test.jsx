import { screen } from "@testing-library/react-native";
import { buildHousehold, buildMember } from "@tests/builders/household";
import { listRequestBodies, renderApp } from "@tests/renderApp";

const SAM = buildMember();
const INVITE = { code: "K7QM-42XD", expiresAt: "2027-03-12T12:00:00Z" };

function renderHousehold(options) {
  return renderApp({ route: ["Household"], ...options });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole("button", { name }));
}

async function submitCode(user, code) {
  await pressButton(user, "Join another household");
  await user.paste(screen.getByLabelText("Invite code"), code);
  await pressButton(user, "Join");
}

test("a new invite code can be shared", async () => {
  const { api, services, user } = await renderHousehold();
  api.onPost("/household/invite").reply(200, buildHousehold({ invite: INVITE }));

  await pressButton(user, "Get an invite code");
  await pressButton(user, "Share this code");

  expect(services.system.shareText).toHaveBeenCalledWith(expect.stringContaining(INVITE.code));
});

test.each([
  ["invite_code_expired", /has expired/],
  ["household_full", /household is full/],
])("the error %s has its own message and keeps the typed code", async (code, expectedMessage) => {
  const { api, user } = await renderHousehold();
  api.onPost("/household/join").reply(400, { code });

  await submitCode(user, "k7qm 42xd");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("k7qm 42xd")).toBeOnTheScreen();
});

test("an incomplete code does not use up an attempt", async () => {
  const { api, user } = await renderHousehold();

  await submitCode(user, "K7QM");

  expect(await screen.findByText("A code has 8 letters and numbers.")).toBeOnTheScreen();
  expect(listRequestBodies(api, "post", "/household/join")).toEqual([]);
});

test("the household's own code is recognised", async () => {
  const { api, user } = await renderHousehold();
  api.onPost("/household/join").reply(200, buildHousehold());

  await submitCode(user, INVITE.code);

  expect(await screen.findByText("That’s your own household’s code.")).toBeOnTheScreen();
});

test("a member who is not the owner cannot remove anyone", async () => {
  await renderHousehold({ household: { otherMembers: [SAM], ownerId: SAM.id } });

  expect(await screen.findByText("One fridge, two cooks")).toBeOnTheScreen();
  expect(screen.queryByText("Remove")).toBeNull();
});

test.each(["Get an invite code", "Join another household"])(
  "%s first asks for an unconfirmed display name",
  async (buttonName) => {
    const { user } = await renderHousehold({ profile: { displayNameConfirmed: false } });

    await pressButton(user, buttonName);

    expect(screen.getByText("What shall I call you?")).toBeOnTheScreen();
  },
);
