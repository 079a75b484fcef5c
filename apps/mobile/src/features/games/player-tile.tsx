import { getSideName, type Round } from '@golf/domain/rounds';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createThemedStyles, Icon, SelectionMark, Text, Touchable } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';

export const TILE_AVATAR_SIZE = 54;
/** The props of a `Row` that holds tiles. */
export const TILE_ROW_PROPS = { canWrap: true, gap: 0, align: 'flex-start', style: { rowGap: 12 } } as const;
const TEXT_PROPS = { align: 'center', numberOfLines: 2, maxFontSizeMultiplier: 1.15 } as const;

interface AvatarTileProps {
  avatar: ReactNode;
  name?: string;
  /** One line each, under the name. */
  captions?: string[];
  /** Overlaps the bottom of the avatar. */
  tag?: string | null;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
  isSelected?: boolean;
  width?: DimensionValue;
  onPress?(): void;
}

export function AvatarTile({
  avatar,
  name,
  captions = [],
  tag,
  role = 'button',
  accessibilityLabel,
  isSelected,
  width = '25%',
  onPress,
}: AvatarTileProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {avatar}
        {(isSelected || role === 'checkbox') && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </View>
      {name !== undefined && (
        <Text variant="bodyStrong" {...TEXT_PROPS} numberOfLines={1} style={{ maxWidth: '100%' }}>
          {name}
        </Text>
      )}
      {captions.map((caption, index) => (
        <Text key={index} variant="caption" color="textMuted" {...TEXT_PROPS}>
          {caption}
        </Text>
      ))}
      {tag && (
        <View style={styles.tag}>
          <Text variant="micro" maxFontSizeMultiplier={1}>
            {tag}
          </Text>
        </View>
      )}
    </>
  );
  const style = [styles.tile, { width }];
  return onPress ? (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hasHaptic
      style={style}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible={name !== undefined} style={style}>
      {content}
    </View>
  );
}

export function PlayerTile({
  round,
  playerId,
  ...tileProps
}: Omit<AvatarTileProps, 'avatar'> & { round: Round; playerId: string }): ReactNode {
  return (
    <AvatarTile
      avatar={<SideAvatars round={round} playerIds={[playerId]} size={TILE_AVATAR_SIZE} />}
      name={getSideName(round, [playerId])}
      {...tileProps}
    />
  );
}

export function EmptySlotTile(tileProps: Omit<AvatarTileProps, 'avatar'>): ReactNode {
  const avatar = (
    <View style={useStyles().emptyAvatar}>
      <Icon icon={Plus} color="textMuted" />
    </View>
  );
  return <AvatarTile avatar={avatar} {...tileProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center' },
  ring: {
    marginBottom: 3,
    padding: 1,
    borderRadius: TILE_AVATAR_SIZE,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  mark: { position: 'absolute', right: -7, bottom: -3 },
  tag: {
    position: 'absolute',
    top: TILE_AVATAR_SIZE - 8,
    paddingHorizontal: 7,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emptyAvatar: {
    width: TILE_AVATAR_SIZE,
    height: TILE_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_AVATAR_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
