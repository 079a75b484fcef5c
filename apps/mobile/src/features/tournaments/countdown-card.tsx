import { formatCount } from '@golf/domain/primitives';
import {
  describeCountdown,
  PREP_PHASE_TEXTS,
  PREP_PHASES,
  type PrepSchedule,
  type Tournament,
} from '@golf/domain/tournaments';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Row, Text } from '../../ui/index.ts';
import { PHASE_COLORS, PrepCalendar } from './prep-calendar.tsx';
import { formatEventDate } from './prep-text.ts';

function PhaseLegend({ days }: Pick<PrepSchedule, 'days'>): ReactNode {
  const remainingPhases = PREP_PHASES.filter((phase) => phase !== 'event')
    .map((phase) => ({ phase, dayCount: days.filter((day) => day.phase === phase).length }))
    .filter(({ dayCount }) => dayCount > 0);
  return (
    <Row gap={6} align="flex-start">
      {remainingPhases.map(({ phase, dayCount }) => (
        <Column key={phase} flex={1}>
          <View
            style={{ height: 5, marginBottom: 6, borderRadius: 3, backgroundColor: PHASE_COLORS[phase] }}
          />
          <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.1}>
            {PREP_PHASE_TEXTS[phase].label}
          </Text>
          <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
            {formatCount(dayCount, 'day')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface EventProps {
  tournament: Pick<Tournament, 'name' | 'date'>;
  schedule: PrepSchedule;
  today: string;
}

export function EventHeading({
  tournament,
  schedule,
  today,
  title,
}: EventProps & { title: string }): ReactNode {
  const { completedSessionCount } = schedule;
  return (
    <Column gap={2}>
      <Text variant="overline" color="accent">
        {tournament.name}
      </Text>
      <Text role="heading" variant="largeTitle" color="onHero" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {formatEventDate(tournament.date, today)}
        {completedSessionCount > 0 && ` · ${formatCount(completedSessionCount, 'session')} done`}
      </Text>
    </Column>
  );
}

interface CountdownCardProps extends EventProps, Omit<ComponentProps<typeof PrepCalendar>, 'days'> {
  children?: ReactNode;
  onPress?(): void;
}

/** The days to go, over the calendar of the days that remain. */
export function CountdownCard({ children, onPress, ...props }: CountdownCardProps): ReactNode {
  const { days } = props.schedule;
  return (
    <Card variant="hero" gap={14} onPress={onPress}>
      <EventHeading {...props} title={describeCountdown(days.length - 1)} />
      {days.length > 1 && (
        <>
          <PrepCalendar days={days} selectedDate={props.selectedDate} onSelect={props.onSelect} />
          <PhaseLegend days={days} />
        </>
      )}
      {children}
    </Card>
  );
}
