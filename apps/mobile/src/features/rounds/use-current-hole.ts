import { router } from 'expo-router';
import { useMemo } from 'react';

import { useLocalValue } from '../../sync/hooks.ts';
import { getCurrentHoleValue } from './current-hole.ts';

/** Reads and writes the current `playOrderIndex` of the round `roundId`, which is null until Live Round opens it. */
export function useStoredHoleIndex(roundId: string): [number | null, (playOrderIndex: number) => void] {
  return useLocalValue(useMemo(() => getCurrentHoleValue(roundId), [roundId]));
}

/** Returns a function that leaves the current screen for Live Round, on the hole at `playOrderIndex`. */
export function useOpenHole(roundId: string): (playOrderIndex: number) => void {
  const [, setHoleIndex] = useStoredHoleIndex(roundId);
  return (playOrderIndex) => {
    setHoleIndex(playOrderIndex);
    router.dismissTo(`/rounds/${roundId}`);
  };
}
