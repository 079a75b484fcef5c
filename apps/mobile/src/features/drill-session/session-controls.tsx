import { getQualityLabel } from '@golf/domain/practice';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '../../ui/index.ts';

const QUALITY_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

export function QualityPicker({
  value,
  onChange,
}: {
  value: number | null;
  onChange(quality: number): void;
}): ReactNode {
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
          How did it go?
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {value === null ? '1 rough, 5 dialed in' : getQualityLabel(value)}
        </Text>
      </Row>
      <SegmentedControl
        label="Quality, from 1 to 5"
        options={QUALITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

/** Narrow enough to share the footer, where it needs no scrolling. */
export function PainButton({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="This hurts" style={styles.painButton} onPress={onPress}>
      <Icon icon={HeartPulse} size={20} color="danger" />
      <Text variant="micro" color="danger" maxFontSizeMultiplier={1.1}>
        This hurts
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  painButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 78,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerSurface,
  },
}));
