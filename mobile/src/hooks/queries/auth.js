import { useMutation } from "@tanstack/react-query";

import { requestEmailCode, verifyEmailCode } from "@/api/auth";
import { saveSession } from "@/api/session";

export function useRequestCodeMutation() {
  return useMutation({ mutationFn: requestEmailCode });
}

export function useVerifyCodeMutation() {
  return useMutation({ mutationFn: verifyEmailCode, onSuccess: saveSession });
}
