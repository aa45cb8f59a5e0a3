import { focusManager } from "@tanstack/react-query";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { createContext, useContext, useSyncExternalStore } from "react";

import { toCalendarDate } from "@/domain/dates";

const TodayContext = createContext(null);

/** Timers are suspended in the background, so returning to the foreground also notifies. */
function subscribeToDateChange(listener) {
  let timeoutId;

  function notifyAndSchedule() {
    listener();
    clearTimeout(timeoutId);
    const delayMs = differenceInMilliseconds(startOfTomorrow(), new Date());
    timeoutId = setTimeout(notifyAndSchedule, delayMs);
  }

  notifyAndSchedule();
  const unsubscribe = focusManager.subscribe(notifyAndSchedule);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

export function TodayProvider({ children }) {
  const today = useSyncExternalStore(subscribeToDateChange, () => toCalendarDate(new Date()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local calendar date as "YYYY-MM-DD". */
export function useToday() {
  return useContext(TodayContext);
}
