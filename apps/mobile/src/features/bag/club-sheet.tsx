import { roundDistance } from '@golf/domain/primitives';
import { CLUBS, createClubDistanceSchema, type Club } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, createFormResolver, FormTextField, Sheet } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface ClubSheetProps {
  club: Club;
  onSave(club: Club): void;
  /** Absent for the last club in the bag. */
  onRemove?(): void;
  onClose(): void;
}

export function ClubSheet({ club, onSave, onRemove, onClose }: ClubSheetProps): ReactNode {
  const { distanceUnit } = useProfile();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ distance: createClubDistanceSchema(distanceUnit) })),
    defaultValues: {
      distance: String(roundDistance(club.distanceYards, distanceUnit)),
    },
  });
  const submitForm = handleSubmit(({ distance }) => onSave({ clubId: club.clubId, distanceYards: distance }));
  const footer = (
    <>
      <Button label="Save" onPress={() => void submitForm()} />
      {onRemove && <Button variant="danger" size="small" label="Take out of the bag" onPress={onRemove} />}
    </>
  );
  return (
    <Sheet isOpen title={CLUBS[club.clubId].label} footer={footer} onClose={onClose}>
      <FormTextField
        control={control}
        name="distance"
        label={`Distance in ${distanceUnit}`}
        hint="A normal solid shot, with its roll."
        inputMode="decimal"
        returnKeyType="done"
        maxLength={12}
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
