import { selectBaseline } from '@golf/domain/diagnosis';
import { computeStrokesLost, describeBaseline, hasPersonalHoleScores } from '@golf/domain/stats';
import type { ReactNode } from 'react';

import { Card, Column, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { StrokesLostBars } from './strokes-lost-bars.tsx';

/** Shows where the shots of the finished round `roundId` went. It is hidden for a scramble or a total. */
export function StrokesLostCard({ roundId }: { roundId: string }): ReactNode {
  const finishedRounds = useFinishedRounds();
  const baseline = selectBaseline({ profile: useProfile(), finishedRounds });
  const finishedRound = finishedRounds.find(({ round }) => round.id === roundId);
  if (!finishedRound || !hasPersonalHoleScores(finishedRound)) return null;
  const strokesLost = computeStrokesLost([finishedRound], baseline);
  return (
    <Card>
      <Column gap={2}>
        <Text role="heading" variant="subheading">
          Where the shots went
        </Text>
        <Text variant="caption" color="textMuted">
          {strokesLost
            ? `Estimate against a ${describeBaseline(baseline)} · ${strokesLost.holeCount} holes`
            : 'Add putts and fairways as you score, and this shows which part of your game cost the most.'}
        </Text>
      </Column>
      {strokesLost && <StrokesLostBars strokesLost={strokesLost} />}
    </Card>
  );
}
