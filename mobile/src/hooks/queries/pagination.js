/** Options of `useInfiniteQuery` for a route that returns `{ results, nextCursor }`. */
export const CURSOR_QUERY_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.results),
};
