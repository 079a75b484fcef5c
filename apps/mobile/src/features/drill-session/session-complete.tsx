import { getCoachLine } from '@golf/domain/coach-voice';
import type { PracticePlan } from '@golf/domain/practice';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Button, IconButton, navigateBack, Screen, ScreenHeader } from '../../ui/index.ts';
import { PlanResults } from '../practice/plan-results.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { ReminderOffer } from '../reminders/reminder-offer.tsx';

export function SessionComplete({
  plan,
  hasRatedDrill,
}: {
  plan: PracticePlan;
  hasRatedDrill: boolean;
}): ReactNode {
  const { haptics } = useServices();
  const { coachStyle } = useProfile();
  useEffect(() => {
    if (hasRatedDrill) haptics.playSuccess();
  }, [hasRatedDrill, haptics]);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Practice results"
          leading={<IconButton icon={X} label="Close" onPress={navigateBack} />}
        />
      }
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <PlanResults
        plan={plan}
        overline={hasRatedDrill ? 'Practice complete' : 'Session ended'}
        coachLine={
          hasRatedDrill
            ? getCoachLine(coachStyle, 'sessionDone', plan.id)
            : 'No drills were rated, so your Vitality is unchanged.'
        }
      />
      {hasRatedDrill && <ReminderOffer message="Want a nudge before your Vitality fades?" />}
    </Screen>
  );
}
