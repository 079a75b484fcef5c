import { displayNameSchema, formatHandicapIndex, handicapTextSchema } from '@golf/domain/profile';
import { hasPlayerScored, isHoleScored, type PlayerSetup, type Round } from '@golf/domain/rounds';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { Column, FormTextField, Row, Text } from '../../ui/index.ts';
import { TeePicker } from '../courses/tee-picker.tsx';
import { PlayerPreview } from './player-preview.tsx';

export const playerFormSchema = z.object({
  name: displayNameSchema,
  teeSetId: z.string(),
  handicapIndex: handicapTextSchema,
});
type PlayerFormValues = z.input<typeof playerFormSchema>;

export function toFormValues({ name, teeSetId, handicapIndex }: PlayerSetup): PlayerFormValues {
  return { name, teeSetId, handicapIndex: handicapIndex === null ? '' : formatHandicapIndex(handicapIndex) };
}

function getHint(round: Round, { id, userId }: PlayerSetup): string {
  if (hasPlayerScored(round, id))
    return 'Tees are fixed once a player has a score. Correcting the handicap changes net results on every hole.';
  const inviteStatus = round.players.find((player) => player.id === id)?.inviteStatus ?? 'invited';
  if (userId === null || inviteStatus !== 'invited') return 'A player without a handicap gets no strokes.';
  return round.scores.some(isHoleScored)
    ? 'Leave the handicap blank to use their own when they accept.'
    : 'Their current handicap replaces this one if they accept before the first score.';
}

interface PlayerFieldsProps {
  round: Round;
  setup: PlayerSetup;
  control: Control<PlayerFormValues, unknown, z.output<typeof playerFormSchema>>;
}

export function PlayerFields({ round, setup, control }: PlayerFieldsProps): ReactNode {
  const [name, handicapText] = useWatch({ control, name: ['name', 'handicapIndex'] });
  const { value: teeSetId, onChange: setTeeSetId } = useController({ control, name: 'teeSetId' }).field;
  const handicapIndex = handicapTextSchema.safeParse(handicapText).data ?? null;
  return (
    <>
      <PlayerPreview round={round} setup={{ ...setup, name, teeSetId, handicapIndex }} />
      <Row align="flex-start" canWrap>
        {setup.userId === null && (
          <Column style={{ flexGrow: 2, flexBasis: 140 }}>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              autoCapitalize="words"
              autoCorrect={false}
              autoFocus={setup.name === ''}
            />
          </Column>
        )}
        <Column style={{ flexGrow: 1, flexBasis: 150 }}>
          <FormTextField
            control={control}
            name="handicapIndex"
            label="Handicap index"
            aria-label="Handicap index (optional)"
            placeholder="Optional"
            keyboardType="numbers-and-punctuation"
          />
        </Column>
      </Row>
      {!hasPlayerScored(round, setup.id) && (
        <TeePicker course={round.course} teeSetId={teeSetId} onChange={({ id }) => setTeeSetId(id)} />
      )}
      <Text variant="caption" color="textMuted">
        {getHint(round, setup)}
      </Text>
    </>
  );
}
