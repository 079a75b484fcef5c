import { getHandicapIndex } from '@golf/domain/diagnosis';

import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

/** Returns the estimate, or the index that the golfer typed until the estimate exists. */
export function useHandicapIndex(): number | null {
  return getHandicapIndex({ profile: useProfile(), finishedRounds: useFinishedRounds() });
}
