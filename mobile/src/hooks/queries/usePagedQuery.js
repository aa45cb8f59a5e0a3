import { useInfiniteQuery } from "@tanstack/react-query";

/** A query of a cursor-paginated route. Its `data` is the rows of all loaded pages. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}
