import { formatCount } from '@golf/domain/primitives';
import type { FaultCode } from '@golf/domain/skills';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  CoachAvatar,
  Column,
  ListCard,
  navigateBack,
  Screen,
  ScreenHeader,
  Text,
  useDiscardGuard,
} from '../../ui/index.ts';
import { KeepPlanButtons, useTagPlan } from '../coaching-inputs/tag-plan.tsx';
import { TagRow } from '../coaching-inputs/tag-row.tsx';
import { MembersOnly } from '../membership/members-only.tsx';
import { PlanCard } from '../practice/plan-card.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { PainPointsChecklist } from './pain-points-checklist.tsx';
import { usePainPointsDraft } from './use-pain-points-draft.ts';

const TITLE = 'Pain points';

function SavedPainPoints({ faultCodes }: { faultCodes: readonly FaultCode[] }): ReactNode {
  const { coachStyle } = useProfile();
  const plan = useTagPlan(faultCodes);
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <KeepPlanButtons
          plan={plan}
          onDecline={navigateBack}
          onKeep={(planId) => router.replace(`/plans/${planId}`)}
        />
      }
    >
      <Card variant="hero" gap={4} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <CoachAvatar coachStyle={coachStyle} size={72} />
        <Text role="heading" variant="heading" color="onHero" align="center">
          Pain points saved
        </Text>
        <Text color="onHeroMuted" align="center">
          They count toward your next plans. Here is one to start with.
        </Text>
      </Card>
      <ListCard>
        {faultCodes.map((faultCode) => (
          <TagRow key={faultCode} tag={faultCode} />
        ))}
      </ListCard>
      <PlanCard plan={plan} />
    </Screen>
  );
}

function PainPointsForm(): ReactNode {
  const { tags, setTags, hasChanges, saveNote } = usePainPointsDraft();
  const [savedFaultCodes, setSavedFaultCodes] = useState<FaultCode[] | null>(null);
  const { discardSheet } = useDiscardGuard(hasChanges);
  if (savedFaultCodes) return <SavedPainPoints faultCodes={savedFaultCodes} />;
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button
          label={hasChanges ? `Save ${formatCount(tags.length, 'pain point')}` : 'Pick at least one'}
          isDisabled={!hasChanges}
          onPress={() => saveNote() && setSavedFaultCodes(tags)}
        />
      }
    >
      <Column gap={4}>
        <Text role="heading" variant="title">
          What’s costing you shots?
        </Text>
        <Text color="textMuted">Pick the worst first. Two or three is plenty.</Text>
      </Column>
      <PainPointsChecklist value={tags} onChange={setTags} />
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
