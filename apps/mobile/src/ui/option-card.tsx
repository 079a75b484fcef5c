import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface OptionProps {
  title: string;
  description?: string;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a choice that leads on. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function SelectionMark({
  role = 'radio',
  isSelected,
}: Pick<OptionProps, 'role' | 'isSelected'>): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.mark, role === 'checkbox' && styles.checkboxMark, isSelected && styles.selectedMark]}
    >
      {isSelected && <Icon icon={Check} size={15} color="onPrimary" />}
    </View>
  );
}

function OptionFrame({
  role = 'radio',
  isSelected,
  isDisabled,
  style,
  children,
  onPress,
}: Omit<OptionProps, 'title'> & { style: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hasHaptic
      style={[styles.option, style, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

/** A full-width choice with a sentence of explanation. `leading` is an avatar or icon. */
export function OptionCard({
  title,
  description,
  leading,
  ...frameProps
}: OptionProps & { leading?: ReactNode }): ReactNode {
  return (
    <OptionFrame style={useStyles().card} {...frameProps}>
      {leading}
      <Column flex={1} gap={2}>
        <Text variant="subheading">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <SelectionMark role={frameProps.role} isSelected={frameProps.isSelected} />
    </OptionFrame>
  );
}

const NARROW_TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.15 } as const;

interface PictureTileProps extends OptionProps {
  /** Fills the top of the tile. */
  picture: ReactNode;
  pictureHeight?: number;
  /** How many tiles fit side by side in a `Row` with `canWrap`. */
  columnCount?: 2 | 3;
}

/** A pictured choice. Its text scales only as far as a word fits the tile's width. */
export function PictureTile({
  title,
  description,
  picture,
  columnCount = 2,
  pictureHeight = columnCount === 2 ? 92 : 64,
  ...frameProps
}: PictureTileProps): ReactNode {
  const styles = useStyles();
  const { role, isSelected } = frameProps;
  const isNarrow = columnCount === 3;
  const textProps = isNarrow ? NARROW_TEXT_PROPS : { maxFontSizeMultiplier: 1.3 };
  return (
    <OptionFrame style={[styles.tile, { flexBasis: isNarrow ? '28%' : '40%' }]} {...frameProps}>
      <View style={{ height: pictureHeight }}>{picture}</View>
      <Column gap={2} style={isNarrow ? styles.narrowLabel : styles.label}>
        <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'} {...textProps}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted" {...textProps}>
            {description}
          </Text>
        )}
      </Column>
      {(isSelected || role === 'checkbox') && (
        <View style={styles.tileMark}>
          <SelectionMark role={role} isSelected={isSelected} />
        </View>
      )}
    </OptionFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  tile: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  label: { paddingHorizontal: 12, paddingVertical: 10 },
  narrowLabel: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 8 },
  tileMark: { position: 'absolute', top: 8, right: 8 },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkboxMark: { borderRadius: 8 },
  selectedMark: { borderColor: colors.tint, backgroundColor: colors.primary },
}));
