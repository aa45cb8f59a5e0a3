// Plans the local notifications that replace the server's daily digest when push is unavailable.
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { setHours } from "date-fns/setHours";

import { addCalendarDays, toCalendarDate } from "./dates";
import { buildDigestText } from "./digestText";
import { listDueFoods } from "./dueFoods";
import { getDaysLeft, isPastDate } from "./expiry";

// iOS keeps at most 64 pending notifications.
const PLANNED_DAY_COUNT = 30;
// These two match the server's job.
const WINDOW_HOURS = 3;
const RUN_INTERVAL_MINUTES = 15;

/**
 * @typedef {object} ReminderLog What the next plan needs in order to repeat nothing.
 * @property {string[]} announcedKeys
 * @property {string} lastDate The date of the newest reminder that has fired.
 * @property {{ localDate: string, timestamp: number, keys: string[] }[]} pending
 */

/**
 * @param {ReminderLog | null} options.previousLog The `log` of the previous plan.
 * @returns {{ reminders: object[], log: ReminderLog }}
 */
export function planReminders({ ingredients, settings, previousLog, now }) {
  const history = previousLog
    ? recordFiredReminders(previousLog, ingredients, now)
    : assumeEarlierDigests(ingredients, settings.leadDays, toCalendarDate(now));
  const slots = listSlots(now, settings.alertHour, history.lastDate);
  const digests = assignFoods(slots, ingredients, settings.leadDays, history.announcedKeys);
  const pending = digests.map(({ localDate, time, foods }) => ({
    localDate,
    timestamp: time.getTime(),
    keys: foods.map(buildAlertKey),
  }));
  return {
    reminders: digests.map((digest) => buildReminder(digest, settings.butlerId)),
    log: { ...history, pending },
  };
}

function recordFiredReminders({ announcedKeys, lastDate, pending }, ingredients, now) {
  const fired = pending.filter((reminder) => reminder.timestamp <= now.getTime());
  if (fired.length === 0) {
    return { announcedKeys, lastDate };
  }
  const activeIds = new Set(ingredients.map((ingredient) => ingredient.id));
  const keys = [...announcedKeys, ...fired.flatMap((reminder) => reminder.keys)];
  return {
    announcedKeys: keys.filter((key) => activeIds.has(getIngredientId(key))),
    lastDate: fired.at(-1).localDate,
  };
}

/** On a new phone, the inbox has already announced whatever was due yesterday. */
function assumeEarlierDigests(ingredients, leadDays, today) {
  const yesterday = addCalendarDays(today, -1);
  const olderIngredients = ingredients.filter((ingredient) => ingredient.purchasedOn < today);
  const announcedKeys = listDueFoods(olderIngredients, yesterday, leadDays).map(buildAlertKey);
  return { announcedKeys, lastDate: yesterday };
}

/** Returns one `{ localDate, time }` for each day after `lastDate` whose window has not closed. */
function listSlots(now, alertHour, lastDate) {
  // The added minute keeps the time in the future while scheduling, as iOS requires.
  const nextRunTime = roundToNearestMinutes(addMinutes(now, 1), {
    nearestTo: RUN_INTERVAL_MINUTES,
    roundingMethod: "ceil",
  });
  const slots = [];
  for (let dayIndex = 0; slots.length < PLANNED_DAY_COUNT; dayIndex++) {
    const localDate = addCalendarDays(toCalendarDate(now), dayIndex);
    const alertTime = setHours(parseISO(localDate), alertHour);
    const time = max([alertTime, nextRunTime]);
    const isInWindow =
      time < addHours(alertTime, WINDOW_HOURS) && toCalendarDate(time) === localDate;
    if (isInWindow && localDate > lastDate) {
      slots.push({ localDate, time });
    }
  }
  return slots;
}

function assignFoods(slots, ingredients, leadDays, announcedKeys) {
  const announced = new Set(announcedKeys);
  const changedIngredients = slots.map(() => new Set());
  for (const ingredient of ingredients) {
    // A status changes only on these days, so the other days need no evaluation.
    const daysLeft = getDaysLeft(ingredient, slots[0].localDate) ?? Infinity;
    for (const dayIndex of [0, daysLeft - leadDays, daysLeft, daysLeft + 1]) {
      changedIngredients[dayIndex]?.add(ingredient);
    }
  }
  return slots
    .map((slot, dayIndex) => {
      const dueFoods = listDueFoods([...changedIngredients[dayIndex]], slot.localDate, leadDays);
      return { ...slot, foods: dueFoods.filter((food) => !announced.has(buildAlertKey(food))) };
    })
    .filter((digest) => digest.foods.length > 0);
}

function buildReminder({ localDate, time, foods }, butlerId) {
  const { title, body } = buildDigestText(foods, { butlerId, today: localDate });
  const params = { localDate, ingredientIds: foods.map((food) => food.id) };
  return { time, title, body, data: { route: "Digest", params } };
}

function buildAlertKey({ id, expiryStatus, dateValue }) {
  return [id, isPastDate(expiryStatus) ? "expired" : expiryStatus, dateValue].join(":");
}

function getIngredientId(alertKey) {
  return alertKey.split(":")[0];
}
