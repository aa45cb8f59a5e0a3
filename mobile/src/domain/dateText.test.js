import { formatDay, formatDaysLeft, formatTimeAgo } from "./dateText";

test.each([
  ["2027-03-08", "Yesterday"],
  ["2027-03-09", "Today"],
  ["2027-03-10", "Tomorrow"],
  ["2027-05-16", "Sun 16 May"],
  ["2028-05-16", "16 May 2028"],
])("formatDay(%s) is %s", (calendarDate, expected) => {
  expect(formatDay(calendarDate, "2027-03-09")).toBe(expected);
});

test.each([
  [-2, "2 days over"],
  [0, "Due today"],
  [1, "1 day left"],
])("formatDaysLeft(%d) is %s", (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});

test.each([
  ["2027-03-09T11:59:30Z", "just now"],
  ["2027-03-09T11:48:00Z", "12 min ago"],
  ["2027-03-09T10:30:00Z", "1 hour ago"],
  ["2027-03-06T12:00:00Z", "3 days ago"],
])("formatTimeAgo(%s) is %s", (instant, expected) => {
  expect(formatTimeAgo(instant, new Date("2027-03-09T12:00:00Z"))).toBe(expected);
});
