import { buildIngredient } from "@tests/builders/ingredient";
import { addMinutes } from "date-fns/addMinutes";
import * as fc from "fast-check";

import { planReminders } from "./reminders";

const BEFORE_ALERT_HOUR = new Date(2027, 2, 9, 8);

function createPlan(ingredients, { now = BEFORE_ALERT_HOUR, previousLog = null, ...changes } = {}) {
  const settings = { butlerId: "butler1", leadDays: 2, alertHour: 9, ...changes };
  return planReminders({ ingredients, settings, previousLog, now });
}

function listDays({ reminders }) {
  return reminders.map(({ time }) => time.getDate());
}

test("a food is announced when it becomes soon, on its date, and the day after", () => {
  expect(listDays(createPlan([buildIngredient({ daysLeft: 5 })]))).toEqual([12, 14, 15]);
});

test("a lead time of 0 leaves only the date and the day after", () => {
  expect(listDays(createPlan([buildIngredient({ daysLeft: 5 })], { leadDays: 0 }))).toEqual([
    14, 15,
  ]);
});

test("a food without a date is never announced", () => {
  expect(createPlan([buildIngredient({ dateKind: "none", dateValue: null })]).reminders).toEqual(
    [],
  );
});

test("one reminder at the alert hour groups the day's foods", () => {
  const [soon, today] = [2, 0].map((daysLeft) => buildIngredient({ daysLeft }));

  expect(createPlan([soon, today]).reminders[0]).toMatchObject({
    time: new Date(2027, 2, 9, 9),
    title: "Your butler: 2 items expiring soon",
    data: { route: "Digest", params: { ingredientIds: [today.id, soon.id] } },
  });
});

test("the plan covers 30 days", () => {
  const ingredients = Array.from({ length: 90 }, (_, daysLeft) => buildIngredient({ daysLeft }));

  expect(createPlan(ingredients).reminders).toHaveLength(30);
});

test.each([
  [
    "at the next quarter of an hour inside",
    new Date(2027, 2, 9, 9, 20),
    new Date(2027, 2, 9, 9, 30),
  ],
  ["on the next day after", new Date(2027, 2, 9, 12), new Date(2027, 2, 10, 9)],
])("new food is announced %s the alert window", (_, now, expectedTime) => {
  const { reminders } = createPlan([buildIngredient({ daysLeft: 1 })], { now });

  expect(reminders[0].time).toEqual(expectedTime);
});

test("a later alert hour gives no second reminder on the same day", () => {
  const milk = buildIngredient({ daysLeft: 1 });
  const previousLog = createPlan([milk]).log;
  const now = new Date(2027, 2, 9, 10);

  const plan = createPlan([milk, buildIngredient({ daysLeft: 1 })], {
    previousLog,
    now,
    alertHour: 18,
  });

  expect(listDays(plan)).toEqual([10, 11]);
});

test("a changed date is announced again", () => {
  const milk = buildIngredient({ daysLeft: 2 });
  const previousLog = createPlan([milk]).log;
  const now = new Date(2027, 2, 9, 10);

  const plan = createPlan([{ ...milk, dateValue: "2027-03-12" }], { previousLog, now });

  expect(listDays(plan)).toEqual([10, 12, 13]);
});

test("a new phone announces the chicken once, and not the tea that is long past its date", () => {
  const purchasedOn = "2026-01-01";
  const tea = buildIngredient({ dateKind: "best_before", daysLeft: -200, purchasedOn });
  const chicken = buildIngredient({ daysLeft: -1, purchasedOn });

  const { reminders } = createPlan([tea, chicken]);

  expect(reminders.map(({ data }) => data.params.ingredientIds)).toEqual([[chicken.id]]);
});

test("planning again at any time neither repeats nor drops a reminder", () => {
  const daysLeftValues = fc.array(fc.integer({ min: -3, max: 20 }));
  const leadDayCounts = fc.integer({ min: 0, max: 7 });
  const minuteCounts = fc.integer({ min: 0, max: 20 * 24 * 60 });

  fc.assert(
    fc.property(daysLeftValues, leadDayCounts, minuteCounts, (values, leadDays, minuteCount) => {
      const ingredients = values.map((daysLeft) => buildIngredient({ daysLeft }));
      const now = addMinutes(BEFORE_ALERT_HOUR, minuteCount);
      const firstPlan = createPlan(ingredients, { leadDays });
      const fired = firstPlan.reminders.filter(({ time }) => time <= now);

      const { reminders } = createPlan(ingredients, { leadDays, now, previousLog: firstPlan.log });

      const getData = (reminder) => reminder.data;
      expect([...fired, ...reminders].map(getData)).toEqual(firstPlan.reminders.map(getData));
    }),
  );
});
