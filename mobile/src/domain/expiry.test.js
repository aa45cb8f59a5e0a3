import cases from "@tests/cases/expiry-status.json";

import { getExpiryStatus } from "./expiry";

test.each(cases)(
  "$dateKind $dateValue on $today with leadDays $leadDays is $expected",
  ({ today, leadDays, expected, ...ingredient }) => {
    expect(getExpiryStatus(ingredient, today, leadDays)).toBe(expected);
  },
);
