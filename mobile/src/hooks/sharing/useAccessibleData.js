import { useIsSuspended } from "./useIsSuspended";

/** Returns the query's data, unless the user has lost access to it since it was cached. */
export function useAccessibleData(query) {
  return useIsSuspended() || isNotFound(query) ? undefined : query.data;
}

export function isNotFound(query) {
  return query.error?.status === 404;
}
