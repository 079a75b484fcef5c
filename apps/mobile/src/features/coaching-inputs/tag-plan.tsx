import { groupTags, type NoteTag } from '@golf/domain/history';
import type { PlanDraft, PlanPriority } from '@golf/domain/practice';
import { FAULTS } from '@golf/domain/skills';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button, Row, Sheet, Text } from '../../ui/index.ts';
import { PlanCard } from '../practice/plan-card.tsx';
import { usePlanActions, usePlanProposal } from '../practice/use-plans.ts';

function createPriorities(tags: readonly NoteTag[]): PlanPriority[] {
  const { categories, faultCodes } = groupTags(tags);
  return categories.map((category) => ({
    category,
    faultCodes: faultCodes.filter((faultCode) => FAULTS[faultCode].category === category),
    reason: 'Chosen for what you told your coach.',
  }));
}

/** Returns an unsaved plan for `tags`, which should keep their identity between renders. */
export function useTagPlan(tags: readonly NoteTag[]): PlanDraft {
  return usePlanProposal(useMemo(() => createPriorities(tags), [tags]));
}

interface KeepPlanButtonsProps {
  plan: PlanDraft;
  onDecline(): void;
  /** Called after `plan` is saved. */
  onKeep(planId: string): void;
}

export function KeepPlanButtons({ plan, onDecline, onKeep }: KeepPlanButtonsProps): ReactNode {
  const { savePlan } = usePlanActions();

  function keepPlan(): void {
    const planId = savePlan(plan, { source: 'planner' });
    if (planId !== null) onKeep(planId);
  }

  return (
    <Row>
      <Button variant="secondary" label="Not now" onPress={onDecline} />
      <Button label="Keep plan" style={{ flex: 1 }} onPress={keepPlan} />
    </Row>
  );
}

interface TagPlanSheetProps {
  title: string;
  tags: readonly NoteTag[];
  onClose(): void;
}

/** Offers a plan for the `tags` of a saved entry. */
export function TagPlanSheet({ title, tags, onClose }: TagPlanSheetProps): ReactNode {
  const plan = useTagPlan(tags);

  function openPlan(planId: string): void {
    onClose();
    router.push(`/plans/${planId}`);
  }

  return (
    <Sheet
      isOpen
      title={title}
      footer={<KeepPlanButtons plan={plan} onDecline={onClose} onKeep={openPlan} />}
      onClose={onClose}
    >
      <Text color="textMuted">What you tell your coach shapes your plans. Here is one to start with.</Text>
      <PlanCard plan={plan} />
    </Sheet>
  );
}
