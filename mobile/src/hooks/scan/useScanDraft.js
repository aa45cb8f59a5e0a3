import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useFeedback } from "@/contexts/FeedbackContext";
import { useAccountStorage } from "@/hooks/useAccountStorage";

const STORAGE_KEY = "scanDraft";
const QUERY_KEY = [STORAGE_KEY];

/**
 * The account's one unsaved scan review. `draft` is undefined until it is read from the phone,
 * and null if there is none. Every update is stored at once.
 */
export function useScanDraft() {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { data: draft } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.readValue(STORAGE_KEY),
    networkMode: "always",
    staleTime: "static",
    gcTime: Infinity,
  });

  /** `update` is the next draft, or a function from the current draft to the next. */
  function setDraft(update) {
    const nextDraft = queryClient.setQueryData(QUERY_KEY, update);
    return storage
      .writeValue(STORAGE_KEY, nextDraft)
      .catch(() => showError({ code: "draft_not_stored" }));
  }

  return { draft, setDraft };
}
