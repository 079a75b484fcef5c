import { formatStandingValue, type Leaderboard, type Standing } from '@golf/domain/formats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card, Column, Divider, Row, Text } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { getSideLabel } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

export function formatRank({ rank, isTied, value }: Standing): string {
  if (value === null) return '–';
  return isTied ? `T${rank}` : String(rank);
}

export function StandingsCard({
  round,
  player,
  leaderboard: { standings, unit },
}: OwnRound & { leaderboard: Leaderboard }): ReactNode {
  return (
    <Card gap={0} style={styles.card}>
      <Column role="list">
        {standings.map((standing, index) => (
          <Animated.View key={standing.playerIds.join()} role="listitem" accessible layout={LinearTransition}>
            {index > 0 && <Divider />}
            <Row style={styles.row}>
              <Text variant="captionStrong" color="textMuted" style={styles.rank}>
                {formatRank(standing)}
              </Text>
              <SideAvatars
                round={round}
                playerIds={standing.playerIds}
                size={standing.playerIds.length > 1 ? 28 : 38}
              />
              <Column flex={1}>
                <Text variant="bodyStrong">{getSideLabel(round, standing.playerIds, player)}</Text>
                <Text variant="caption" color="textMuted">
                  {standing.detail}
                </Text>
              </Column>
              <Text
                variant="title"
                color={unit === 'toPar' && (standing.value ?? 0) < 0 ? 'underPar' : 'text'}
                style={styles.value}
              >
                {formatStandingValue(standing.value, unit)}
              </Text>
            </Row>
          </Animated.View>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: { paddingVertical: 10 },
  rank: { minWidth: 20, flexShrink: 0 },
  value: { flexShrink: 0 },
});
