import { computeLeaderboard } from '@golf/domain/formats';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, IconTile, MIN_TARGET_SIZE, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import { CustomControls } from './custom-controls.tsx';
import { FORMAT_ICONS } from './format-icons.ts';
import type { GameControlsProps } from './game-controls-props.ts';
import { getGameTitle } from './game-text.ts';
import { PressControl } from './press-control.tsx';
import { WolfControls } from './wolf-controls.tsx';

/** The state of `game` in Live Round, with its controls for one hole. */
export function GamePanel({ game, ...holeProps }: GameControlsProps): ReactNode {
  const roundId = holeProps.blankRound.id;
  const headline = useRoundValue(roundId, (round) => computeLeaderboard(round, game).headline);
  return (
    <Card gap={8} style={styles.panel}>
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
      {game.format === 'nassau' && <PressControl {...holeProps} game={game} />}
      {game.format === 'wolf' && (
        <WolfControls
          {...holeProps}
          game={game}
          variant="secondary"
          size="small"
          style={{ marginBottom: 4 }}
        />
      )}
      {game.format === 'custom' && <CustomControls {...holeProps} game={game} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 8, paddingHorizontal: 12, borderRadius: RADIUS.control },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE },
});
