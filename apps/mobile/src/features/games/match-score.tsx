import { formatStandingValue, getLeaders, type Leaderboard, type Standing } from '@golf/domain/formats';
import type { Game } from '@golf/domain/rounds';
import { sortBy } from 'es-toolkit/array/sortBy';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Column, Icon, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { getSideLabel } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

/** The two sides of a Match Play or Nassau `game`, for a hero card. */
export function MatchScore({
  round,
  player,
  game,
  leaderboard: { standings, unit },
}: OwnRound & { game: Game; leaderboard: Leaderboard }): ReactNode {
  const { colors } = useTheme();
  const sides = sortBy(standings, [({ playerIds }) => game.sides.indexOf(playerIds)]);

  function renderSide(standing: Standing): ReactNode {
    const isLeader = getLeaders(standings).includes(standing);
    const color = isLeader ? 'onAccent' : 'onHero';
    const textProps = { color, align: 'center', maxFontSizeMultiplier: 1.3 } as const;
    const backgroundColor = isLeader ? colors.accent : colors.heroControl;
    return (
      <Column
        key={standing.playerIds.join()}
        accessible
        flex={1}
        align="center"
        gap={2}
        style={{ padding: 10, borderRadius: RADIUS.control + 2, backgroundColor }}
      >
        <SideAvatars round={round} playerIds={standing.playerIds} size={44} />
        <Text variant="bodyStrong" {...textProps} style={{ flexGrow: 1 }}>
          {getSideLabel(round, standing.playerIds, player)}
        </Text>
        <Row gap={6}>
          {isLeader && <Icon icon={Trophy} color={color} />}
          <Text variant="largeTitle" color={color} maxFontSizeMultiplier={1}>
            {formatStandingValue(standing.value, unit)}
          </Text>
        </Row>
        <Text variant="caption" {...textProps}>
          {standing.detail}
        </Text>
      </Column>
    );
  }

  return (
    <Row align="stretch" gap={4} style={{ marginHorizontal: -10, marginBottom: -10 }}>
      {sides.map(renderSide)}
    </Row>
  );
}
