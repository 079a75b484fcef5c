import { getSideName, setCustomEvent, type GameOfFormat } from '@golf/domain/rounds';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Badge, Button, Card, Row, Sheet, Text } from '../../ui/index.ts';
import type { GameControlsProps } from './game-controls-props.ts';
import { PlayerTile, TILE_ROW_PROPS } from './player-tile.tsx';
import { PointsBadge } from './points-badge.tsx';

export function CustomControls({
  blankRound,
  game,
  playOrderIndex,
}: GameControlsProps<GameOfFormat<'custom'>>): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playerIds = game.sides.flat();
  const holeEvents = game.events.filter(
    (event) => event.playOrderIndex === playOrderIndex && playerIds.includes(event.playerId),
  );

  function renderPlayer(ruleItemLabel: string, playerId: string): ReactNode {
    const event = { playerId, playOrderIndex, ruleItemLabel };
    const isRecorded = holeEvents.some((other) => isEqual(other, event));
    return (
      <PlayerTile
        key={playerId}
        role="checkbox"
        accessibilityLabel={getSideName(blankRound, [playerId])}
        round={blankRound}
        playerId={playerId}
        isSelected={isRecorded}
        onPress={() =>
          enqueueMutation(setCustomEvent, {
            roundId: blankRound.id,
            gameId: game.id,
            event,
            isRecorded: !isRecorded,
          })
        }
      />
    );
  }

  return (
    <>
      {holeEvents.length > 0 && (
        <Row canWrap gap={6}>
          {holeEvents.map(({ playerId, ruleItemLabel }) => (
            <Badge
              key={playerId + ruleItemLabel}
              label={`${getSideName(blankRound, [playerId])}: ${ruleItemLabel}`}
            />
          ))}
        </Row>
      )}
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label="Awards and penalties"
        style={{ marginBottom: 4 }}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          isOpen
          title={`On hole ${blankRound.playOrder[playOrderIndex]}`}
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
          onClose={() => setIsSheetOpen(false)}
        >
          {game.rules.items.map(({ label, points }) => (
            <Card key={label} gap={6} style={{ padding: 10 }}>
              <Row gap={8}>
                <PointsBadge points={points} />
                <Text variant="subheading">{label}</Text>
              </Row>
              <Row {...TILE_ROW_PROPS} role="group" aria-label={label}>
                {playerIds.map((playerId) => renderPlayer(label, playerId))}
              </Row>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
