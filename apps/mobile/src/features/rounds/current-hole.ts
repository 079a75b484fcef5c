import { playOrderIndexSchema } from '@golf/domain/rounds';
import { router } from 'expo-router';

import { useGuardedWrite } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';

const currentHoleSchema = playOrderIndexSchema.nullable();

/** The `playOrderIndex` that Live Round shows for the round `roundId`; null until it has been opened on this phone. */
export function getCurrentHoleValue(roundId: string): LocalValue<number | null> {
  return { key: `currentHole:${roundId}`, schema: currentHoleSchema, defaultValue: null };
}

/** Returns a function that leaves the current screen for Live Round, on the hole at `playOrderIndex`. */
export function useOpenHole(roundId: string): (playOrderIndex: number) => void {
  const runWrite = useGuardedWrite();
  return (playOrderIndex) => {
    runWrite((store) => store.setLocalValue(getCurrentHoleValue(roundId), playOrderIndex));
    router.dismissTo(`/rounds/${roundId}`);
  };
}
