import { selectBaseline } from '@golf/domain/diagnosis';
import { computeStrokesLost, describeBaseline, hasPersonalHoleScores } from '@golf/domain/stats';
import type { ReactNode } from 'react';

import { useProfile } from '../profile/use-profile.ts';
import { TitledCard } from '../progress/titled-card.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { StrokesLostBars } from './strokes-lost-bars.tsx';

/** Shows where the shots of the finished round `roundId` went. It is hidden for a scramble or a total. */
export function StrokesLostCard({ roundId }: { roundId: string }): ReactNode {
  const finishedRounds = useFinishedRounds();
  const baseline = selectBaseline({ profile: useProfile(), finishedRounds });
  const finishedRound = finishedRounds.find(({ round }) => round.id === roundId);
  if (!finishedRound || !hasPersonalHoleScores(finishedRound)) return null;
  const strokesLost = computeStrokesLost([finishedRound], baseline);
  const caption = strokesLost
    ? `Estimate against a ${describeBaseline(baseline)} · ${strokesLost.holeCount} holes`
    : 'Add putts and fairways as you score, and this shows which part of your game cost the most.';
  return (
    <TitledCard title="Where the shots went" caption={caption}>
      {strokesLost && <StrokesLostBars strokesLost={strokesLost} />}
    </TitledCard>
  );
}
