import { computeLeaderboard, findUnpickedWolfGame } from '@golf/domain/formats';
import type { Game } from '@golf/domain/rounds';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, IconTile, MIN_TARGET_SIZE, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { CustomControls } from '../games/custom-controls.tsx';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { getGameTitle } from '../games/game-text.ts';
import { WolfControls } from '../games/wolf-controls.tsx';
import { useRoundValue } from '../rounds/use-round.ts';
import { useLiveRound } from './live-round-context.ts';

function GameStatus({ game }: { game: Game }): ReactNode {
  const roundId = useLiveRound().blankRound.id;
  const headline = useRoundValue(roundId, (round) => computeLeaderboard(round, game).headline);
  return (
    <Touchable
      style={styles.status}
      onPress={() => router.push(`/rounds/${roundId}/leaderboard?gameId=${game.id}`)}
    >
      <IconTile icon={FORMAT_ICONS[game.format]} size={36} />
      <Column flex={1}>
        <Text variant="overline" color="textMuted">
          {getGameTitle(game)}
        </Text>
        <Text variant="bodyStrong">{headline}</Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

/** The state of each game, with its controls for one hole. */
export function GamesCard({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { blankRound, player } = useLiveRound();
  if (blankRound.games.length === 0) return null;
  const holeProps = { blankRound, playOrderIndex };
  // The footer offers this pick.
  const unpickedGame = findUnpickedWolfGame(blankRound.games, player, playOrderIndex);
  return (
    <Card gap={4} style={styles.card}>
      {blankRound.games.map((game) => (
        <Fragment key={game.id}>
          <GameStatus game={game} />
          {game.format === 'wolf' && game !== unpickedGame && (
            <WolfControls {...holeProps} game={game} variant="secondary" size="small" style={styles.pick} />
          )}
          {game.format === 'custom' && <CustomControls {...holeProps} game={game} />}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: RADIUS.control },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE },
  pick: { marginBottom: 4 },
});
