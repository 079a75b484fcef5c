import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface OptionProps {
  title: string;
  /** A picture, avatar or icon. */
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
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

/** A full-width choice with a sentence of explanation. */
export function OptionCard({
  title,
  description,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionProps & { description?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hasHaptic
      style={[styles.option, styles.card, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      {leading}
      <Column flex={1} gap={2}>
        <Text variant="subheading">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

/** A pictured choice. Two fit side by side in a `Row` with `canWrap`. */
export function OptionTile({ title, leading, role = 'radio', isSelected, onPress }: OptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hasHaptic
      style={[styles.option, styles.tile, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      {leading}
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.tileMark}>
        <SelectionMark role={role} isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', gap: 10 },
  tileMark: { position: 'absolute', top: 12, right: 12 },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkboxMark: { borderRadius: 8 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
