import { maxBy } from 'es-toolkit/array/maxBy';

import { formatCount } from '../primitives/index.ts';
import type { PlayerHole } from '../rounds/index.ts';
import type { Category } from '../skills/index.ts';
import { computeRoundStats } from '../stats/index.ts';

/** A hole is worth asking about from a double bogey. */
const MIN_NOTABLE_TO_PAR = 2;

export interface RecapPrompt {
  category: Category;
  text: string;
}

function computeToPar({ score, par }: PlayerHole): number {
  return (score.strokes ?? par) - par;
}

/** Returns three questions that help a golfer talk through `holes`. Without scores, the questions are general. */
export function listRecapPrompts(holes: readonly PlayerHole[]): RecapPrompt[] {
  const { fairways, threePutts } = computeRoundStats(holes);
  const missedFairwayCount = fairways.holeCount - fairways.count;
  const worstHole = maxBy(holes, computeToPar);
  return [
    {
      category: 'teeShots',
      text:
        missedFairwayCount > 0
          ? `You missed ${formatCount(missedFairwayCount, 'fairway')}. What did the ball do?`
          : 'Where did your tee shots go?',
    },
    {
      category: 'putting',
      text:
        threePutts.count > 0
          ? `You three-putted ${formatCount(threePutts.count, 'green')}. Pace or line?`
          : 'How were your chips and putts?',
    },
    {
      category: 'courseManagement',
      text:
        worstHole && computeToPar(worstHole) >= MIN_NOTABLE_TO_PAR
          ? `You took ${worstHole.score.strokes} on hole ${worstHole.holeNumber}. What happened?`
          : 'Which shot would you like back?',
    },
  ];
}
