import type { PlanPriority } from '@golf/domain/practice';
import { formatCount } from '@golf/domain/primitives';
import { FAULTS, type FaultCode } from '@golf/domain/skills';
import { uniq } from 'es-toolkit/array/uniq';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  CoachAvatar,
  Column,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useDiscardGuard,
} from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { PlanCard } from '../practice/plan-card.tsx';
import { usePlanActions, usePlanProposal } from '../practice/use-plans.ts';
import { useProfile } from '../profile/use-profile.ts';
import { PainPointsChecklist } from './pain-points-checklist.tsx';
import { useSavePainPoints } from './use-pain-points.ts';

const TITLE = 'Pain points';

function createPriorities(faultCodes: readonly FaultCode[]): PlanPriority[] {
  return uniq(faultCodes.map((faultCode) => FAULTS[faultCode].category)).map((category) => ({
    category,
    faultCodes: faultCodes.filter((faultCode) => FAULTS[faultCode].category === category),
    reason: 'Chosen for the pain points that you picked.',
  }));
}

function SavedPainPoints({ faultCodes }: { faultCodes: readonly FaultCode[] }): ReactNode {
  const { coachStyle } = useProfile();
  const { savePlan } = usePlanActions();
  const plan = usePlanProposal(useMemo(() => createPriorities(faultCodes), [faultCodes]));

  function openPlan(): void {
    const planId = savePlan(plan, { source: 'planner' });
    if (planId !== null) router.replace(`/plans/${planId}`);
  }

  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Row>
          <Button variant="secondary" label="Not now" onPress={navigateBack} />
          <Button label="Keep plan" style={{ flex: 1 }} onPress={openPlan} />
        </Row>
      }
    >
      <Card variant="tint">
        <Row gap={12}>
          <CoachAvatar coachStyle={coachStyle} size={52} />
          <Column flex={1}>
            <Text role="heading" variant="subheading">
              Pain points saved
            </Text>
            <Text variant="caption" color="textMuted">
              They count toward your next plans. Here is one to start with.
            </Text>
          </Column>
        </Row>
      </Card>
      <PlanCard plan={plan} />
    </Screen>
  );
}

function PainPointsForm(): ReactNode {
  const savePainPoints = useSavePainPoints();
  const [faultCodes, setFaultCodes] = useState<FaultCode[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const hasSelection = faultCodes.length > 0;
  const { discardSheet } = useDiscardGuard(hasSelection && !isSaved);
  if (isSaved) return <SavedPainPoints faultCodes={faultCodes} />;
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button
          label={hasSelection ? `Save ${formatCount(faultCodes.length, 'pain point')}` : 'Pick at least one'}
          isDisabled={!hasSelection}
          onPress={() => setIsSaved(savePainPoints(faultCodes))}
        />
      }
    >
      <Column gap={4}>
        <Text role="heading" variant="title">
          What’s costing you shots?
        </Text>
        <Text color="textMuted">Pick the worst first. Two or three is plenty.</Text>
      </Column>
      <PainPointsChecklist value={faultCodes} onChange={setFaultCodes} />
      {discardSheet}
    </Screen>
  );
}

export function PainPointsScreen(): ReactNode {
  return (
    <MembersOnly title={TITLE}>
      <PainPointsForm />
    </MembersOnly>
  );
}
