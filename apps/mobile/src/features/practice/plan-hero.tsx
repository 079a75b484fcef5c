import { listPlanEquipment, type PlanDraft } from '@golf/domain/practice';
import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, LocationPicture, RADIUS, Row, Text } from '../../ui/index.ts';
import { describePlanSetting } from './plan-labels.ts';
import { SessionChart } from './session-chart.tsx';
import { listPlanSteps } from './use-plan-progress.ts';

interface PlanHeroProps {
  plan: PlanDraft;
  overline: string;
  /** Defaults to the plan's time and location. */
  subtitle?: string;
  hasLocationPicture?: boolean;
  children?: ReactNode;
}

export function PlanHero({
  plan,
  overline,
  subtitle = describePlanSetting(plan),
  hasLocationPicture = true,
  children,
}: PlanHeroProps): ReactNode {
  return (
    <Card variant="hero" gap={14}>
      <Row align="flex-start">
        <Column flex={1} gap={2}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
            {overline}
          </Text>
          <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.2}>
            {plan.title}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {subtitle}
          </Text>
        </Column>
        {hasLocationPicture && <LocationPicture location={plan.location} style={styles.picture} />}
      </Row>
      {children}
    </Card>
  );
}

/** The hero of a plan that is still to do: its shape and what to bring. */
export function OpenPlanHero({ plan, overline }: PlanHeroProps): ReactNode {
  const equipment = listPlanEquipment(plan);
  return (
    <PlanHero plan={plan} overline={overline}>
      <SessionChart steps={listPlanSteps(plan.items, [])} isOnHero />
      {equipment.length > 0 && (
        <Row gap={8} align="flex-start">
          <Icon icon={Backpack} size={17} color="accent" />
          <Text variant="caption" color="onHero">
            Bring: {equipment.join(' · ')}
          </Text>
        </Row>
      )}
    </PlanHero>
  );
}

const styles = StyleSheet.create({ picture: { width: 76, height: 68, borderRadius: RADIUS.control } });
