import { useIsRestoring } from "@tanstack/react-query";
import { useEffect } from "react";

import { useFeedback } from "@/contexts/FeedbackContext";
import { useProfile } from "@/contexts/ProfileContext";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { planReminders } from "@/domain/reminders";
import { useIngredients } from "@/hooks/sync/rows";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";
import { useAccountStorage } from "@/hooks/useAccountStorage";

import { useNotificationPermission } from "./useNotificationPermission";

const LOG_STORAGE_KEY = "reminderLog";

/** Schedules the daily digests on the phone, unless the server pushes them. */
export function useLocalReminders({ isPushEnabled }) {
  const { notifications } = useServices();
  const { showError } = useFeedback();
  const storage = useAccountStorage();
  const ingredients = useIngredients();
  const { butlerId, leadDays, alertHour, timeZone } = useProfile();
  const today = useToday();
  const { permission } = useNotificationPermission();
  const { hasSynced } = useSyncStatus();
  const isRestoring = useIsRestoring();
  const isReady = Boolean(permission) && !isRestoring && (hasSynced || ingredients.length > 0);
  const isEnabled = permission === "granted" && !isPushEnabled;

  // `today` and `timeZone` are dependencies because they change the times that a plan covers.
  useEffect(() => {
    let isCurrent = true;

    async function updateReminders() {
      const previousLog = await storage.readValue(LOG_STORAGE_KEY);
      if (!isCurrent) {
        return;
      }
      const settings = { butlerId, leadDays, alertHour };
      const plan = planReminders({ ingredients, settings, previousLog, now: new Date() });
      // The log also advances while the server pushes, so losing push repeats nothing.
      await Promise.all([
        notifications.replaceReminders(isEnabled ? plan.reminders : []),
        storage.writeValue(LOG_STORAGE_KEY, plan.log),
      ]);
    }

    if (isReady) {
      updateReminders().catch(() => showError({ code: "reminders_failed" }));
    }
    return () => {
      isCurrent = false;
    };
  }, [
    isReady,
    isEnabled,
    ingredients,
    butlerId,
    leadDays,
    alertHour,
    timeZone,
    today,
    notifications,
    storage,
    showError,
  ]);
}
