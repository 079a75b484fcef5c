import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services.ts';

const REFRESH_INTERVAL_MS = 60_000;
/** Prevents a second render directly after mounting. */
const MIN_CHANGE_MS = 1000;

/** Returns the time, refreshed when the screen gains focus, when the app returns to the foreground, and each minute. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useFocusEffect(
    useCallback(() => {
      function refreshTime(): void {
        const current = clock.getNow();
        setNow((previous) =>
          Math.abs(current.getTime() - previous.getTime()) < MIN_CHANGE_MS ? previous : current,
        );
      }
      refreshTime();
      const subscription = AppState.addEventListener('change', refreshTime);
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => {
        subscription.remove();
        clearInterval(timer);
      };
    }, [clock]),
  );
  return now;
}
