const MONDAYS = [
  "2027-02-01",
  "2027-02-08",
  "2027-02-15",
  "2027-02-22",
  "2027-03-01",
  "2027-03-08",
];

/** `weeklyDiscardCounts` has one number for each of the last 6 weeks, oldest first. */
export function installHandlers(
  api,
  { historyItems = [], historySummary, weeklyDiscardCounts = [] },
) {
  api.onGet("/history").reply(({ params: { status } }) => {
    const results = historyItems.filter((item) => !status || item.status === status);
    return [200, { results, nextCursor: null }];
  });
  api.onGet("/history/summary").reply(200, {
    counts: { used: 0, shared: 0, discarded: 0 },
    savedPercent: null,
    weeks: MONDAYS.map((startDate, index) => ({
      startDate,
      discardedCount: weeklyDiscardCounts[index] ?? 0,
    })),
    mostDiscarded: [],
    ...historySummary,
  });
}
