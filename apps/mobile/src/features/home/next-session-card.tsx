import { sumMinutes } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { Card, Column, Icon, IconTile, Row, Text } from '../../ui/index.ts';
import { describePlanTiming } from '../practice/plan-labels.ts';
import { useOpenPlans } from '../practice/use-plans.ts';

export function NextSessionCard(): ReactNode {
  const [plan] = useOpenPlans();
  const today = toCalendarDate(useNow());
  return (
    <Card onPress={() => router.push(plan ? `/plans/${plan.id}` : '/planner')}>
      <Row gap={12}>
        <IconTile icon={CalendarDays} />
        <Column flex={1} gap={2}>
          <Text variant="overline" color="textMuted">
            Next session
          </Text>
          <Text variant="subheading">{plan?.title ?? 'Nothing planned'}</Text>
          <Text variant="caption" color="textMuted">
            {plan
              ? `${describePlanTiming(plan, today)} · ${sumMinutes(plan.items)} min · ${PRACTICE_LOCATION_LABELS[plan.location]}`
              : 'Build one for this week.'}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
