import { formatCount, getItemAt } from '@golf/domain/primitives';
import { findCompleteHoles, getPlayerHoles, isHoleScored } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Button, Text } from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import { useLiveRound } from './live-round-context.ts';
import { useFinishRound } from './use-finish-round.ts';

interface FinishOptionsProps {
  onSelectHole(playOrderIndex: number): void;
  onClose(): void;
}

/** The ways to end a round: as it is when complete, as one complete nine, or abandoned. */
export function FinishOptions({ onSelectHole, onClose }: FinishOptionsProps): ReactNode {
  const { blankRound, player } = useLiveRound();
  const finishRound = useFinishRound(blankRound.id);
  const holes = useRoundValue(blankRound.id, (round) => getPlayerHoles(round, player)) ?? [];
  const unscoredHoles = holes.filter(({ score }) => !isHoleScored(score));
  const completeHoles = findCompleteHoles(holes);

  function endRound(status: 'finished' | 'abandoned'): void {
    onClose();
    finishRound(status);
  }

  if (unscoredHoles.length === 0) {
    return (
      <>
        <Text color="textMuted">Every hole has a score. You can still correct the card afterward.</Text>
        <Button label="Finish round" onPress={() => endRound('finished')} />
      </>
    );
  }

  const { holeNumber, playOrderIndex } = getItemAt(unscoredHoles, 0);
  const consequence = completeHoles
    ? `Holes ${getItemAt(completeHoles, 0).holeNumber} to ${getItemAt(completeHoles, 8).holeNumber} are complete, so they can count as a nine-hole round.`
    : 'A round counts once a full nine is scored. If you stop now, you can still read these scores.';
  return (
    <>
      <Text color="textMuted">
        {formatCount(unscoredHoles.length, 'hole has', 'holes have')} no score. {consequence}
      </Text>
      {completeHoles && <Button label="Keep the nine" onPress={() => endRound('finished')} />}
      <Button
        variant={completeHoles ? 'secondary' : 'primary'}
        label={`Score hole ${holeNumber}`}
        onPress={() => {
          onClose();
          onSelectHole(playOrderIndex);
        }}
      />
      <Button variant="danger" label="Stop without counting" onPress={() => endRound('abandoned')} />
    </>
  );
}
