import {
  findNextStage,
  getBenchmarkHandicap,
  type ChallengerKind,
  type StageProgress,
} from '@golf/domain/loops';
import { formatCount, formatDate } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../../ui/index.ts';
import { LoopOverview } from '../loop-overview.tsx';
import type { PathStep } from '../path/loop-path.tsx';
import { useChallengerProgress } from '../use-loops.ts';
import { getStageRoute, useRouteKind } from './use-stage.ts';

function describeStage({
  stage,
  attempts,
  firstPass,
  isLocked,
  conflicts,
  accommodatedLimitations,
}: StageProgress): string {
  if (firstPass) return `Passed ${formatDate(firstPass.completedAt, 'short')}`;
  if (isLocked) return 'Unlocks last';
  if (conflicts.length > 0) return 'On hold: injury';
  if (accommodatedLimitations.length > 0) return 'Take it standing tall';
  if (attempts.length > 0) return `${formatCount(attempts.length, 'attempt')} so far`;
  return PRACTICE_LOCATION_LABELS[stage.location];
}

function ChallengerLoop({ kind }: { kind: ChallengerKind }): ReactNode {
  const progress = useChallengerProgress(kind);
  const nextEntry = findNextStage(progress);

  function getStatus(entry: StageProgress): PathStep['status'] {
    if (entry.firstPass) return 'complete';
    if (entry.isLocked) return 'locked';
    return entry === nextEntry ? 'next' : 'open';
  }

  return (
    <LoopOverview
      kind={kind}
      steps={progress.map((entry) => ({
        title: entry.stage.title,
        caption: describeStage(entry),
        status: getStatus(entry),
        route: getStageRoute(entry.stage),
      }))}
      conflicts={nextEntry?.conflicts ?? []}
      introduction="Pass the practice stages in any order, then prove it on the course."
      finishedMessage="Every stage passed. You have the game for it. Go and post the score."
      footnote={`Pass marks follow Shot Scope’s averages for a ${getBenchmarkHandicap(kind)} handicap, who typically just beats this score.`}
    />
  );
}

export function ChallengerScreen(): ReactNode {
  const kind = useRouteKind();
  return kind ? <ChallengerLoop kind={kind} /> : <NotFoundScreen />;
}
