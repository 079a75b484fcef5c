import { getItemAt } from '@golf/domain/primitives';
import {
  getPlayerTeeSet,
  savePlayer,
  selectTeeSetId,
  type Partner,
  type Player,
  type PlayerSetup,
} from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button, createFormResolver, Notice, Row, Sheet } from '../../ui/index.ts';
import { PartnerPicker } from './partner-picker.tsx';
import { PlayerActions } from './player-actions.tsx';
import { PlayerFields, playerFormSchema, toFormValues } from './player-fields.tsx';
import type { RoundEditor } from './round-editor.ts';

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
      <Sheet isOpen title="Add a player" onClose={onClose}>
        <PartnerPicker round={round} onSelect={selectPartner} />
      </Sheet>
    );
  }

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
      contentKey={setup.id}
      footer={footer}
      onClose={() => (isDirty ? saveValues() : onClose())}
    >
      <PlayerFields round={round} setup={setup} control={control} />
      {player && player.userId !== userId && (
        <PlayerActions editor={editor} player={player} onResult={handleResult} />
      )}
    </Sheet>
  );
}
