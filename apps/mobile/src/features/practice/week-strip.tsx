import { addCalendarDays, formatDate } from '@golf/domain/primitives';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';
import { formatDay } from './format-day.ts';

interface WeekStripProps {
  today: string;
  value: string | null;
  /** The days that already have another plan. */
  plannedDates: readonly (string | null)[];
  onChange(date: string): void;
}

/** Chooses one of the seven days from `today`. */
export function WeekStrip({ today, value, plannedDates, onChange }: WeekStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Day" gap={0} style={styles.strip}>
      {range(7).map((dayOffset) => {
        const date = addCalendarDays(today, dayOffset);
        const isSelected = date === value;
        const hasOtherPlan = plannedDates.includes(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={`${formatDay(date, today)}${hasOtherPlan ? ', has another plan' : ''}`}
            aria-checked={isSelected}
            hasHaptic
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => onChange(date)}
          >
            <Text variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1.2}>
              {date === today ? 'Today' : formatDate(date, 'shortWeekday')}
            </Text>
            <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
              {parseISO(date).getDate()}
            </Text>
            {hasOtherPlan && <View style={styles.dot} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    padding: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  day: { flex: 1, alignItems: 'center', paddingVertical: 14, borderRadius: RADIUS.card - 4 },
  selectedDay: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
  },
}));
