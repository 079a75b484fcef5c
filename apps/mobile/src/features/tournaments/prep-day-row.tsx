import { formatDate } from '@golf/domain/primitives';
import { getSessionPlan, PREP_PHASE_TEXTS, type PrepContext, type PrepDay } from '@golf/domain/tournaments';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, ListRow, Row, Text } from '../../ui/index.ts';
import { DateTile } from './date-tile.tsx';
import { summarizeSession } from './prep-text.ts';

interface PrepDayRowProps {
  day: PrepDay;
  /** Undefined for today, which is the first row. */
  previousDay: PrepDay | undefined;
  context: PrepContext;
  onOpen(): void;
}

function SessionRow({ day, previousDay, context, onOpen }: PrepDayRowProps): ReactNode {
  const plan = useMemo(() => getSessionPlan(context, day), [context, day]);
  return (
    <Card style={styles.session}>
      <ListRow
        title={plan.title}
        subtitle={`${previousDay ? '' : 'Today · '}${summarizeSession(plan)}`}
        leading={
          <DateTile date={day.date} caption="weekday" tone={day.phase === 'event' ? 'accent' : 'positive'} />
        }
        trailing={day.savedPlan?.status === 'done' && <Badge tone="positive" icon={Check} label="Done" />}
        onPress={onOpen}
      />
    </Card>
  );
}

/** One day of the schedule, under a heading when it begins a phase or a month. */
export function PrepDayRow(props: PrepDayRowProps): ReactNode {
  const { day, previousDay } = props;
  const { label, purpose } = PREP_PHASE_TEXTS[day.phase];
  const startsPhase = previousDay?.phase !== day.phase;
  return (
    <Column gap={8} style={styles.day}>
      {(startsPhase || day.date.endsWith('-01')) && (
        <Column style={styles.heading}>
          <Text role="heading" variant="overline" color="primary">
            {label} · {formatDate(day.date, 'monthAndYear')}
          </Text>
          {startsPhase && (
            <Text variant="caption" color="textMuted">
              {purpose}
            </Text>
          )}
        </Column>
      )}
      {day.sessionIndex === null ? (
        <Row gap={12} style={styles.rest}>
          <DateTile date={day.date} caption="weekday" tone="neutral" />
          <Text color="textMuted" style={styles.restText}>
            Rest day
          </Text>
          <Icon icon={Moon} size={18} color="textMuted" />
        </Row>
      ) : (
        <SessionRow {...props} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 8 },
  heading: { paddingTop: 8, gap: 2 },
  session: { paddingVertical: 0, paddingHorizontal: 10 },
  rest: { paddingHorizontal: 11 },
  restText: { flex: 1 },
});
