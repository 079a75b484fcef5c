import { computeDiagnosis, type Diagnosis, type GolferRecord } from '@golf/domain/diagnosis';
import { historyEntryType } from '@golf/domain/history';
import { drillLogType } from '@golf/domain/practice';
import { useMemo } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

export function useGolferRecord(): GolferRecord {
  const profile = useProfile();
  const finishedRounds = useFinishedRounds();
  const drillLogs = useDocuments(drillLogType);
  const historyEntries = useDocuments(historyEntryType);
  return useMemo(
    () => ({ profile, finishedRounds, drillLogs, historyEntries }),
    [profile, finishedRounds, drillLogs, historyEntries],
  );
}

/** Returns what to work on next. With `roundId`, that round alone supplies the stats. */
export function useDiagnosis(roundId?: string): Diagnosis {
  const record = useGolferRecord();
  const now = useNow();
  return useMemo(() => computeDiagnosis(record, now, roundId), [record, now, roundId]);
}
