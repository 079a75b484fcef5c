import { formatDate, getItemAt } from '@golf/domain/primitives';
import { PREP_PHASE_TEXTS, type PrepDay, type PrepPhase } from '@golf/domain/tournaments';
import { parseISO } from 'date-fns/parseISO';
import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COLORS,
  Column,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';

/** For the hero surface, which is dark in both themes. They warm up toward the event. */
export const PHASE_COLORS: Record<PrepPhase, string> = {
  build: '#8ED0F5',
  sharpen: '#7FE0BC',
  rehearse: '#F7CF6B',
  taper: '#FFB3A3',
  event: COLORS.light.accent,
};
const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const WEEKS_PER_PAGE = 5;

function DayMark({ day, isSelected }: { day: PrepDay; isSelected: boolean }): ReactNode {
  const date = parseISO(day.date);
  const hasSession = day.sessionIndex !== null;
  const icon = day.savedPlan?.status === 'done' ? Check : day.phase === 'event' && Trophy;
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.mark, hasSession && { backgroundColor: PHASE_COLORS[day.phase] }]}>
        {icon ? (
          <Icon icon={icon} size={18} color="onAccent" />
        ) : (
          <Text
            variant="captionStrong"
            color={hasSession ? 'onAccent' : 'onHeroMuted'}
            maxFontSizeMultiplier={1.15}
          >
            {date.getDate() === 1 ? formatDate(date, 'shortMonth') : date.getDate()}
          </Text>
        )}
      </View>
    </View>
  );
}

interface PrepCalendarProps {
  /** From today to the event. It must not be empty. */
  days: readonly PrepDay[];
  selectedDate?: string;
  /** Without it the calendar is a decorative preview of its first page. */
  onSelect?(date: string): void;
}

/** The schedule on a hero card: a session is a disc in the color of its phase, and a rest day is a bare number. */
export function PrepCalendar({ days, selectedDate, onSelect }: PrepCalendarProps): ReactNode {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const leadingCells = Array.from({ length: parseISO(getItemAt(days, 0).date).getDay() }, () => null);
  const pages = chunk(chunk([...leadingCells, ...days], WEEKDAY_INITIALS.length), WEEKS_PER_PAGE);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const weeks = getItemAt(pages, pageIndex);
  const pageDates = compact(weeks.flat()).map(({ date }) => date);

  function renderDay(day: PrepDay): ReactNode {
    const mark = <DayMark day={day} isSelected={day.date === selectedDate} />;
    if (!onSelect || day.sessionIndex === null) return <View aria-hidden>{mark}</View>;
    const status = day.savedPlan?.status === 'done' ? ', done' : '';
    return (
      <Touchable
        role="radio"
        aria-label={`${formatDate(day.date, 'longWithWeekday')}, ${PREP_PHASE_TEXTS[day.phase].label}${status}`}
        aria-checked={day.date === selectedDate}
        hasHaptic
        onPress={() => onSelect(day.date)}
      >
        {mark}
      </Touchable>
    );
  }

  return (
    <Column>
      {onSelect && pages.length > 1 && (
        <Row gap={8} style={styles.pager}>
          <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.2} style={{ flex: 1 }}>
            {formatDate(getItemAt(pageDates, 0), 'short')} to{' '}
            {formatDate(getItemAt(pageDates, pageDates.length - 1), 'short')}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label="Earlier weeks"
            variant="onHero"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Later weeks"
            variant="onHero"
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
      <Row aria-hidden gap={0} style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, weekday) => (
          <Text
            key={weekday}
            variant="micro"
            color="onHeroMuted"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap={0} style={styles.week}>
          {WEEKDAY_INITIALS.map((_initial, weekday) => (
            <View key={weekday} style={styles.cell}>
              {week[weekday] && renderDay(week[weekday])}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { marginBottom: 8 },
  // Seven 44-point targets need part of the card's padding on a 360-point screen.
  week: { marginHorizontal: -12 },
  cell: { flex: 1, alignItems: 'center' },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: COLORS.light.onHero },
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
