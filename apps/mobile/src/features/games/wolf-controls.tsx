import { buildGameCard, findWolfChoice, getWolfTeeOrder } from '@golf/domain/formats';
import {
  getSideName,
  setWolfChoice,
  type GameOfFormat,
  type Round,
  type WolfChoice,
} from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Column, IconTile, OptionCard, Sheet, Text, type ButtonProps } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { useRoundValue } from '../rounds/use-round.ts';
import { FORMAT_ICONS } from './format-icons.ts';
import type { GameControlsProps } from './game-controls-props.ts';

function describeChoice(round: Round, { wolfId, partnerId, isBlind }: WolfChoice): string {
  const wolfName = getSideName(round, [wolfId]);
  if (partnerId !== null) return `${wolfName} picked ${getSideName(round, [partnerId])}`;
  return `${wolfName} is a ${isBlind ? 'Blind' : 'Lone'} Wolf`;
}

/** A button that names the Wolf of a hole or their pick, and opens the choices. */
export function WolfControls({
  blankRound,
  game,
  playOrderIndex,
  ...buttonProps
}: GameControlsProps<GameOfFormat<'wolf'>> & Pick<ButtonProps, 'variant' | 'size' | 'style'>): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [wolfId, ...otherIds] =
    useRoundValue(blankRound.id, (round) =>
      getWolfTeeOrder(buildGameCard(round, game), game, playOrderIndex),
    ) ?? [];
  if (wolfId === undefined) return null;

  const getName = (playerId: string): string => getSideName(blankRound, [playerId]);
  const currentChoice = findWolfChoice(game, playOrderIndex);
  const options = [
    ...otherIds.map((partnerId) => ({ title: `With ${getName(partnerId)}`, partnerId, isBlind: false })),
    { title: 'Lone Wolf ×2', partnerId: null, isBlind: false },
    { title: 'Blind Wolf ×3', partnerId: null, isBlind: true },
  ];

  function saveChoice(choice: WolfChoice): void {
    setIsSheetOpen(false);
    enqueueMutation(setWolfChoice, { roundId: blankRound.id, gameId: game.id, choice });
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon={FORMAT_ICONS.wolf}
        label={currentChoice ? describeChoice(blankRound, currentChoice) : `${getName(wolfId)} picks`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet isOpen title={`${getName(wolfId)} is the Wolf`} onClose={() => setIsSheetOpen(false)}>
          <Text color="textMuted">Tee order: {[wolfId, ...otherIds].map(getName).join(', ')}</Text>
          <Column role="radiogroup" aria-label="The Wolf’s pick" gap={6}>
            {options.map(({ title, partnerId, isBlind }) => (
              <OptionCard
                key={partnerId ?? title}
                title={title}
                leading={
                  partnerId === null ? (
                    <IconTile icon={FORMAT_ICONS.wolf} size={32} color="accent" backgroundColor="hero" />
                  ) : (
                    <SideAvatars round={blankRound} playerIds={[partnerId]} size={32} />
                  )
                }
                isSelected={currentChoice?.partnerId === partnerId && currentChoice.isBlind === isBlind}
                onPress={() => saveChoice({ playOrderIndex, wolfId, partnerId, isBlind })}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
