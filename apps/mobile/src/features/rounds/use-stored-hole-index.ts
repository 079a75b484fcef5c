import { useMemo } from 'react';

import { useLocalValue } from '../../sync/hooks.ts';
import { getCurrentHoleValue } from './current-hole.ts';

/** Reads and writes the current `playOrderIndex` of the round `roundId`, which is null until Live Round opens it. */
export function useStoredHoleIndex(roundId: string): [number | null, (playOrderIndex: number) => void] {
  return useLocalValue(useMemo(() => getCurrentHoleValue(roundId), [roundId]));
}
