import { getItemAt } from '@golf/domain/primitives';
import { displayNameSchema, formatHandicapIndex, handicapTextSchema } from '@golf/domain/profile';
import {
  getPlayerTeeSet,
  hasPlayerScored,
  savePlayer,
  selectTeeSetId,
  type Partner,
  type Player,
  type PlayerSetup,
} from '@golf/domain/rounds';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import {
  Button,
  Column,
  createFormResolver,
  FormTextField,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { TeePicker } from '../courses/tee-picker.tsx';
import { PartnerList } from './partner-list.tsx';
import { PlayerActions } from './player-actions.tsx';
import type { RoundEditor } from './round-editor.ts';

const playerFormSchema = z.object({
  name: displayNameSchema,
  teeSetId: z.string(),
  handicapIndex: handicapTextSchema,
});

function toFormValues({ name, teeSetId, handicapIndex }: PlayerSetup): z.input<typeof playerFormSchema> {
  return { name, teeSetId, handicapIndex: handicapIndex === null ? '' : formatHandicapIndex(handicapIndex) };
}

interface PlayerSheetProps {
  editor: RoundEditor;
  /** Null adds a player. */
  player: Player | null;
  onClose(): void;
}

export function PlayerSheet({ editor, player, onClose }: PlayerSheetProps): ReactNode {
  const { round, applyEdit } = editor;
  const { createId } = useServices();
  const { userId } = useAccount();
  const isFocused = useIsFocused();
  const [setup, setSetup] = useState<PlayerSetup | null>(player);
  const [refusal, setRefusal] = useState<string | null>(null);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: createFormResolver(playerFormSchema),
    defaultValues: player ? toFormValues(player) : undefined,
  });
  const { value: teeSetId, onChange: setTeeSetId } = useController({ control, name: 'teeSetId' }).field;

  function selectPartner({ teeName, ...partner }: Partner): void {
    const organizerTeeName = getPlayerTeeSet(round, getItemAt(round.players, 0)).name;
    const newSetup = {
      ...partner,
      id: createId(),
      teeSetId: selectTeeSetId(round.course, teeName ?? organizerTeeName),
    };
    reset(toFormValues(newSetup));
    setSetup(newSetup);
  }

  function handleResult(editRefusal: string | null): void {
    if (editRefusal === null) onClose();
    else setRefusal(editRefusal);
  }

  if (!setup) {
    return (
      <Sheet isOpen={isFocused} title="Add a player" onClose={onClose}>
        <PartnerList round={round} onSelect={selectPartner} />
      </Sheet>
    );
  }

  const isFrozen = hasPlayerScored(round, setup.id);
  const isInvitee = setup.userId !== null && setup.userId !== userId && player?.inviteStatus !== 'accepted';
  const saveValues = handleSubmit((values) =>
    handleResult(
      applyEdit(savePlayer, {
        roundId: round.id,
        player: { ...setup, ...values },
        isHandicapEdited: dirtyFields.handicapIndex,
      }),
    ),
  );
  const footer = (
    <>
      {refusal !== null && <Notice tone="error" message={refusal} />}
      <Row gap={8}>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          label={player ? 'Save' : 'Add'}
          accessibilityLabel={player ? 'Save' : 'Add to round'}
          style={{ flex: 1 }}
          onPress={saveValues}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      isOpen
      title={setup.name || 'New guest'}
      footer={footer}
      onClose={() => (isDirty ? saveValues() : onClose())}
    >
      {setup.userId === null && (
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={setup.name === ''}
        />
      )}
      {isFrozen ? (
        <Notice message="Tees are fixed once a player has a score. Correcting the handicap changes net results on every hole." />
      ) : (
        <Column gap={6}>
          <Text variant="captionStrong" color="textMuted">
            Tees
          </Text>
          <TeePicker course={round.course} teeSetId={teeSetId} onChange={({ id }) => setTeeSetId(id)} />
        </Column>
      )}
      <FormTextField
        control={control}
        name="handicapIndex"
        label="Handicap index (optional)"
        keyboardType="numbers-and-punctuation"
        hint={
          isInvitee
            ? 'Leave it blank to use their own when they accept.'
            : 'Used for net scores. Blank gets no strokes.'
        }
      />
      {player && player.userId !== userId && (
        <PlayerActions editor={editor} player={player} onResult={handleResult} />
      )}
    </Sheet>
  );
}
