import { fireEvent, screen } from "@testing-library/react-native";
import { ALEX, buildListing, buildMessage, buildRequest } from "@tests/builders/sharing";
import { advanceTime, listRequestBodies, renderApp } from "@tests/renderApp";

const MESSAGES_PATH = "/requests/request/messages";
const PAGE_SIZE = 3;

let server;

beforeEach(() => {
  server = { messages: [], isOpen: true, handlePost: storeMessage };
});

function storeMessage({ id, body }) {
  if (!server.messages.some((message) => message.id === id)) {
    server.messages.push(buildMessage(server.messages.length + 1, { id, body, senderId: ALEX.id }));
  }
  return [201];
}

function getChatPage({ params: { after = 0, before = Infinity } }) {
  const request = buildRequest({
    state: "accepted",
    isLive: server.isOpen,
    listing: buildListing({ state: "reserved" }),
  });
  const messages = server.messages.filter(({ sequence }) => sequence > after && sequence < before);
  return [200, { request, isOpen: server.isOpen, messages: messages.slice(-PAGE_SIZE) }];
}

function openChat() {
  return renderApp({
    route: ["Chat", { requestId: "request" }],
    configure({ api }) {
      api.onGet(MESSAGES_PATH).reply(getChatPage);
      api.onPost(MESSAGES_PATH).reply(({ data }) => server.handlePost(JSON.parse(data)));
    },
  });
}

async function pressButton(label) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await advanceTime(50);
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText("Message Priya"), text);
  await pressButton("Send");
}

test("a message shows as sending until the server confirms it", async () => {
  server.handlePost = (message) =>
    new Promise((resolve) => setTimeout(() => resolve(storeMessage(message)), 500));
  await openChat();

  await sendText("Six?");
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  await advanceTime(500);

  expect(screen.getByText("12:00 · Sent")).toBeOnTheScreen();
});

test("retrying delivers failed messages in the order they were typed", async () => {
  server.handlePost = (message) => (message.body === "First" ? [429] : storeMessage(message));
  await openChat();
  await sendText("First");
  await sendText("Second");

  server.handlePost = storeMessage;
  await pressButton("Retry");

  expect(server.messages.map((message) => message.body)).toEqual(["First", "Second"]);
});

test("a message whose response was lost shows once, as sent", async () => {
  server.handlePost = (message) => {
    storeMessage(message);
    return [408];
  };
  await openChat();

  await sendText("Six?");

  expect(screen.getAllByText("Six?")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("a failed message and the draft survive a restart", async () => {
  server.handlePost = () => [429];
  await openChat();
  await sendText("Six?");
  fireEvent.changeText(screen.getByLabelText("Message Priya"), "Or seven");
  await advanceTime(50);

  screen.unmount();
  await openChat();

  expect(screen.getByText("Six?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message Priya")).toHaveDisplayValue("Or seven");
});

test("a reply arrives within 3 seconds without an event", async () => {
  await openChat();

  server.messages.push(buildMessage(1));
  await advanceTime(3000);

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
});

test("earlier messages load on request", async () => {
  server.messages = [1, 2, 3, 4].map((sequence) => buildMessage(sequence));
  await openChat();

  await pressButton("Show earlier messages");

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
});

test("an overlong message stays in the input with the reason", async () => {
  await openChat();

  await sendText("x".repeat(501));

  expect(screen.getByText(/Keep it to 500 characters/)).toBeOnTheScreen();
});

test("a closed chat has no input", async () => {
  server.isOpen = false;

  await openChat();

  expect(screen.getByText(/This chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message Priya")).toBeNull();
});

test("the chat of an ended request is not polled", async () => {
  server.isOpen = false;
  const { api } = await openChat();
  api.resetHistory();

  await advanceTime(3000);

  expect(listRequestBodies(api, "get", MESSAGES_PATH)).toEqual([]);
});

test("the other party of a chat that is not found can still be reported", async () => {
  const { api } = await renderApp({ route: ["Chat", { requestId: "request" }] });

  await pressButton("Report this person");
  await pressButton("It’s inappropriate");
  await pressButton("Send report");

  expect(listRequestBodies(api, "post", "/reports")).toMatchObject([
    { targetType: "user", requestId: "request", reason: "inappropriate" },
  ]);
});
