import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import * as syncApi from "@/api/sync";
import { useAccountStorage } from "@/hooks/useAccountStorage";
import { createSyncEngine } from "@/sync/engine";

import { useProfile } from "./ProfileContext";

const SYNC_TOPIC = "sync";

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
    queryKey: [SYNC_TOPIC],
    queryFn: () => {
      // Not awaited: react-query ignores those triggers while a fetch is in flight.
      engine.syncNow();
      return null;
    },
    enabled: isLoaded,
    notifyOnChangeProps: [],
  });
  useQueryResetOnHouseholdChange(engine);

  return isLoaded ? <SyncContext value={engine}>{children}</SyncContext> : null;
}

export function useSyncEngine() {
  return useContext(SyncContext);
}

export function useReplica(selector) {
  return useStore(useSyncEngine().replicaStore, selector);
}

/** Cached responses, such as the history, describe the previous household. */
function useQueryResetOnHouseholdChange(engine) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      engine.replicaStore.subscribe(({ checkpoint }, previousState) => {
        const previousId = previousState.checkpoint.householdId;
        if (previousId && previousId !== checkpoint.householdId) {
          queryClient.resetQueries({ predicate: (query) => query.queryKey[0] !== SYNC_TOPIC });
        }
      }),
    [engine, queryClient],
  );
}
