import { formatDate, toCalendarDate } from '@golf/domain/primitives';
import type { TimelineItem } from '@golf/domain/progress';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text } from '../../ui/index.ts';
import { TimelineCard } from './timeline-cards.tsx';

/** A round keeps the day on which it was played, in any time zone. */
function getCalendarDate(item: TimelineItem): string {
  return item.type === 'round'
    ? item.finishedRound.round.playedOn
    : toCalendarDate(new Date(item.occurredAt));
}

interface TimelineRowProps {
  item: TimelineItem;
  /** The row above. A day or month is labeled only where it differs from that row's. */
  previousItem: TimelineItem | undefined;
}

export function TimelineRow({ item, previousItem }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const date = parseISO(getCalendarDate(item));
  const isNewMonth = !previousItem || !isSameMonth(parseISO(getCalendarDate(previousItem)), date);
  const isNewDay = !previousItem || getCalendarDate(previousItem) !== getCalendarDate(item);
  return (
    <>
      {isNewMonth && (
        <Text role="heading" variant="subheading" style={styles.month}>
          {formatDate(date, 'monthAndYear')}
        </Text>
      )}
      <Row align="stretch">
        <Column align="center" style={styles.gutter}>
          {isNewDay && (
            <Column accessible align="center" style={styles.day}>
              <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2}>
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text variant="heading" maxFontSizeMultiplier={1}>
                {date.getDate()}
              </Text>
            </Column>
          )}
          <View style={styles.connector} />
        </Column>
        <View style={styles.content}>
          <TimelineCard item={item} />
        </View>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: { paddingTop: 14, paddingBottom: 10 },
  gutter: { width: 32 },
  day: { paddingVertical: 4 },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, paddingBottom: 10 },
}));
