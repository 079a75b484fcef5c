import { countCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import {
  RECURRENCE_DAY_COUNT,
  RECURRENCE_WINDOW_DAYS,
  type Breakthrough,
  type RecurringFault,
} from '@golf/domain/progress';
import { FAULTS } from '@golf/domain/skills';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  CATEGORY_COLORS,
  CategoryTile,
  Column,
  createThemedStyles,
  IconTile,
  ListRow,
} from '../../ui/index.ts';
import { openPlanner } from '../diagnosis/open-planner.ts';
import { formatPastDate } from './format-past-date.ts';
import { TitledCard } from './titled-card.tsx';

const BREAKTHROUGH_COUNT = 3;
const DOT_SIZE = 10;

export function BreakthroughsCard({
  breakthroughs,
  now,
}: {
  breakthroughs: readonly Breakthrough[];
  now: Date;
}): ReactNode {
  if (breakthroughs.length === 0)
    return (
      <TitledCard
        title="Breakthroughs"
        caption="Beat your best round or drill score, pass a loop stage or clear a swing fault, and it shows here."
      />
    );
  return (
    <TitledCard title="Breakthroughs">
      <Column>
        {uniqBy(breakthroughs, ({ kind }) => kind)
          .slice(0, BREAKTHROUGH_COUNT)
          .map(({ id, title, detail, occurredAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${detail} · ${formatPastDate(new Date(occurredAt), now)}`}
              leading={<IconTile icon={Sparkles} size={40} color="onAccent" backgroundColor="accent" />}
            />
          ))}
      </Column>
      <Button
        variant="secondary"
        size="small"
        label="All breakthroughs"
        onPress={() => router.setParams({ section: 'history', filter: 'breakthrough' })}
      />
    </TitledCard>
  );
}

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
  const caption =
    faults.length === 0
      ? `Nothing right now. A fault shows here once it comes up on ${RECURRENCE_DAY_COUNT} days in ${RECURRENCE_WINDOW_DAYS}.`
      : 'From your swings, recaps, pain points and lesson notes.';
  return (
    <TitledCard title="Keeps returning" caption={caption}>
      {faults.map((fault) => (
        <FaultRow key={fault.faultCode} {...fault} now={now} />
      ))}
    </TitledCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 2,
    marginLeft: 52,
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
