import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { toCalendarDate } from "./dates";

export const MAX_MESSAGE_LENGTH = 500;

const GROUP_INTERVAL_MINUTES = 5;

/**
 * Returns the messages of both lists once each, by `sequence`. Messages before a gap are left out,
 * so that paging back from the first one loads the missing ones.
 */
export function mergeMessages(knownMessages, fetchedMessages) {
  const messagesBySequence = new Map(
    [...knownMessages, ...fetchedMessages].map((message) => [message.sequence, message]),
  );
  const messages = [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
  const startIndex = messages.findLastIndex(
    ({ sequence }) => !messagesBySequence.has(sequence - 1),
  );
  return messages.slice(startIndex);
}

export function hasOlderMessages(messages) {
  return messages.length > 0 && messages[0].sequence > 1;
}

/**
 * Returns the rows of a chat, oldest first: `{ key, type: "day" | "introduction" | "message" }`.
 * `outgoingMessages` are this phone's queue; one that the server has returned appears only once.
 */
export function buildChatRows({ request, messages }, outgoingMessages) {
  const storedIds = new Set(messages.map((message) => message.id));
  const isComplete = !hasOlderMessages(messages);
  const entries = [
    ...(isComplete ? buildOpeningEntries(request) : []),
    ...messages,
    ...outgoingMessages.filter((message) => !storedIds.has(message.id)),
  ];
  return entries.flatMap((entry, index) => {
    const date = toCalendarDate(entry.createdAt);
    const isNewDay = index === 0 || date > toCalendarDate(entries[index - 1].createdAt);
    const row = {
      key: entry.id,
      type: entry.senderId ? "message" : "introduction",
      message: entry,
      isGroupEnd: !isSameGroup(entry, entries[index + 1]),
    };
    return isNewDay ? [{ key: `day:${entry.id}`, type: "day", date }, row] : [row];
  });
}

/** The chat opens with the butler's introduction and the message that came with the request. */
function buildOpeningEntries({ id, receiver, message, createdAt }) {
  const introduction = { id: "introduction", createdAt };
  const firstMessage = { id, senderId: receiver.id, body: message, createdAt };
  return message ? [introduction, firstMessage] : [introduction];
}

function isSameGroup(message, nextMessage) {
  return (
    nextMessage !== undefined &&
    nextMessage.senderId === message.senderId &&
    nextMessage.status === message.status &&
    differenceInMinutes(nextMessage.createdAt, message.createdAt) < GROUP_INTERVAL_MINUTES
  );
}
