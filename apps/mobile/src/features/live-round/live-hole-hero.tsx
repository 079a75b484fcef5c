import { getItemAt } from '@golf/domain/primitives';
import { sumCardHoles } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Column, Row, Text } from '../../ui/index.ts';
import { HoleStrategyLine } from '../game-plan/hole-strategy-line.tsx';
import { useGamePlan } from '../game-plan/use-game-plan.ts';
import { useDrawnHole } from '../rounds/hole-backdrop.tsx';
import { HoleHero } from '../rounds/hole-hero.tsx';
import { ScoreMark } from '../rounds/score-mark.tsx';
import { useLiveRound } from './live-round-context.ts';
import { PressButton } from './press-button.tsx';

const MAX_PAST_SCORE_COUNT = 5;

function HoleHistory({ holeNumber }: { holeNumber: number }): ReactNode {
  const pastHoles = useLiveRound()
    .recentCourseHoles.filter((hole) => hole.holeNumber === holeNumber)
    .slice(-MAX_PAST_SCORE_COUNT);
  const { strokes, holeCount } = sumCardHoles(pastHoles);
  const summary =
    holeCount === 1 ? 'Last time here' : `Last ${holeCount} here · avg ${(strokes / holeCount).toFixed(1)}`;
  return (
    <Column accessible gap={3}>
      <Text variant="captionStrong" color="onHeroMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {holeCount === 0 ? 'No past scores here yet' : summary}
      </Text>
      <Row gap={5}>
        {pastHoles.map(({ par, score: { strokes, isPickedUp } }, index) => (
          <ScoreMark key={index} strokes={strokes} par={par} isPickedUp={isPickedUp} color="onHero" />
        ))}
      </Row>
    </Column>
  );
}

/** The hole with the plan's line and the golfer's past scores. It selects no score of this round. */
export function LiveHoleHero({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { blankRound, holes } = useLiveRound();
  const cardHole = useDrawnHole(getItemAt(holes, playOrderIndex), blankRound.courseCardId);
  const plannedHole = useGamePlan(blankRound.id)?.holes[playOrderIndex];
  return (
    <HoleHero
      hole={plannedHole ?? cardHole}
      action={blankRound.games.map(
        (game) =>
          game.format === 'nassau' && (
            <PressButton key={game.id} game={game} playOrderIndex={playOrderIndex} />
          ),
      )}
      details={<HoleHistory holeNumber={cardHole.holeNumber} />}
      footer={plannedHole && <HoleStrategyLine roundId={blankRound.id} playOrderIndex={playOrderIndex} />}
    />
  );
}
