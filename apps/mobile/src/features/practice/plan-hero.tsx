import { sumMinutes, type PlanDraft } from '@golf/domain/practice';
import { formatCount } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Badge, Card, Column, PRACTICE_LOCATION_ICONS, Row, Text } from '../../ui/index.ts';

interface PlanHeroProps {
  plan: PlanDraft;
  overline: string;
  children?: ReactNode;
}

export function PlanHero({ plan, overline, children }: PlanHeroProps): ReactNode {
  return (
    <Card variant="hero">
      <Column gap={4}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {plan.title}
        </Text>
      </Column>
      <Row gap={6} canWrap>
        <Badge tone="onHero" icon={Clock} label={`${sumMinutes(plan.items)} min`} />
        <Badge
          tone="onHero"
          icon={PRACTICE_LOCATION_ICONS[plan.location]}
          label={PRACTICE_LOCATION_LABELS[plan.location]}
        />
        <Badge tone="onHero" label={formatCount(plan.items.length, 'drill')} />
      </Row>
      {children}
    </Card>
  );
}
