import { LOOP_TITLES, type ChallengerKind, type LoopKind } from '@golf/domain/loops';
import { countCalendarDays, getItemAt } from '@golf/domain/primitives';
import { computeRoundScore } from '@golf/domain/stats';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, NotFoundScreen, Row } from '../../ui/index.ts';
import { useRouteKind } from '../loops/challenger/use-stage.ts';
import { Confetti } from '../loops/confetti.tsx';
import { LoopMedal } from '../loops/loop-medal.tsx';
import { useChallengerProgress, useStarterProgress } from '../loops/use-loops.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { CardText } from './card-theme.tsx';
import { ShareScreen } from './share-screen.tsx';

function MedalWithFigures({
  kind,
  figures,
}: {
  kind: LoopKind;
  figures: { label: string; value: number }[];
}): ReactNode {
  return (
    <>
      <Confetti height={170}>
        <LoopMedal kind={kind} size={160} />
      </Confetti>
      <Row gap={0}>
        {figures.map(({ label, value }) => (
          <Column key={label} flex={1} align="center">
            <CardText variant="largeTitle" isHighlighted>
              {value}
            </CardText>
            <CardText variant="micro">{label}</CardText>
          </Column>
        ))}
      </Row>
    </>
  );
}

function StarterShare(): ReactNode {
  const progress = useStarterProgress();
  const firstRound = useFinishedRounds().find(({ isScramble }) => !isScramble);
  if (!firstRound || !progress.every(({ isComplete }) => isComplete)) return <NotFoundScreen />;
  const figures = [
    { label: 'Milestones', value: progress.length },
    { label: 'Holes', value: firstRound.holes.length },
    { label: 'First score', value: computeRoundScore(firstRound).strokes },
  ];
  return (
    <ShareScreen overline="Starter Loop finished" title="I’m a golfer now" date={firstRound.round.playedOn}>
      <MedalWithFigures kind="starter" figures={figures} />
    </ShareScreen>
  );
}

function ChallengerShare({ kind }: { kind: ChallengerKind }): ReactNode {
  const progress = useChallengerProgress(kind);
  const finishedAt = progress.at(-1)?.firstPass?.completedAt;
  if (finishedAt === undefined || !progress.every(({ firstPass }) => firstPass)) return <NotFoundScreen />;
  const attempts = sortBy(
    progress.flatMap((entry) => entry.attempts).filter(({ completedAt }) => completedAt <= finishedAt),
    ['completedAt'],
  );
  const dayCount = countCalendarDays(getItemAt(attempts, 0).completedAt, finishedAt) + 1;
  const figures = [
    { label: 'Stages', value: progress.length },
    {
      label: 'Balls scored',
      value: sumBy(
        attempts.flatMap(({ results }) => results),
        ({ outcomes }) => outcomes.length,
      ),
    },
    { label: dayCount === 1 ? 'Day' : 'Days', value: dayCount },
  ];
  return (
    <ShareScreen
      overline="Challenger Loop finished"
      title={`Ready to ${LOOP_TITLES[kind].toLowerCase()}`}
      date={finishedAt}
    >
      <MedalWithFigures kind={kind} figures={figures} />
    </ShareScreen>
  );
}

export function LoopShareScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const challengerKind = useRouteKind();
  if (challengerKind) return <ChallengerShare kind={challengerKind} />;
  return kind === 'starter' ? <StarterShare /> : <NotFoundScreen />;
}
