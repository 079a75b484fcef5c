import {
  formatHandicapIndex,
  handicapTextSchema,
  profileSettingsSchema,
  updateProfile,
} from '@golf/domain/profile';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  createFormResolver,
  FormTextField,
  navigateBack,
  Screen,
  ScreenHeader,
  SectionHeader,
  useDiscardGuard,
} from '../../ui/index.ts';
import { HandednessPicker, LevelPicker } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';

const profileFormSchema = profileSettingsSchema
  .pick({ displayName: true, level: true, handedness: true })
  .extend({
    declaredHandicapIndex: handicapTextSchema,
  });

export function ProfileScreen(): ReactNode {
  const { displayName, level, handedness, declaredHandicapIndex } = useProfile();
  const enqueueMutation = useEnqueueMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: {
      displayName,
      level,
      handedness,
      declaredHandicapIndex: declaredHandicapIndex === null ? '' : formatHandicapIndex(declaredHandicapIndex),
    },
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((settings) => {
    if (!enqueueMutation(updateProfile, settings)) return;
    disableGuard();
    navigateBack();
  });

  return (
    <Screen header={<ScreenHeader title="Profile" />} footer={<Button label="Save" onPress={saveProfile} />}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="declaredHandicapIndex"
        label="Handicap index (optional)"
        hint="Used for net scores until you have an estimate."
        keyboardType="numbers-and-punctuation"
      />
      <SectionHeader title="Your game" />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelPicker value={field.value} onChange={field.onChange} />}
      />
      <SectionHeader title="Your side of the ball" />
      <Controller
        control={control}
        name="handedness"
        render={({ field }) => <HandednessPicker value={field.value} onChange={field.onChange} />}
      />
      {discardSheet}
    </Screen>
  );
}
