import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Counts against the clock, because timers stop while the user is in their mail app. */
export function useCountdown(seconds: number): {
  secondsLeft: number;
  restartCountdown: () => void;
} {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const secondsLeft = Math.max(0, seconds - Math.round((now - startedAt) / TICK_MS));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const restartedAt = Date.now();
    setNow(restartedAt);
    setStartedAt(restartedAt);
  }

  return { secondsLeft, restartCountdown };
}
