import { useMutation, useQueryClient } from "@tanstack/react-query";

import { deleteAccount, fetchExportFile, revokeSession } from "@/api/account";
import { endSession } from "@/api/session";
import { useServices } from "@/contexts/ServicesContext";
import { useSyncActions } from "@/hooks/sync/useSyncActions";
import { useAccountStorage } from "@/hooks/useAccountStorage";

function useRemoveLocalData() {
  const { system } = useServices();
  const queryClient = useQueryClient();
  const accountStorage = useAccountStorage();

  return async function removeLocalData() {
    queryClient.removeQueries();
    await accountStorage.removeAllValues();
    await system.clearImageCache();
  };
}

/** With `keepLocalData`, queued edits stay on the phone and sync at the next sign-in. */
export function useSignOutMutation() {
  const removeLocalData = useRemoveLocalData();
  return useMutation({
    async mutationFn({ keepLocalData }) {
      // Signing out must also work offline. The session then expires on the server.
      await Promise.allSettled([revokeSession()]);
      await endSession();
      if (!keepLocalData) {
        await removeLocalData();
      }
    },
  });
}

export function useDeleteAccountMutation() {
  const removeLocalData = useRemoveLocalData();
  return useMutation({
    async mutationFn() {
      await deleteAccount();
      await endSession();
      await removeLocalData();
    },
  });
}

export function useExportMutation() {
  const { fileSharing } = useServices();
  const { syncNow } = useSyncActions();
  return useMutation({
    async mutationFn(format) {
      await syncNow();
      await fileSharing.shareFile(await fetchExportFile(format));
    },
  });
}
