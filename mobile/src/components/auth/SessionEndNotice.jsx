import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useSessionStore } from "@/hooks/store/useSessionStore";

/** Says why the previous session ended, unless the user signed out. */
export function SessionEndNotice() {
  const endReason = useSessionStore((state) => state.endReason);
  const key = endReason === "account_deleted" ? "errors.account_deleted" : "signIn.sessionEnded";
  return endReason && <Notice message={translate(key)} />;
}
