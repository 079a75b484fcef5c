import {
  choosePracticeLocation,
  generatePracticePlan,
  type PlanDraft,
  type PlanPriority,
  type PlanRequest,
} from '@golf/domain/practice';
import {
  CATEGORIES,
  FAULT_CODES,
  FAULTS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATIONS,
  type FaultCode,
} from '@golf/domain/skills';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useServices } from '../../services/services.ts';
import { Button, IconButton, Row, Screen, ScreenHeader, useAndroidBack } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { PlanDrills } from './plan-drills.tsx';
import { OpenPlanHero } from './plan-hero.tsx';
import { filterCategoriesAt, PlannerForm, type PlannerOptions } from './planner-form.tsx';
import { usePlanActions, usePlanDefaults } from './use-plans.ts';

/** A link can preset the form. An invalid value falls back to the golfer's default. */
const searchParamsSchema = z.object({
  category: z.enum(CATEGORIES).optional().catch(undefined),
  faultCode: z.enum(FAULT_CODES).optional().catch(undefined),
  location: z.enum(PRACTICE_LOCATIONS).optional().catch(undefined),
  minutes: z.coerce
    .number()
    .int()
    .min(MIN_PRACTICE_MINUTES)
    .max(MAX_PRACTICE_MINUTES)
    .optional()
    .catch(undefined),
});

function createInitialOptions(
  searchParams: z.infer<typeof searchParamsSchema>,
  defaults: PlanRequest,
): PlannerOptions {
  const {
    category,
    minutes = defaults.minutes,
    location = choosePracticeLocation(category, defaults.location),
  } = searchParams;
  return {
    minutes,
    location,
    categories: filterCategoriesAt(category ? [category] : [], location),
    ignoresLimitations: false,
  };
}

/** Makes `faultCode` the only fault of its category. Its drills then name it as their reason. */
function promoteFault(priorities: readonly PlanPriority[], faultCode: FaultCode | undefined): PlanPriority[] {
  return priorities.map((priority) =>
    faultCode && FAULTS[faultCode].category === priority.category
      ? { ...priority, faultCodes: [faultCode], reason: '' }
      : priority,
  );
}

function Planner(): ReactNode {
  const { createId } = useServices();
  const searchParams = searchParamsSchema.parse(useLocalSearchParams());
  const defaults = usePlanDefaults();
  const priorities = promoteFault(useDiagnosis().priorities, searchParams.faultCode);
  const { savePlan } = usePlanActions();
  const [planId] = useState(createId);
  const [options, setOptions] = useState(() => createInitialOptions(searchParams, defaults));
  const [draft, setDraft] = useState<PlanDraft | null>(null);
  const { minutes, location, categories, ignoresLimitations } = options;
  useAndroidBack(draft ? () => setDraft(null) : null);

  function buildPlan(overrides: Partial<PlanRequest> = {}): PlanDraft {
    const hasFocus = categories.length > 0;
    return generatePracticePlan({
      ...defaults,
      minutes,
      location,
      limitations: ignoresLimitations ? [] : defaults.limitations,
      priorities: hasFocus ? priorities.filter(({ category }) => categories.includes(category)) : priorities,
      maxFocusCount: hasFocus ? categories.length : undefined,
      ...overrides,
    });
  }

  if (!draft) {
    const preview = buildPlan();
    return (
      <Screen
        contentKey="form"
        header={<ScreenHeader title="Build a plan" />}
        footer={<Button label="Build my plan" onPress={() => setDraft(preview)} />}
      >
        <PlannerForm value={options} preview={preview} onChange={setOptions} />
      </Screen>
    );
  }

  const saveAndOpen = (path: string): void => {
    if (savePlan(draft, { id: planId, source: 'planner', ignoresLimitations })) router.replace(path);
  };
  const shuffleDrills = (): void =>
    setDraft(buildPlan({ seed: createId(), recentDrillIds: draft.items.map((item) => item.drillId) }));

  return (
    <Screen
      contentKey="plan"
      header={
        <ScreenHeader
          title="Your plan"
          leading={<IconButton icon={ChevronLeft} label="Back" onPress={() => setDraft(null)} />}
          trailing={<IconButton icon={Shuffle} label="Try other drills" onPress={shuffleDrills} />}
        />
      }
      footer={
        <Row>
          <Button
            variant="secondary"
            label="Save"
            accessibilityLabel="Save for later"
            onPress={() => saveAndOpen(`/plans/${planId}`)}
          />
          <Button
            icon={Play}
            label="Start"
            style={{ flex: 1 }}
            onPress={() => saveAndOpen(`/plans/${planId}/session`)}
          />
        </Row>
      }
    >
      <OpenPlanHero plan={draft} overline="Built for you" />
      <PlanDrills
        plan={draft}
        ignoresLimitations={ignoresLimitations}
        onChangeItems={(items) => setDraft({ ...draft, items })}
      />
    </Screen>
  );
}

export function PlannerScreen(): ReactNode {
  return (
    <MembersOnly title="Build a plan">
      <Planner />
    </MembersOnly>
  );
}
