import { useEffect, useEffectEvent } from "react";
import { v4 as generateUuid } from "uuid";

import { useCancelScanMutation, useScanQuery, useStartScanMutation } from "@/hooks/queries/scans";

/**
 * Takes one photo through upload and recognition. Unmounting cancels a running scan.
 *
 * @param {object} options
 * @param {"foods" | "date"} options.purpose
 * @param {(scan: import("@/api/schema").Scan) => void} options.onReady
 */
export function usePhotoScan({ purpose, onReady }) {
  const start = useStartScanMutation(purpose);
  const cancellation = useCancelScanMutation();
  const query = useScanQuery(start.data?.id);
  const attempt = start.variables;
  const scan = query.data;
  const pollError = query.isFetching ? null : query.error;
  const error = start.error ?? pollError ?? (scan?.error ? { code: scan.error } : null);
  const isReady = scan?.state === "ready";
  const isRunning = Boolean(attempt) && !error && !isReady;

  function startAttempt(fields) {
    start.mutate({ scanId: generateUuid(), ...fields, abortController: new AbortController() });
  }

  /** Repeats only the step that failed, so that a lost response does not use a second scan. */
  function retryScan() {
    if (start.error) {
      startAttempt({ photo: attempt.photo, scanId: attempt.scanId });
    } else if (pollError && pollError.code !== "not_found") {
      query.refetch();
    } else {
      startAttempt({ photo: attempt.photo, photoKey: scan?.error && scan.photoKey });
    }
  }

  function cancelScan() {
    if (isRunning) {
      attempt.abortController.abort();
      cancellation.mutate(attempt.scanId);
    }
    start.reset();
  }

  const reportResult = useEffectEvent(() => onReady(scan));
  useEffect(() => {
    if (isReady) {
      reportResult();
    }
  }, [isReady]);

  const handleUnmount = useEffectEvent(cancelScan);
  useEffect(() => () => handleUnmount(), []);

  return {
    /** Stays set after a result or a failure, until `cancelScan`. */
    photo: attempt?.photo,
    uploadProgress: start.uploadProgress,
    isRunning,
    error,
    startScan: (photo) => startAttempt({ photo }),
    retryScan,
    cancelScan,
  };
}
