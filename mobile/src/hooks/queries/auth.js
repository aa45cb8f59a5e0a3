import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as generateUuid } from "uuid";

import { fetchProviders, requestEmailCode, signInWithProvider, verifyEmailCode } from "@/api/auth";
import { saveSession } from "@/api/session";
import { useServices } from "@/contexts/ServicesContext";

export function useProvidersQuery() {
  return useQuery({ queryKey: ["providers"], queryFn: fetchProviders });
}

export function useRequestCodeMutation() {
  const queryClient = useQueryClient();
  const mutationKey = ["requestCode"];
  const { mutate, isPending } = useMutation({ mutationKey, mutationFn: requestEmailCode });

  /** A second code would invalidate the first, and a double tap can precede the next render. */
  function mutateUnlessPending(email, callbacks) {
    if (!queryClient.isMutating({ mutationKey })) {
      mutate(email, callbacks);
    }
  }

  return { mutate: mutateUnlessPending, isPending };
}

/** With `identity`, the code completes that social sign-in. */
export function useVerifyCodeMutation({ email, identity }) {
  // With the same ID, the server accepts a code again after its response was lost.
  const [requestId] = useState(() => generateUuid());
  return useMutation({
    mutationFn: (code) =>
      identity
        ? signInWithProvider({ ...identity, code })
        : verifyEmailCode({ email, code, requestId }),
    onSuccess: saveSession,
  });
}

/** Calls `onCodeRequired({ email, identity })` if the address must first be confirmed by a code. */
export function useSocialSignInMutation({ onCodeRequired }) {
  const { socialSignIn } = useServices();
  return useMutation({
    async mutationFn(provider) {
      const nonce = generateUuid();
      const tokens = await socialSignIn.requestIdentityToken(provider, nonce);
      if (!tokens) {
        return;
      }
      const identity = { provider, nonce, requestId: generateUuid(), ...tokens };
      const result = await signInWithProvider(identity);
      if (result.accessToken) {
        await saveSession(result);
      } else {
        await requestEmailCode(result.email);
        onCodeRequired({ email: result.email, identity });
      }
    },
  });
}
