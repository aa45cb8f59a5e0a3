import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchProfile, updateProfile } from "@/api/profile";
import { saveProfile } from "@/api/session";
import { useServices } from "@/contexts/ServicesContext";

import { HOUSEHOLD_QUERY } from "./household";

export const PROFILE_QUERY_KEY = ["profile"];

/** Keeps the value of `useProfile` current, and the server's time zone equal to the phone's. */
export function useProfileRefresh() {
  const { localization } = useServices();

  async function refreshProfile({ signal }) {
    const profile = await fetchProfile({ signal });
    await saveProfile(profile);
    const timeZone = localization.getTimeZone();
    if (timeZone && timeZone !== profile.timeZone) {
      await saveProfile(await updateProfile({ timeZone }));
    }
    return profile;
  }

  useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: refreshProfile, notifyOnChangeProps: [] });
}

export function useUpdateProfileMutation({ onError } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    // Mutations in one scope run in order, so the last change is the one that stays.
    scope: { id: "profile" },
    onMutate: () => queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY }),
    async onSuccess(profile, changes) {
      await saveProfile(profile);
      if (changes.displayName) {
        queryClient.invalidateQueries({ queryKey: HOUSEHOLD_QUERY.queryKey });
      }
    },
    onError,
  });
}
