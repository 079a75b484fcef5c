import { getItemAt } from '@golf/domain/primitives';
import { sumCardHoles } from '@golf/domain/rounds';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, MIN_TARGET_SIZE, Row, Text, Touchable } from '../../ui/index.ts';
import { HoleStrategyLine } from '../game-plan/hole-strategy-line.tsx';
import { useGamePlan } from '../game-plan/use-game-plan.ts';
import { openLayoutEditor, useCourseLayout } from '../hole-layout/use-course-layout.ts';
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
  if (holeCount === 0) return null;
  const summary =
    holeCount === 1 ? 'Last time here' : `Last ${holeCount} here · avg ${(strokes / holeCount).toFixed(1)}`;
  return (
    <Column accessible gap={3}>
      <Text variant="captionStrong" color="onHeroMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {summary}
      </Text>
      <Row gap={5}>
        {pastHoles.map(({ par, score }, index) => (
          <ScoreMark key={index} {...score} par={par} color="onHero" />
        ))}
      </Row>
    </Column>
  );
}

/** Offers the layout editor for a hole that is drawn from its length alone. */
function LayoutLink({ holeNumber }: { holeNumber: number }): ReactNode {
  const { blankRound, player } = useLiveRound();
  const { id: roundId, courseCardId } = blankRound;
  const hasLayout = useCourseLayout(courseCardId)?.holes.some((hole) => hole.holeNumber === holeNumber);
  if (hasLayout || courseCardId === null) return null;
  return (
    <Touchable
      style={styles.link}
      onPress={() => openLayoutEditor({ courseCardId, roundId, holeNumber, teeSetId: player.teeSetId })}
    >
      <Icon icon={Pencil} size={14} color="accent" />
      <Text variant="captionStrong" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        Add hazards or a dogleg
      </Text>
    </Touchable>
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
      details={
        <>
          <HoleHistory holeNumber={cardHole.holeNumber} />
          {!plannedHole && <LayoutLink holeNumber={cardHole.holeNumber} />}
        </>
      }
      footer={plannedHole && <HoleStrategyLine roundId={blankRound.id} playOrderIndex={playOrderIndex} />}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target in the height of one line.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -8,
  },
});
