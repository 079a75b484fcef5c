import { selectBaseline, type Diagnosis } from '@golf/domain/diagnosis';
import { computeStrokesLost, describeBaseline, hasPersonalHoleScores } from '@golf/domain/stats';
import type { ReactNode } from 'react';

import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { StrokesLostChart } from './strokes-lost-chart.tsx';

const UNTRACKED_CAPTION =
  'Add putts and fairways as you score to see which part of your game costs the most.';

/** Shows where the shots of the finished round `roundId` went. It is hidden for a scramble or a total. */
export function StrokesLostCard({ roundId }: { roundId: string }): ReactNode {
  const finishedRounds = useFinishedRounds();
  const baseline = selectBaseline({ profile: useProfile(), finishedRounds });
  const finishedRound = finishedRounds.find(({ round }) => round.id === roundId);
  if (!finishedRound || !hasPersonalHoleScores(finishedRound)) return null;
  const strokesLost = computeStrokesLost([finishedRound], baseline);
  const caption = strokesLost
    ? `against a ${describeBaseline(baseline)}. Estimated from ${strokesLost.holeCount} holes.`
    : UNTRACKED_CAPTION;
  return <StrokesLostChart title="Where the shots went" caption={caption} strokesLost={strokesLost} />;
}

/** Shows the strokes lost per round over the sample of `diagnosis`. */
export function RecentStrokesLostCard({
  diagnosis,
  footer,
}: {
  diagnosis: Diagnosis;
  footer?: ReactNode;
}): ReactNode {
  const { strokesLost, baseline, trackedHoleCount } = diagnosis;
  const caption = strokesLost
    ? `a round against a ${describeBaseline(baseline)}. Course-adjusted estimate from ${trackedHoleCount} holes.`
    : UNTRACKED_CAPTION;
  return (
    <StrokesLostChart
      title="Where your shots go"
      caption={caption}
      strokesLost={strokesLost}
      footer={footer}
    />
  );
}
