import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the seconds until `endTime` (epoch milliseconds), rounded up, and zero from then on. */
export function useCountdown(endTime: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(endTime));

  useEffect(() => {
    const update = (): void => setRemainingSeconds(getRemainingSeconds(endTime));
    update();
    const timer = setInterval(update, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTime]);

  return remainingSeconds;
}

function getRemainingSeconds(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
}
