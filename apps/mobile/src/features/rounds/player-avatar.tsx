import { getSidePlayers, type Round } from '@golf/domain/rounds';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, Row, Text } from '../../ui/index.ts';
import { getInitial } from './round-text.ts';

/** Each has a contrast of at least 4.5 with white. */
const AVATAR_COLORS = [
  '#1B6B3C',
  '#1D5FA8',
  '#6B46C1',
  '#9A5B00',
  '#B0362B',
  '#0E6F77',
  '#A12C73',
  '#55655B',
];

const MAX_AVATAR_COUNT = 4;

interface AvatarProps {
  name: string;
  colorIndex: number;
  size?: number;
}

export function Avatar({ name, colorIndex, size = 36 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Text
        color="onHero"
        maxFontSizeMultiplier={1}
        style={{ fontFamily: FONT_FAMILIES.bold, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface SideAvatarsProps {
  round: Round;
  playerIds: readonly string[];
  size?: number;
}

/** The overlapping avatars of the first four `playerIds`. A player keeps one color throughout `round`. */
export function SideAvatars({ round, playerIds, size = 36 }: SideAvatarsProps): ReactNode {
  return (
    <Row gap={0}>
      {getSidePlayers(round, playerIds.slice(0, MAX_AVATAR_COUNT)).map((player, index) => (
        <View key={player.id} style={{ marginLeft: index === 0 ? 0 : -size * 0.28 }}>
          <Avatar name={player.name} colorIndex={round.players.indexOf(player)} size={size} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderColor: colors.surface },
}));
