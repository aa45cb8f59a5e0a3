import { fireEvent, screen } from "@testing-library/react-native";
import { buildCase } from "@tests/builders/sharing";
import { advanceTime, listRequestBodies, pressButton, renderApp } from "@tests/renderApp";

function openModeration(listingCount = 1) {
  const caseList = { cases: [buildCase()], listingCount, userCount: 0 };
  return renderApp({
    route: ["Moderation"],
    profile: { role: "moderator" },
    configure: ({ api }) => api.onGet("/moderation/cases").reply(200, caseList),
  });
}

async function confirmAction(label) {
  await pressButton(label);
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await advanceTime(50);
}

test("Dismiss sends nothing before it is confirmed", async () => {
  const { api } = await openModeration();

  await pressButton("Dismiss");

  expect(listRequestBodies(api, "post", "/moderation/actions")).toEqual([]);
});

test("a confirmed action names the target of its case", async () => {
  const { api } = await openModeration();

  await confirmAction("Hide listing");

  expect(listRequestBodies(api, "post", "/moderation/actions")).toEqual([
    { action: "hide_listing", targetType: "listing", targetId: "listing" },
  ]);
});

test("a case that another moderator closed leaves the list", async () => {
  const { api } = await openModeration();
  api.onPost("/moderation/actions").reply(409, { code: "case_closed" });
  api.onGet("/moderation/cases").reply(200, { cases: [], listingCount: 0, userCount: 0 });

  await confirmAction("Dismiss");

  expect(screen.getByText("No open reports")).toBeOnTheScreen();
});

test("the list says when more cases are open than it shows", async () => {
  await openModeration(2);

  expect(screen.getByText("More reports appear as you resolve these.")).toBeOnTheScreen();
});
