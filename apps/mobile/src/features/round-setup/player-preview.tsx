import { allocateHandicapStrokes } from '@golf/domain/handicap';
import {
  createPlayer,
  findCourseHandicap,
  getPlayerHoles,
  type PlayerSetup,
  type Round,
} from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Card, ColorSchemeContext, Column, Row, Text } from '../../ui/index.ts';
import { Avatar } from '../rounds/player-avatar.tsx';
import { describeTees } from '../rounds/round-text.ts';
import { StrokeStrip } from './stroke-strip.tsx';

function formatCourseHandicap(courseHandicap: number | null): string {
  if (courseHandicap === null) return '–';
  return courseHandicap < 0 ? `+${-courseHandicap}` : String(courseHandicap);
}

/** The course handicap that the unsaved `setup` gives in `round`, and the holes of its strokes. */
export function PlayerPreview({ round, setup }: { round: Round; setup: PlayerSetup }): ReactNode {
  const player = createPlayer(setup, useAccount().userId);
  const holes = getPlayerHoles(round, player);
  const courseHandicap = findCourseHandicap(round, player, holes);
  const strokeIndexes = holes.map((hole) => hole.strokeIndex);
  const colorIndex = [...round.players, player].findIndex(({ id }) => id === player.id);
  return (
    <Card variant="hero" gap={10} style={{ padding: 14 }}>
      <ColorSchemeContext value="dark">
        <Row accessible>
          <Avatar name={player.name.trim() || '?'} colorIndex={colorIndex} size={48} />
          <Column flex={1}>
            <Text variant="subheading" maxFontSizeMultiplier={1.15}>
              Course handicap
            </Text>
            <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.15}>
              {describeTees(round, player)} · {holes.length} holes
            </Text>
          </Column>
          <Text variant="largeTitle" color="accent" maxFontSizeMultiplier={1.15}>
            {formatCourseHandicap(courseHandicap)}
          </Text>
        </Row>
        {courseHandicap !== null && (
          <StrokeStrip
            playOrder={round.playOrder}
            strokes={allocateHandicapStrokes(courseHandicap, strokeIndexes)}
          />
        )}
      </ColorSchemeContext>
    </Card>
  );
}
