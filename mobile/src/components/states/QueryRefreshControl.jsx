import { useMutation } from "@tanstack/react-query";
import { RefreshControl } from "react-native";

import { useSnackbar } from "@/contexts/SnackbarContext";
import { useColors } from "@/hooks/useColors";

/** Pull to refresh. It spins only for a pull, not for a background refetch of `query`. */
export function QueryRefreshControl({ query, ...props }) {
  const colors = useColors();
  const { showError } = useSnackbar();
  const refresh = useMutation({
    mutationFn: () => query.refetch({ throwOnError: true }),
    onError: showError,
  });

  return (
    <RefreshControl
      // On Android, ScrollView passes itself as `children`, with a `style`.
      {...props}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
