import {
  CHALLENGER_KINDS,
  findStage,
  outcomesSchema,
  stageAttemptType,
  type ChallengerKind,
  type Stage,
  type StageAttempt,
  type StageProgress,
} from '@golf/domain/loops';
import { getItemAt } from '@golf/domain/primitives';
import { useLocalSearchParams } from 'expo-router';

import { useDocument, useLocalValue } from '../../../sync/hooks.ts';
import { useChallengerProgress } from '../use-loops.ts';

export function getStageRoute({ kind, id }: Stage): string {
  return `/loops/${kind}/${id}`;
}

export function useRouteKind(): ChallengerKind | undefined {
  const params = useLocalSearchParams<{ kind: string }>();
  return CHALLENGER_KINDS.find((kind) => kind === params.kind);
}

export function useRouteStage(): Stage | undefined {
  const { stageId } = useLocalSearchParams<{ stageId: string }>();
  const kind = useRouteKind();
  return kind && findStage(kind, stageId);
}

export interface AttemptWithStage {
  attempt: StageAttempt;
  stage: Stage;
}

export function useRouteAttempt(): AttemptWithStage | null {
  const attempt = useDocument(stageAttemptType, useLocalSearchParams<{ attemptId: string }>().attemptId);
  const stage = attempt && findStage(attempt.kind, attempt.stageId);
  return stage ? { attempt, stage } : null;
}

export function useStageProgress({ kind, stageNumber }: Stage): StageProgress {
  return getItemAt(useChallengerProgress(kind), stageNumber - 1);
}

/** The outcomes of the unfinished attempt at a stage. Each tap is stored, so the attempt survives a restart. */
export function useDraftOutcomes({ kind, id }: Stage): [boolean[], (outcomes: boolean[]) => boolean] {
  return useLocalValue({ key: `stageDraft:${kind}:${id}`, schema: outcomesSchema, defaultValue: [] });
}
