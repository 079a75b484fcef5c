import { getScoreName } from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import { memo, type ReactNode } from 'react';

import { createThemedStyles, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { MAX_CONTROL_TEXT_SCALE, SCORING_CONTROL_SIZE } from './layout-metrics.ts';

/** Returns birdie to triple bogey. */
export function getQuickScores(par: number): number[] {
  return range(par - 1, par + 4);
}

interface ScoreKeyProps {
  text: string;
  caption?: string;
  label: string;
  role?: 'radio' | 'button';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A large key that shares its row equally with the others. */
export function ScoreKey({
  text,
  caption,
  label,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: ScoreKeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      hasHaptic
      style={[styles.key, isSelected && styles.selectedKey]}
      onPress={onPress}
    >
      <Text
        variant="heading"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      >
        {text}
      </Text>
      {caption !== undefined && (
        <Text
          variant="micro"
          color={isSelected ? 'onPrimary' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

export const StrokesKey = memo(function StrokesKey({
  strokes,
  par,
  onSelect,
  ...keyProps
}: Pick<ScoreKeyProps, 'isSelected' | 'isDisabled'> & {
  strokes: number;
  par: number;
  onSelect(changes: { strokes: number }): void;
}): ReactNode {
  const name = getScoreName(strokes - par);
  return (
    <ScoreKey
      {...keyProps}
      text={String(strokes)}
      caption={name}
      label={`${strokes}, ${name}`}
      onPress={() => onSelect({ strokes })}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    minHeight: SCORING_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedKey: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
