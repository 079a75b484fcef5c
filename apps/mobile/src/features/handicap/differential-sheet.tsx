import { STANDARD_SLOPE_RATING, type DifferentialEntry, type RatedRound } from '@golf/domain/handicap';
import { formatDate } from '@golf/domain/primitives';
import { computeRoundScore } from '@golf/domain/stats';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Column, Divider, ListRow, Row, Sheet, Text } from '../../ui/index.ts';
import type { HandicapData } from './handicap-data.ts';

export function formatDifferential(scoreDifferential: number): string {
  return scoreDifferential.toFixed(1).replace('-', '−');
}

function describeHoleLimit({ finishedRound, courseHandicap }: RatedRound): string {
  if (finishedRound.player.totalStrokes !== null) return 'Entered as a total, so no hole was capped.';
  if (courseHandicap === null) return 'Holes are capped at par + 5 until you have an estimate.';
  return `Holes are capped at net double bogey, from a course handicap of ${courseHandicap < 0 ? '+' : ''}${Math.abs(courseHandicap)}.`;
}

function describeStatus(entry: DifferentialEntry, { countingEntries }: HandicapData): string {
  if (countingEntries.length === 0) return 'On your record, ready for your first estimate.';
  const lowestName =
    countingEntries.length === 1 ? 'your lowest' : `one of your lowest ${countingEntries.length}`;
  return countingEntries.includes(entry)
    ? `It counts: it’s ${lowestName}.`
    : `It doesn’t count: it isn’t ${lowestName}.`;
}

function RoundWorking({
  ratedRound,
  onOpenRound,
}: {
  ratedRound: RatedRound;
  onOpenRound(roundId: string): void;
}): ReactNode {
  const { finishedRound, adjustedGrossScore, courseRating, slopeRating } = ratedRound;
  const { round, teeSet, holes } = finishedRound;
  const figures = {
    Score: computeRoundScore(finishedRound).strokes,
    Adjusted: adjustedGrossScore,
    Rating: courseRating,
    Slope: slopeRating,
  };
  return (
    <Card gap={10} style={{ paddingTop: 4 }}>
      <Column>
        <ListRow
          title={round.course.name}
          subtitle={`${formatDate(round.playedOn, 'shortWithYear')} · ${teeSet.name} · ${holes.length} holes`}
          onPress={() => onOpenRound(round.id)}
        />
        <Divider />
      </Column>
      <Row justify="space-between" canWrap>
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} accessible>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {describeHoleLimit(ratedRound)}
      </Text>
    </Card>
  );
}

/** Shows how the differential of `entry` was computed. */
export function DifferentialSheet({
  entry,
  data,
  onClose,
}: {
  entry: DifferentialEntry;
  data: HandicapData;
  onClose(): void;
}): ReactNode {
  const differential = formatDifferential(entry.scoreDifferential);
  const terms = entry.ratedRounds.map(
    ({ adjustedGrossScore, courseRating, slopeRating }) =>
      `(${adjustedGrossScore} − ${courseRating}) × ${STANDARD_SLOPE_RATING} ÷ ${slopeRating}`,
  );

  function openRound(roundId: string): void {
    onClose();
    router.push(`/rounds/${roundId}/summary`);
  }

  return (
    <Sheet isOpen title={`Differential ${differential}`} onClose={onClose}>
      <Card variant="tint" gap={4}>
        <Text
          variant="subheading"
          maxFontSizeMultiplier={1.2}
        >{`${terms.join('\n+ ')} = ${differential}`}</Text>
        <Text variant="caption">{describeStatus(entry, data)}</Text>
      </Card>
      {entry.ratedRounds.map((ratedRound) => (
        <RoundWorking
          key={ratedRound.finishedRound.round.id}
          ratedRound={ratedRound}
          onOpenRound={openRound}
        />
      ))}
    </Sheet>
  );
}
