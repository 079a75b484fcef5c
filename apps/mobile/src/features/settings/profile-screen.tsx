import {
  formatHandicapIndex,
  HANDEDNESS_VALUES,
  handicapTextSchema,
  profileSettingsSchema,
  updateProfile,
} from '@golf/domain/profile';
import { LEVEL_LABELS } from '@golf/domain/skills';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  createFormResolver,
  FormTextField,
  navigateBack,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  useDiscardGuard,
} from '../../ui/index.ts';
import { LevelPicker } from '../profile/level-picker.tsx';
import { PlayerCard } from '../profile/player-card.tsx';
import { HANDEDNESS_LABELS } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';

const profileFormSchema = profileSettingsSchema
  .pick({ displayName: true, level: true, handedness: true })
  .extend({
    declaredHandicapIndex: handicapTextSchema,
  });

const HANDEDNESS_OPTIONS = HANDEDNESS_VALUES.map((value) => ({ value, label: HANDEDNESS_LABELS[value] }));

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
  const [editedName, editedLevel, editedHandedness] = useWatch({
    control,
    name: ['displayName', 'level', 'handedness'],
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((settings) => {
    if (!enqueueMutation(updateProfile, settings)) return;
    disableGuard();
    navigateBack();
  });

  return (
    <Screen header={<ScreenHeader title="Profile" />} footer={<Button label="Save" onPress={saveProfile} />}>
      <PlayerCard
        overline={`${LEVEL_LABELS[editedLevel]} golfer`}
        name={editedName}
        handedness={editedHandedness}
      />
      <Controller
        control={control}
        name="handedness"
        render={({ field }) => (
          <SegmentedControl
            label="Handedness"
            options={HANDEDNESS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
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
      {discardSheet}
    </Screen>
  );
}
