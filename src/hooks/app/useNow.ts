import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 10_000;

/**
 * Returns the current time. Ticks align with the clock, so a new minute shows as it starts. Every
 * visited tab stays mounted, so a hidden screen skips its ticks until it is focused again.
 */
export function useNow(): number {
  const navigation = use(NavigationContext);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateNow(): void {
      if (navigation?.isFocused() ?? true) setNow(Date.now());
    }
    function scheduleTick(): void {
      const delayMs = TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS);
      timer = setTimeout(() => {
        updateNow();
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    // Timers stand still in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    const removeFocusListener = navigation?.addListener('focus', () => setNow(Date.now()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
      removeFocusListener?.();
    };
  }, [navigation]);

  return now;
}
