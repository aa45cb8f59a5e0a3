import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { cancelScan, createScan, fetchScan, fetchScanQuota } from "@/api/scans";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { usePhotoUpload } from "@/hooks/usePhotoUpload";

// A live event usually announces the result sooner. Polling covers a closed socket.
const POLL_INTERVAL_MS = 1000;
const QUOTA_QUERY_KEY = ["scans", "quota"];

export function useScanQuotaQuery() {
  return useQuery({ queryKey: [...QUOTA_QUERY_KEY, useToday()], queryFn: fetchScanQuota });
}

/** Polls until the scan has ended. The server fails a scan 60 seconds after its creation. */
export function useScanQuery(scanId) {
  return useQuery({
    queryKey: ["scans", "detail", scanId],
    queryFn: ({ signal }) => fetchScan(scanId, { signal }),
    enabled: ({ state }) => Boolean(scanId) && (!state.data || state.data.state === "processing"),
    refetchInterval: ({ state }) => !state.error && POLL_INTERVAL_MS,
  });
}

/** Uploads `photo`, unless its `photoKey` is given, and creates the scan. */
export function useStartScanMutation(purpose) {
  const { localization } = useServices();
  const { uploadPhoto, progress } = usePhotoUpload();

  async function startScan({ scanId, photo, photoKey, abortController: { signal } }) {
    const newScan = {
      id: scanId,
      purpose,
      photoKey: photoKey ?? (await uploadPhoto(photo, { signal })),
      regionCode: localization.getRegionCode(),
    };
    return createScan(newScan, { signal });
  }

  const mutation = useQuotaMutation(startScan);
  return { ...mutation, uploadProgress: progress };
}

export function useCancelScanMutation() {
  return useQuotaMutation(cancelScan);
}

function useQuotaMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
    },
  });
}
