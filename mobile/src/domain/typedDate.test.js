import { TODAY } from "@tests/builders/time";

import { parseDateText, splitDateText } from "./typedDate";

// TODAY is Tuesday 9 March 2027.
function readDate(suffix) {
  return parseDateText(splitDateText(`milk ${suffix}`).dateText, TODAY);
}

test.each([
  ["tomorrow", "2027-03-10"],
  ["until Friday", "2027-03-12"],
  ["use by Tuesday", "2027-03-09"],
  ["expires in 2 weeks", "2027-03-23"],
  ["3 days left", "2027-03-12"],
  ["March 12", "2027-03-12"],
  ["(use by: Fri 12th of March)", "2027-03-12"],
  ["use by March 12, 2028", "2028-03-12"],
  ["use by 2 Mar", "2027-03-02"],
  ["exp. 1 Sept 27", "2027-09-01"],
  ["exp 25/3", "2027-03-25"],
  ["exp 3/25/27", "2027-03-25"],
  ["2027-04-01", "2027-04-01"],
  ["BBE 06/2028", "2028-06-30"],
])("'%s' is %s", (suffix, expectedDate) => {
  expect(readDate(suffix).dateValue).toBe(expectedDate);
});

test.each([
  ["use by tomorrow", "use_by"],
  ["best before tomorrow", "best_before"],
  ["expires tomorrow", undefined],
])("the date kind of '%s' is %s", (suffix, expectedKind) => {
  expect(readDate(suffix).dateKind).toBe(expectedKind);
});

test("the weekday of a purchase is in the past", () => {
  expect(readDate("bought on Friday")).toEqual({ purchasedOn: "2027-03-05" });
});

test("a date in January that is typed in December is in the next year", () => {
  expect(parseDateText("3 Jan", "2027-12-29").dateValue).toBe("2028-01-03");
});

test.each([
  ["use by 12/3", "date_ambiguous"],
  ["use by 1 Dec", "date_ambiguous"],
  ["use by 31 Feb", "date_unreadable"],
  ["use by next Friday", "date_unreadable"],
  ["use by", "date_unreadable"],
  ["bought tomorrow", "purchase_in_future"],
])("'%s' reports %s", (suffix, errorCode) => {
  expect(readDate(suffix)).toEqual({ errorCode });
});
