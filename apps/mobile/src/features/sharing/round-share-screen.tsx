import {
  computePlayerTotals,
  formatToPar,
  getPlayerHoles,
  isBestOnCourse,
  type FinishedRound,
  type PlayerHole,
} from '@golf/domain/rounds';
import { computeRoundStats, STATS } from '@golf/domain/stats';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, NotFoundScreen, RADIUS, Row, useTheme } from '../../ui/index.ts';
import { HoleMarks } from '../progress/hole-marks.tsx';
import { describeTees } from '../rounds/round-text.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { CardText } from './card-theme.tsx';
import { CardFigure } from './share-card.tsx';
import { ShareScreen } from './share-screen.tsx';

const CARD_STAT_KEYS = ['fairways', 'greens', 'upAndDowns', 'putts'] as const;
/** 60% opacity, appended to a hex color. */
const PANEL_ALPHA = '99';

function HoleDetails({ holes }: { holes: PlayerHole[] }): ReactNode {
  const { colors } = useTheme();
  const stats = computeRoundStats(holes);
  return (
    <>
      <HoleMarks
        holes={holes}
        style={{ borderRadius: RADIUS.control, backgroundColor: colors.surface + PANEL_ALPHA }}
      />
      <Row gap={26}>
        {CARD_STAT_KEYS.filter((key) => stats[key].holeCount > 0).map((key) => (
          <Column key={key}>
            <CardText variant="subheading">
              {stats[key].count}
              {STATS[key].unit === 'percent' && `/${stats[key].holeCount}`}
            </CardText>
            <CardText variant="micro">{STATS[key].label}</CardText>
          </Column>
        ))}
      </Row>
    </>
  );
}

function describeOccasion(finishedRound: FinishedRound, finishedRounds: FinishedRound[]): string {
  if (finishedRound.isScramble) return 'Scramble';
  return isBestOnCourse(finishedRound, finishedRounds)
    ? 'My best here'
    : describeTees(finishedRound.round, finishedRound.player);
}

export function RoundShareScreen(): ReactNode {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  const finishedRounds = useFinishedRounds();
  const finishedRound = finishedRounds.find(({ round }) => round.id === roundId);
  if (!finishedRound) return <NotFoundScreen />;
  const { round, player } = finishedRound;
  const { strokes, toPar, holeCount, hasPickup } = computePlayerTotals(round, player);
  const hasHoleScores = player.totalStrokes === null;
  return (
    <ShareScreen
      overline={`${holeCount} holes · ${describeOccasion(finishedRound, finishedRounds)}`}
      title={round.course.name}
      date={round.playedOn}
    >
      <CardFigure
        value={`${strokes}${hasPickup ? '*' : ''}`}
        suffix={formatToPar(toPar)}
        size={hasHoleScores ? 92 : 128}
      />
      {hasHoleScores && <HoleDetails holes={getPlayerHoles(round, player)} />}
    </ShareScreen>
  );
}
