import { useMutation } from "@tanstack/react-query";

import { deleteAccount, prepareExportDownload, revokeSession } from "@/api/account";
import { endSession } from "@/api/session";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSyncEngine } from "@/contexts/SyncContext";
import { useAccountStorage } from "@/hooks/useAccountStorage";

/** Queued edits stay on the phone, with their rows, and sync at the next sign-in. */
export function useSignOutMutation() {
  const { replicaStore } = useSyncEngine();
  const accountStorage = useAccountStorage();
  return useMutation({
    async mutationFn() {
      // Signing out must also work offline. The session then expires on the server.
      await Promise.allSettled([revokeSession()]);
      await endSession();
      if (replicaStore.getState().queue.length === 0) {
        await accountStorage.removeAllValues();
      }
    },
  });
}

export function useDeleteAccountMutation() {
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession("account_deleted") });
}

export function useExportMutation() {
  const { fileSharing } = useServices();
  const { showError } = useFeedback();
  const { flushQueue } = useSyncEngine();
  return useMutation({
    async mutationFn(format) {
      await flushQueue();
      const download = await prepareExportDownload(format);
      await fileSharing.shareFile(await fileSharing.downloadFile(download), download);
    },
    onError: showError,
  });
}
