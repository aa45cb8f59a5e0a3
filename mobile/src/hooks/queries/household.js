import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  createInvite,
  fetchHousehold,
  joinHousehold,
  leaveHousehold,
  removeMember,
  revokeInvite,
} from "@/api/household";
import { useProfile } from "@/contexts/ProfileContext";
import { PERSISTED_QUERY_OPTIONS } from "@/contexts/QueryProviders";
import { useSyncEngine } from "@/contexts/SyncContext";

export const HOUSEHOLD_QUERY = {
  queryKey: ["household"],
  queryFn: fetchHousehold,
  ...PERSISTED_QUERY_OPTIONS,
};

export function useHouseholdQuery() {
  return useQuery(HOUSEHOLD_QUERY);
}

/** Returns the display name of `userId` if that is another member of the household. */
export function useMemberName(userId) {
  const isOtherUser = useProfile().id !== userId && Boolean(userId);
  const { data: displayName } = useQuery({
    ...HOUSEHOLD_QUERY,
    enabled: isOtherUser,
    // Every row of a list mounts this hook, and the server's events invalidate the query.
    staleTime: Infinity,
    select: ({ members }) => members.find((member) => member.id === userId)?.displayName,
  });
  return isOtherUser ? displayName : undefined;
}

export function useCreateInviteMutation() {
  return useHouseholdMutation(createInvite);
}

export function useRevokeInviteMutation() {
  return useHouseholdMutation(revokeInvite);
}

export function useRemoveMemberMutation() {
  return useHouseholdMutation(removeMember);
}

export function useJoinHouseholdMutation() {
  return useTransferMutation(joinHousehold);
}

export function useLeaveHouseholdMutation() {
  return useTransferMutation(leaveHousehold);
}

/** Empties the queue first, because edits to food that stays behind would be rejected afterwards. */
function useTransferMutation(sendRequest) {
  const { flushQueue, syncNow } = useSyncEngine();
  return useHouseholdMutation(async (request) => {
    await flushQueue();
    const household = await sendRequest(request);
    await syncNow();
    return household;
  });
}

function useHouseholdMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(household) {
      // A refetch that started earlier would overwrite `household` with an older response.
      await queryClient.cancelQueries({ queryKey: HOUSEHOLD_QUERY.queryKey });
      queryClient.setQueryData(HOUSEHOLD_QUERY.queryKey, household);
    },
  });
}
