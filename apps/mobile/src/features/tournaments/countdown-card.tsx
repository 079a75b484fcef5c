import { formatCount } from '@golf/domain/primitives';
import {
  describeCountdown,
  PREP_PHASE_TEXTS,
  PREP_PHASES,
  type PrepSchedule,
  type Tournament,
} from '@golf/domain/tournaments';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Row, Text, useTheme } from '../../ui/index.ts';
import { formatEventDate } from './prep-text.ts';

interface CountdownCardProps {
  tournament: Pick<Tournament, 'name' | 'date'>;
  schedule: PrepSchedule;
  today: string;
}

export function CountdownCard({
  tournament,
  schedule: { days, completedSessionCount },
  today,
}: CountdownCardProps): ReactNode {
  const { colors } = useTheme();
  const remainingPhases = PREP_PHASES.filter((phase) => phase !== 'event')
    .map((phase) => ({ phase, dayCount: days.filter((day) => day.phase === phase).length }))
    .filter(({ dayCount }) => dayCount > 0);
  return (
    <Card variant="hero" gap={16}>
      <Column gap={4}>
        <Text variant="overline" color="accent">
          {tournament.name}
        </Text>
        <Text role="heading" variant="largeTitle" color="onHero" maxFontSizeMultiplier={1.2}>
          {describeCountdown(days.length - 1)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {formatEventDate(tournament.date, today)}
          {completedSessionCount > 0 && ` · ${formatCount(completedSessionCount, 'session')} done`}
        </Text>
      </Column>
      {remainingPhases.length > 0 && (
        <Row gap={6} align="flex-start">
          {remainingPhases.map(({ phase, dayCount }, index) => (
            <Column key={phase} flex={1}>
              <View
                style={{
                  height: 6,
                  marginBottom: 6,
                  borderRadius: 3,
                  backgroundColor: index === 0 ? colors.accent : colors.heroControl,
                }}
              />
              <Text
                variant="captionStrong"
                color={index === 0 ? 'accent' : 'onHero'}
                maxFontSizeMultiplier={1.1}
              >
                {PREP_PHASE_TEXTS[phase].label}
              </Text>
              <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
                {formatCount(dayCount, 'day')}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
