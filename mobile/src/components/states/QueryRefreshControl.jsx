import { useMutation } from "@tanstack/react-query";

import { RefreshControl } from "@/components/themed/RefreshControl";
import { useFeedback } from "@/contexts/FeedbackContext";

/** Pull to refresh. It spins only for a pull, not for a background refetch of `query`. */
export function QueryRefreshControl({ query, ...props }) {
  const { showError } = useFeedback();
  const refresh = useMutation({
    mutationFn: () => query.refetch({ throwOnError: true }),
    onError: showError,
  });

  return (
    <RefreshControl {...props} refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
  );
}
