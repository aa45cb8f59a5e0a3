import * as fc from "fast-check";

import { addCalendarDays, countDaysBetween, toCalendarDate } from "./dates";

test("countDaysBetween inverts addCalendarDays", () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      const endDate = addCalendarDays("2027-03-09", dayCount);

      expect(countDaysBetween("2027-03-09", endDate)).toBe(dayCount);
    }),
  );
});

test.each([0, 23])("toCalendarDate keeps the local day at hour %d", (hour) => {
  expect(toCalendarDate(new Date(2027, 2, 10, hour))).toBe("2027-03-10");
});
