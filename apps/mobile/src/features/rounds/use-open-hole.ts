import { router } from 'expo-router';

import { useStoredHoleIndex } from './use-stored-hole-index.ts';

/** Returns a function that leaves the current screen for Live Round, on the hole at `playOrderIndex`. */
export function useOpenHole(roundId: string): (playOrderIndex: number) => void {
  const [, setHoleIndex] = useStoredHoleIndex(roundId);
  return (playOrderIndex) => {
    setHoleIndex(playOrderIndex);
    router.dismissTo(`/rounds/${roundId}`);
  };
}
