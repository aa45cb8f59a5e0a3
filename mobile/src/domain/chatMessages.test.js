import { buildMessage, buildRequest } from "@tests/builders/sharing";

import { buildChatRows, mergeMessages } from "./chatMessages";

const buildMessages = (sequences) => sequences.map((sequence) => buildMessage(sequence));

function listBodies(messages, outgoingMessages = []) {
  const chat = { request: buildRequest({ message: "Please" }), messages };
  const rows = buildChatRows(chat, outgoingMessages).filter((row) => row.type === "message");
  return rows.map((row) => row.message.body);
}

test.each([
  { rule: "empty pages merge to nothing", known: [], fetched: [], expected: [] },
  {
    rule: "overlapping pages repeat no message",
    known: [1, 2],
    fetched: [2, 3],
    expected: [1, 2, 3],
  },
  { rule: "an older page goes first", known: [3], fetched: [1, 2], expected: [1, 2, 3] },
  { rule: "messages before a gap are unloaded", known: [1, 2], fetched: [7, 8], expected: [7, 8] },
])("$rule", ({ known, fetched, expected }) => {
  expect(mergeMessages(buildMessages(known), buildMessages(fetched))).toEqual(
    buildMessages(expected),
  );
});

test("the request's message opens the chat", () => {
  expect(listBodies(buildMessages([1]))).toEqual(["Please", "Message 1"]);
});

test("the request's message waits until the history is loaded", () => {
  expect(listBodies(buildMessages([51]))).toEqual(["Message 51"]);
});

test("a queued message that the server has returned shows once", () => {
  expect(listBodies(buildMessages([51]), buildMessages([51, 52]))).toEqual([
    "Message 51",
    "Message 52",
  ]);
});
