import { updateProfile } from '@golf/domain/profile';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, navigateBack, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { CoachStylePicker } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';

export function CoachStyleScreen(): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  return (
    <Screen
      header={<ScreenHeader title="Coaching style" />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <Text role="heading" variant="title">
        Same advice, different voice
      </Text>
      <CoachStylePicker
        value={useProfile().coachStyle}
        onChange={(coachStyle) => enqueueMutation(updateProfile, { coachStyle })}
      />
    </Screen>
  );
}
