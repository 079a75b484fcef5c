import { router } from 'expo-router';

import { useGuardedWrite } from '../../sync/hooks.ts';
import { getCurrentHoleValue } from './current-hole.ts';

/** Returns a function that leaves the current screen for Live Round, on the hole at `playOrderIndex`. */
export function useOpenHole(roundId: string): (playOrderIndex: number) => void {
  const runWrite = useGuardedWrite();
  return (playOrderIndex) => {
    runWrite((store) => store.setLocalValue(getCurrentHoleValue(roundId), playOrderIndex));
    router.dismissTo(`/rounds/${roundId}`);
  };
}
