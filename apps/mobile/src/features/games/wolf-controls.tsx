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
import {
  Button,
  Card,
  ColorSchemeContext,
  IconTile,
  OptionCard,
  Row,
  Sheet,
  Text,
  type ButtonProps,
} from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import { FORMAT_ICONS } from './format-icons.ts';
import type { GameControlsProps } from './game-controls-props.ts';
import { PlayerTile, TILE_ROW_PROPS } from './player-tile.tsx';

const SOLO_OPTIONS = [
  { title: 'Lone Wolf ×2', description: 'Take on the rest after seeing their tee shots.', isBlind: false },
  { title: 'Blind Wolf ×3', description: 'Go alone before anyone tees off.', isBlind: true },
];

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
          <Card variant="hero" gap={8}>
            <Text variant="overline" color="accent" align="center">
              Pick a partner, in tee order
            </Text>
            <ColorSchemeContext value="dark">
              <Row {...TILE_ROW_PROPS} justify="space-evenly">
                {otherIds.map((partnerId) => (
                  <PlayerTile
                    key={partnerId}
                    role="radio"
                    accessibilityLabel={`With ${getName(partnerId)}`}
                    round={blankRound}
                    playerId={partnerId}
                    isSelected={currentChoice?.partnerId === partnerId}
                    onPress={() => saveChoice({ playOrderIndex, wolfId, partnerId, isBlind: false })}
                  />
                ))}
              </Row>
            </ColorSchemeContext>
          </Card>
          {SOLO_OPTIONS.map(({ isBlind, ...texts }) => (
            <OptionCard
              key={texts.title}
              {...texts}
              leading={<IconTile icon={FORMAT_ICONS.wolf} color="accent" backgroundColor="hero" />}
              isSelected={currentChoice?.partnerId === null && currentChoice.isBlind === isBlind}
              onPress={() => saveChoice({ playOrderIndex, wolfId, partnerId: null, isBlind })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
