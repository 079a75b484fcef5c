import { getCoachLine } from '@golf/domain/coach-voice';
import type { PracticePlan } from '@golf/domain/practice';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import {
  Button,
  Card,
  CoachAvatar,
  IconButton,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { PlanResults } from '../practice/plan-results.tsx';
import { useProfile } from '../profile/use-profile.ts';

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
      <PlanResults plan={plan} overline={hasRatedDrill ? 'Practice complete' : 'Session ended'} />
      <Card variant="tint">
        <Row gap={12}>
          <CoachAvatar coachStyle={coachStyle} size={48} />
          <Text style={{ flex: 1 }}>
            {hasRatedDrill
              ? getCoachLine(coachStyle, 'sessionDone', plan.id)
              : 'No drills were rated, so your Vitality is unchanged.'}
          </Text>
        </Row>
      </Card>
    </Screen>
  );
}
