import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (isRunning) {
      const updateElapsed = () => setElapsedSeconds(differenceInSeconds(Date.now(), startTime));
      const intervalId = setInterval(updateElapsed, 500);
      return () => clearInterval(intervalId);
    }
  }, [isRunning, startTime]);

  function restartCountdown() {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
