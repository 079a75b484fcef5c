import { updateProfile } from '@golf/domain/profile';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, navigateBack, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { PracticeLocationPicker, PracticeMinutesPicker } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';

export function PracticeDefaultsScreen(): ReactNode {
  const profile = useProfile();
  const enqueueMutation = useEnqueueMutation();
  return (
    <Screen
      header={<ScreenHeader title="Practice defaults" />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <Text role="heading" variant="title">
        New plans start from these
      </Text>
      <PracticeMinutesPicker
        value={profile.practiceMinutes}
        onChange={(practiceMinutes) => enqueueMutation(updateProfile, { practiceMinutes })}
      />
      <PracticeLocationPicker
        value={profile.practiceLocation}
        onChange={(practiceLocation) => enqueueMutation(updateProfile, { practiceLocation })}
      />
    </Screen>
  );
}
