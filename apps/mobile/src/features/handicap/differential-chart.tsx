import { RECENT_DIFFERENTIAL_COUNT } from '@golf/domain/handicap';
import { range } from 'es-toolkit/math/range';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Icon, Row, Text } from '../../ui/index.ts';
import type { HandicapData } from './handicap-data.ts';

const MIN_BAR_HEIGHT = 26;
const MAX_BAR_HEIGHT = 96;

/** One bar per differential, oldest first, and an empty slot for each of the 20 still to come. */
export function DifferentialChart({ recentEntries, countingEntries, outlook }: HandicapData): ReactNode {
  const styles = useStyles();
  const differentials = recentEntries.map((entry) => entry.scoreDifferential);
  const minDifferential = Math.min(...differentials);
  const heightPerStroke =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(1, Math.max(...differentials) - minDifferential);
  return (
    <Column
      accessible
      role="img"
      aria-label={`Your last ${recentEntries.length} differentials, with the lowest ${countingEntries.length} marked`}
      gap={8}
    >
      <Row gap={2} align="flex-end">
        {[...recentEntries].reverse().map((entry) => {
          const isCounting = countingEntries.includes(entry);
          const height = MIN_BAR_HEIGHT + (entry.scoreDifferential - minDifferential) * heightPerStroke;
          return (
            <Column key={entry.id} flex={1} align="center" gap={2}>
              {entry === outlook?.expiringEntry && <Icon icon={X} size={12} color="danger" />}
              <View style={[styles.bar, isCounting && styles.countingBar, { height }]}>
                {isCounting && <Icon icon={Check} size={10} color="onPrimary" />}
              </View>
            </Column>
          );
        })}
        {range(RECENT_DIFFERENTIAL_COUNT - recentEntries.length).map((index) => (
          <View key={index} style={styles.emptySlot} />
        ))}
      </Row>
      <Row justify="space-between">
        <Text
          variant="micro"
          color={outlook?.expiringEntry ? 'danger' : 'textMuted'}
          maxFontSizeMultiplier={1.2}
        >
          {outlook?.expiringEntry ? 'Drops out next' : 'Oldest'}
        </Text>
        <Row gap={2}>
          <Icon icon={Check} size={12} color="primary" />
          <Text variant="micro" color="primary" maxFontSizeMultiplier={1.2}>
            Lowest {countingEntries.length}
          </Text>
        </Row>
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2}>
          {outlook?.expiringEntry ? 'Latest' : `${recentEntries.length} of ${RECENT_DIFFERENTIAL_COUNT}`}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 4,
    borderRadius: 5,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  countingBar: { backgroundColor: colors.primary, opacity: 1 },
  emptySlot: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.surfaceMuted },
}));
