import { countCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import { RECURRENCE_DAY_COUNT, RECURRENCE_WINDOW_DAYS, type RecurringFault } from '@golf/domain/progress';
import { FAULTS } from '@golf/domain/skills';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  CATEGORY_COLORS,
  CategoryTile,
  Column,
  createThemedStyles,
  ListRow,
  Row,
  Text,
} from '../../ui/index.ts';
import { openPlanner } from '../diagnosis/open-planner.ts';
import { TitledCard } from './titled-card.tsx';

const DOT_SIZE = 10;
/** Aligns a track with the text of its row. */
const TRACK_INSET = 52;

function FaultRow({ faultCode, calendarDates, now }: RecurringFault & { now: Date }): ReactNode {
  const styles = useStyles();
  const { label, category } = FAULTS[faultCode];
  const today = toCalendarDate(now);
  return (
    <Column>
      <ListRow
        title={label}
        subtitle={`On ${calendarDates.length} of the last ${RECURRENCE_WINDOW_DAYS} days`}
        leading={<CategoryTile category={category} size={40} />}
        onPress={() => openPlanner(category, faultCode)}
      />
      <View aria-hidden style={styles.track}>
        {calendarDates.map((calendarDate) => (
          <View
            key={calendarDate}
            style={[
              styles.dot,
              {
                right: `${(100 * countCalendarDays(calendarDate, today)) / RECURRENCE_WINDOW_DAYS}%`,
                backgroundColor: CATEGORY_COLORS[category],
              },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

export function RecurringFaultsCard({
  faults,
  now,
}: {
  faults: readonly RecurringFault[];
  now: Date;
}): ReactNode {
  const styles = useStyles();
  const caption =
    faults.length === 0
      ? `Nothing right now. A fault shows here once it comes up on ${RECURRENCE_DAY_COUNT} days in ${RECURRENCE_WINDOW_DAYS}.`
      : 'From your swings, recaps, pain points and lesson notes.';
  return (
    <TitledCard title="Keeps returning" caption={caption}>
      {faults.map((fault) => (
        <FaultRow key={fault.faultCode} {...fault} now={now} />
      ))}
      {faults.length > 0 && (
        <Row aria-hidden justify="space-between" style={styles.axis}>
          {[`${RECURRENCE_WINDOW_DAYS} days ago`, 'Today'].map((label) => (
            <Text key={label} variant="micro" color="textMuted">
              {label}
            </Text>
          ))}
        </Row>
      )}
    </TitledCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  axis: { marginLeft: TRACK_INSET },
  track: {
    height: 2,
    marginLeft: TRACK_INSET,
    marginRight: DOT_SIZE / 2,
    marginBottom: 6,
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginRight: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
}));
