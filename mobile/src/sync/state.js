import { clampQueue, getClockOffset } from "./clock";
import { addPastEntries, isPastIngredient } from "./pastEntries";
import { EMPTY_ROWS, mergeResponseRows } from "./rows";

const MAX_REJECTION_COUNT = 100;

/** The part of the engine's state that is stored on the phone. */
export const INITIAL_STORED_STATE = {
  // The active rows as the server last sent them.
  serverRows: EMPTY_ROWS,
  // What was entered for food that is gone, newest first.
  pastEntries: [],
  // Milliseconds: the server's clock at the last response, and its lead over the phone's.
  clock: { serverTime: 0, offset: 0 },
  checkpoint: {
    since: null,
    householdId: null,
    hasPastEntries: false,
    hasRemovalNotice: false,
  },
  // The changes that the server has not acknowledged, oldest first.
  queue: [],
  rejections: [],
};

/** Returns the stored state after `response`, whose results are for the head of the queue. */
export function reduceResponse(state, response, roundTrip) {
  const { checkpoint, queue } = state;
  const serverTime = Date.parse(response.serverTime);
  const offset = getClockOffset(state.clock.offset, serverTime, roundTrip);
  const hasChangedHousehold =
    checkpoint.householdId !== null && checkpoint.householdId !== response.householdId;
  const pastIngredients = response.ingredients.filter(isPastIngredient);
  return {
    serverRows: mergeResponseRows(state.serverRows, response),
    pastEntries: addPastEntries(hasChangedHousehold ? [] : state.pastEntries, pastIngredients),
    clock: { serverTime, offset },
    checkpoint: {
      since: response.since,
      householdId: response.householdId,
      hasPastEntries: checkpoint.hasPastEntries && !response.isReset,
      hasRemovalNotice: hasChangedHousehold ? response.wasRemoved : checkpoint.hasRemovalNotice,
    },
    queue: clampQueue(queue.slice(response.results.length), roundTrip.receivedAt + offset),
    rejections: addRejections(state.rejections, queue, response.results),
  };
}

/** Keeps the first rejection of each row, because a rejected create also fails its later edits. */
function addRejections(rejections, queue, results) {
  return results.reduce((allRejections, { error }, index) => {
    const { id, rowName } = queue[index];
    if (!error || allRejections.some((rejection) => rejection.id === id)) {
      return allRejections;
    }
    // "required" means that an edit found no row, not that the user left a field out.
    const fieldNames = Object.keys(error.fields).filter(
      (name) => error.fields[name] !== "required",
    );
    const rejection = { id, rowName, code: error.code, fieldNames };
    return [...allRejections, rejection].slice(-MAX_REJECTION_COUNT);
  }, rejections);
}
