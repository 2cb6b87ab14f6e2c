import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current time. Ticks align with the clock, so a new minute shows as it starts. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const delayMs = TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS);
      timer = setTimeout(() => {
        setNow(Date.now());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    // Timers stand still in the background.
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
