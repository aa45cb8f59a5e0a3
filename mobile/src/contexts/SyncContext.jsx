import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import * as syncApi from "@/api/sync";
import { useAccountStorage } from "@/hooks/useAccountStorage";
import { createSyncEngine } from "@/sync/engine";

import { useProfile } from "./ProfileContext";
import { useServices } from "./ServicesContext";

const SyncContext = createContext(null);

/** Renders `children` once the stored rows are loaded. It never waits for the network. */
export function SyncProvider({ children }) {
  const userId = useProfile().id;
  const accountStorage = useAccountStorage();
  const { showBoundary } = useErrorBoundary();
  const [engine] = useState(() => createSyncEngine({ userId, accountStorage, api: syncApi }));
  const isLoaded = useStore(engine.replicaStore, (state) => state.isLoaded);

  useEffect(() => {
    engine.start().catch(showBoundary);
    return engine.stop;
  }, [engine, showBoundary]);

  // react-query refetches at start, on reconnect, on foreground and on the server's event.
  useQuery({
    queryKey: ["sync"],
    queryFn: () => {
      // Not awaited: react-query ignores those triggers while a fetch is in flight.
      engine.syncNow();
      return null;
    },
    enabled: isLoaded,
    notifyOnChangeProps: [],
  });
  useCacheResetOnHouseholdChange(engine);

  return isLoaded ? <SyncContext value={engine}>{children}</SyncContext> : null;
}

export function useSyncEngine() {
  return useContext(SyncContext);
}

export function useReplica(selector) {
  return useStore(useSyncEngine().replicaStore, selector);
}

/** Cached photos and responses, such as the history, belong to the previous household. */
function useCacheResetOnHouseholdChange(engine) {
  const queryClient = useQueryClient();
  const { system } = useServices();
  useEffect(
    () =>
      engine.replicaStore.subscribe(({ checkpoint }, previousState) => {
        const previousId = previousState.checkpoint.householdId;
        if (previousId && previousId !== checkpoint.householdId) {
          queryClient.resetQueries({ type: "inactive" });
          queryClient.invalidateQueries();
          system.clearImageCache();
        }
      }),
    [engine, queryClient, system],
  );
}
