import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current time. Ticks align with the clock, so a new minute shows as it starts. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => subscription.remove();
  }, []);

  return now;
}
