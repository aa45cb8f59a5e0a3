import { useLocalReminders } from "./useLocalReminders";
import { useNotificationRouting } from "./useNotificationRouting";
import { usePushRegistration } from "./usePushRegistration";

/** Call once per signed-in account, from a screen of the root stack. */
export function useNotificationEffects() {
  const { isPushEnabled } = usePushRegistration();
  useLocalReminders({ isPushEnabled });
  useNotificationRouting();
}
