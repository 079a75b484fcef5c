import { practicePlanType, type PlanDraft } from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS, type PracticeLocation } from '@golf/domain/skills';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useDocument } from '../../sync/hooks.ts';
import { Button, Notice, Row, Sheet, Text } from '../../ui/index.ts';
import { LocationPicker } from '../practice/location-picker.tsx';
import { usePlanActions } from '../practice/use-plans.ts';

const CHANGE_REQUESTS = ['Make it shorter', 'Make it longer', 'Make it easier', 'Different drills'];

function ChangePlanButton({ plan, onAsk }: { plan: PlanDraft; onAsk(text: string): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function requestChange(text: string): void {
    setIsOpen(false);
    onAsk(text);
  }

  function changeLocation(location: PracticeLocation): void {
    if (location === plan.location) setIsOpen(false);
    else requestChange(`${PRACTICE_LOCATION_LABELS[location]} instead`);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label="Change"
        style={{ flexGrow: 1 }}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Change the plan" onClose={() => setIsOpen(false)}>
        <Row canWrap gap={8}>
          {CHANGE_REQUESTS.map((text) => (
            <Button
              key={text}
              variant="outline"
              size="small"
              label={text}
              style={{ flexGrow: 1, minWidth: '45%' }}
              onPress={() => requestChange(text)}
            />
          ))}
        </Row>
        <Text variant="captionStrong" color="textMuted">
          Where
        </Text>
        <LocationPicker value={plan.location} onChange={changeLocation} />
      </Sheet>
    </>
  );
}

interface PlanActionsProps {
  /** Also the id of the accepted plan, so that accepting twice, or on two phones, creates one. */
  messageId: string;
  plan: PlanDraft;
  /** Given only for the latest plan, the one that a follow-up would change. */
  onAsk?(text: string): void;
}

export function PlanActions({ messageId, plan, onAsk }: PlanActionsProps): ReactNode {
  const { haptics } = useServices();
  const { savePlan } = usePlanActions();
  const isAccepted = useDocument(practicePlanType, messageId) !== null;

  function acceptPlan(): void {
    if (savePlan(plan, { id: messageId, source: 'chat', sourceId: messageId })) haptics.playSuccess();
  }

  if (isAccepted)
    return (
      <Notice
        tone="positive"
        icon={CircleCheck}
        message="Added to Practice"
        action={{ label: 'Open plan', onPress: () => router.push(`/plans/${messageId}`) }}
      />
    );
  return (
    <Row canWrap gap={8}>
      {onAsk && <ChangePlanButton plan={plan} onAsk={onAsk} />}
      <Button size="small" label="Accept plan" style={{ flexGrow: 4 }} onPress={acceptPlan} />
    </Row>
  );
}
