import { formatRank, formatStandingValue, getLeaders, type Leaderboard } from '@golf/domain/formats';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Column, createThemedStyles, Icon, RADIUS, Text } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { getSideLabel } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

/** The ranked sides of `leaderboard`, for a hero card. */
export function StandingsList({
  round,
  player,
  leaderboard: { standings, unit },
}: OwnRound & { leaderboard: Leaderboard }): ReactNode {
  const styles = useStyles();
  const leaders = getLeaders(standings);
  return (
    <Column role="list" gap={4} style={styles.list}>
      {standings.map((standing) => {
        const { playerIds, detail, value } = standing;
        const isLeader = leaders.includes(standing);
        const color = isLeader ? 'onAccent' : 'onHero';
        return (
          <Animated.View
            key={playerIds.join()}
            role="listitem"
            accessible
            layout={LinearTransition}
            style={[styles.row, isLeader && styles.leaderRow]}
          >
            <Column align="center" style={styles.rank}>
              {isLeader && <Icon icon={Trophy} size={16} color={color} />}
              <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
                {formatRank(standing)}
              </Text>
            </Column>
            <SideAvatars round={round} playerIds={playerIds} size={playerIds.length > 1 ? 28 : 38} />
            <Column flex={1}>
              <Text
                variant={isLeader ? 'subheading' : 'bodyStrong'}
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {getSideLabel(round, playerIds, player)}
              </Text>
              <Text variant="caption" color={isLeader ? color : 'onHeroMuted'} maxFontSizeMultiplier={1.3}>
                {detail}
              </Text>
            </Column>
            <Text
              variant={isLeader ? 'largeTitle' : 'heading'}
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.value}
            >
              {formatStandingValue(value, unit)}
            </Text>
          </Animated.View>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -10, marginBottom: -10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.heroControl,
  },
  leaderRow: { paddingVertical: 12, backgroundColor: colors.accent },
  rank: { minWidth: 20 },
  value: { flexShrink: 0 },
}));
