import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Icon, RADIUS, Text, Touchable } from '../../ui/index.ts';

const CHOICE_LETTERS = 'ABC';

interface ChoiceProps {
  index: number;
  label: string;
  isChosen: boolean;
}

function LetterMark({ index, isFilled }: { index: number; isFilled: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isFilled && styles.chosenMark]}>
      <Text variant="captionStrong" color={isFilled ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
        {CHOICE_LETTERS.charAt(index)}
      </Text>
    </View>
  );
}

export function OutcomeMark({ isCorrect }: { isCorrect: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isCorrect ? styles.correctMark : styles.wrongMark]}>
      <Icon icon={isCorrect ? Check : X} size={18} color="surface" />
    </View>
  );
}

export function SelectableChoice({
  index,
  label,
  isChosen,
  onPress,
}: ChoiceProps & { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      hasHaptic
      style={[styles.row, isChosen && styles.chosenRow]}
      onPress={onPress}
    >
      <LetterMark index={index} isFilled={isChosen} />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

export function GradedChoice({
  index,
  label,
  isChosen,
  isCorrect,
}: ChoiceProps & { isCorrect: boolean }): ReactNode {
  const styles = useStyles();
  if (!isCorrect && !isChosen)
    return (
      <View accessible style={styles.row}>
        <LetterMark index={index} isFilled={false} />
        <Text color="textMuted">{label}</Text>
      </View>
    );
  const caption = isCorrect ? 'Correct answer' : 'Your answer';
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${label}`}
      style={[styles.row, isCorrect ? styles.correctRow : styles.wrongRow]}
    >
      <OutcomeMark isCorrect={isCorrect} />
      <Column flex={1}>
        <Text variant="micro" color={isCorrect ? 'positive' : 'danger'}>
          {caption}
        </Text>
        <Text variant="bodyStrong">{label}</Text>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosenRow: { borderColor: colors.primary, backgroundColor: colors.tint },
  correctRow: { borderColor: colors.positive, backgroundColor: colors.tint },
  wrongRow: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  mark: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  chosenMark: { backgroundColor: colors.primary },
  correctMark: { backgroundColor: colors.positive },
  wrongMark: { backgroundColor: colors.danger },
}));
