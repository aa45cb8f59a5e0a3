/**
 * Returns the time for a new edit, in milliseconds on the server's clock. It is later than every
 * edit that the phone has made or received, even if the phone's clock was set back.
 */
export function getNextTimestamp({ clock, queue }, deviceTime) {
  const lastQueuedTime = queue.length > 0 ? Date.parse(queue.at(-1).updatedAt) : 0;
  const correctedTime = deviceTime + clock.offset;
  return Math.max(correctedTime, clock.serverTime + 1, lastQueuedTime + 1);
}

/**
 * The server read its clock at some moment between `sentAt` and `receivedAt`. The previous offset
 * stays if it agrees with that, because a response can wait for hours in a suspended app.
 */
export function getClockOffset(previousOffset, serverTime, { sentAt, receivedAt }) {
  const minOffset = serverTime - receivedAt;
  const maxOffset = serverTime - sentAt;
  return previousOffset >= minOffset && previousOffset <= maxOffset ? previousOffset : minOffset;
}

/**
 * Moves the changes that are dated after `now` back to it, in order. The server would clamp
 * them to their arrival, and they would then overwrite edits that were made before that.
 */
export function clampQueue(queue, now) {
  let timestamp = now;
  return queue.map((change) => {
    if (Date.parse(change.updatedAt) <= now) {
      return change;
    }
    timestamp += 1;
    return { ...change, updatedAt: new Date(timestamp).toISOString() };
  });
}
