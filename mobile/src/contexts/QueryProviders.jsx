import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";

import { getSessionUserId } from "@/api/session";
import { createAccountStorage } from "@/storage/accountStorage";

import { useProfile } from "./ProfileContext";

// Increment when a persisted response changes shape. The cache holds only what can be refetched.
const CACHE_VERSION = "1";

/** Options for a query whose data stays readable offline, also after a restart. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The API client already retries server errors.
      queries: { retry: false },
      // Without a connection, a mutation fails at once instead of waiting.
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

function createPersister(userId) {
  return createAsyncStoragePersister({
    key: createAccountStorage(userId).buildKey("queries"),
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can follow the sign-out that removed the account's data.
      setItem: (key, value) => getSessionUserId() === userId && AsyncStorage.setItem(key, value),
    },
  });
}

export function AnonymousQueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Mount with the user ID as `key`, so that each account gets its own cache. */
export function AccountQueryProvider({ children }) {
  const userId = useProfile().id;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createPersister(userId),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  }));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
