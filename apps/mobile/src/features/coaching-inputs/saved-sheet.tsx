import type { Category } from '@golf/domain/skills';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button, Row, Sheet, Text } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { PlanCard } from '../practice/plan-card.tsx';
import { usePlanActions, usePlanProposal } from '../practice/use-plans.ts';

interface SavedSheetProps {
  title: string;
  /** Those of the entry that was just saved. */
  categories: readonly Category[];
  onClose(): void;
}

/** Confirms a saved entry, with a plan for what it reported. */
export function SavedSheet({ title, categories, onClose }: SavedSheetProps): ReactNode {
  const { priorities } = useDiagnosis();
  const { savePlan } = usePlanActions();
  const plan = usePlanProposal(
    useMemo(
      () => priorities.filter(({ category }) => categories.includes(category)),
      [priorities, categories],
    ),
  );

  function openPlan(): void {
    onClose();
    const planId = savePlan(plan, { source: 'planner' });
    if (planId !== null) router.push(`/plans/${planId}`);
  }

  const footer = (
    <Row>
      <Button variant="secondary" label="Not now" onPress={onClose} />
      <Button label="Keep plan" style={{ flex: 1 }} onPress={openPlan} />
    </Row>
  );
  return (
    <Sheet isOpen title={title} footer={footer} onClose={onClose}>
      <Text color="textMuted">This counts toward your next plans. Here is one to start with.</Text>
      <PlanCard plan={plan} />
    </Sheet>
  );
}
