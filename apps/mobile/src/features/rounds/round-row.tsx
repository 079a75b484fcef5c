import { getGameName } from '@golf/domain/formats';
import { computePlayerTotals, formatToPar } from '@golf/domain/rounds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, ListRow, Text } from '../../ui/index.ts';
import { CourseThumbnail } from '../courses/course-thumbnail.tsx';
import { formatRoundDate } from './round-text.ts';
import type { OwnRound } from './use-round.ts';

export function RoundRow({ round, player, now }: OwnRound & { now: Date }): ReactNode {
  const { holeCount, strokes, toPar, hasPickup } = computePlayerTotals(round, player);
  const isFinished = player.status === 'finished';
  const length = isFinished ? `${holeCount} holes` : `Stopped after ${holeCount}`;
  return (
    <ListRow
      title={round.course.name}
      subtitle={[formatRoundDate(round.playedOn, now), length, ...round.games.map(getGameName)].join(' · ')}
      leading={<CourseThumbnail courseName={round.course.name} size={44} />}
      trailing={
        holeCount > 0 && (
          <Column align="flex-end">
            <Text variant="heading" color={isFinished ? 'text' : 'textMuted'}>
              {strokes}
              {hasPickup && '*'}
            </Text>
            <Text variant="micro" color={toPar < 0 ? 'underPar' : 'textMuted'}>
              {formatToPar(toPar)}
            </Text>
          </Column>
        )
      }
      onPress={() => router.push(`/rounds/${round.id}/summary`)}
    />
  );
}
