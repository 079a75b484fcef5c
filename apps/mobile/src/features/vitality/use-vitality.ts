import { getVitalityHistory } from '@golf/domain/diagnosis';
import { drillLogType } from '@golf/domain/practice';
import { computeVitality, type Vitality, type VitalityHistory } from '@golf/domain/vitality';
import { useMemo } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

export function useVitalityHistory(): VitalityHistory {
  return getVitalityHistory({ finishedRounds: useFinishedRounds(), drillLogs: useDocuments(drillLogType) });
}

/** Returns the six scores, recomputed on opening, on returning to the foreground and each minute. */
export function useVitality(): Vitality {
  const history = useVitalityHistory();
  const now = useNow();
  return useMemo(() => computeVitality(history, now), [history, now]);
}
