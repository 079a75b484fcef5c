import { AVERAGE_STROKES_OVER_INDEX, estimateHandicap } from '@golf/domain/diagnosis';
import {
  computeChallengerProgress,
  computeStarterProgress,
  findNextMilestone,
  findNextStage,
  isLoopActive,
  LOOP_KINDS,
  loopType,
  stageAttemptType,
  suggestChallengerKind,
  type ChallengerKind,
  type LoopKind,
  type Milestone,
  type MilestoneProgress,
  type StageProgress,
} from '@golf/domain/loops';
import { drillLogType } from '@golf/domain/practice';
import { getItemAt } from '@golf/domain/primitives';
import { useMemo } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

const STANDARD_PAR = 72;

export function useStarterProgress(): MilestoneProgress[] {
  const loops = useDocuments(loopType);
  const drillLogs = useDocuments(drillLogType);
  const finishedRounds = useFinishedRounds();
  const limitations = useActiveLimitations();
  return useMemo(
    () => computeStarterProgress({ loops, drillLogs, finishedRounds, limitations }),
    [loops, drillLogs, finishedRounds, limitations],
  );
}

export function useChallengerProgress(kind: ChallengerKind): StageProgress[] {
  const attempts = useDocuments(stageAttemptType);
  const limitations = useActiveLimitations();
  return useMemo(() => computeChallengerProgress(kind, attempts, limitations), [kind, attempts, limitations]);
}

export function useIsLoopActive(kind: LoopKind): boolean {
  return isLoopActive(useDocuments(loopType), kind, useProfile().level);
}

/** Returns the milestone that leads Home: a beginner's next one, while the Starter Loop is active and not on hold. */
export function useLeadingMilestone(): MilestoneProgress | undefined {
  const { level } = useProfile();
  const isActive = useIsLoopActive('starter');
  const nextEntry = findNextMilestone(useStarterProgress());
  return level === 'beginner' && isActive && nextEntry?.conflicts.length === 0 ? nextEntry : undefined;
}

export interface LoopSummary {
  kind: LoopKind;
  isActive: boolean;
  /** One entry per milestone or stage, true when it is complete. */
  completions: boolean[];
  /** Undefined once the loop is finished. */
  nextTitle: string | undefined;
  nextStep: Pick<Milestone, 'id' | 'diagram'> | undefined;
  /** True when an injury rules out the next step. */
  isOnHold: boolean;
}

export function useLoopSummaries(): LoopSummary[] {
  const { level } = useProfile();
  const loops = useDocuments(loopType);
  const attempts = useDocuments(stageAttemptType);
  const limitations = useActiveLimitations();
  const milestones = useStarterProgress();
  const nextMilestone = findNextMilestone(milestones);
  return LOOP_KINDS.map((kind) => {
    const isActive = isLoopActive(loops, kind, level);
    if (kind === 'starter')
      return {
        kind,
        isActive,
        completions: milestones.map(({ isComplete }) => isComplete),
        nextTitle: nextMilestone?.milestone.title,
        nextStep: nextMilestone?.milestone,
        isOnHold: Boolean(nextMilestone?.conflicts.length),
      };
    const stages = computeChallengerProgress(kind, attempts, limitations);
    const nextStage = findNextStage(stages);
    return {
      kind,
      isActive,
      completions: stages.map(({ firstPass }) => firstPass !== undefined),
      nextTitle: nextStage?.stage.title,
      nextStep: nextStage && { id: nextStage.stage.id, diagram: getItemAt(nextStage.stage.tests, 0).diagram },
      isOnHold: Boolean(nextStage?.conflicts.length),
    };
  });
}

export function useSuggestedChallengerKind(): ChallengerKind | undefined {
  const handicap = estimateHandicap({ profile: useProfile(), finishedRounds: useFinishedRounds() });
  return suggestChallengerKind(STANDARD_PAR + handicap + AVERAGE_STROKES_OVER_INDEX);
}
