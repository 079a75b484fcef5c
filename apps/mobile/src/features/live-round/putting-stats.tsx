import {
  formatPuttLength,
  getFirstPuttLength,
  getStatMaximums,
  MAX_PUTTS,
  PUTT_LENGTHS,
  type HoleScore,
  type HoleScoreChanges,
} from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';

import { useProfile } from '../profile/use-profile.ts';
import { NumberSheet } from './number-sheet.tsx';
import { StatSelector } from './stat-controls.tsx';

/** The last putts option, which stands for this many or more. */
const MANY_PUTTS = 4;

interface PuttingStatsProps {
  score: HoleScore;
  onChange(changes: HoleScoreChanges): void;
}

export function PuttingStats({ score, onChange }: PuttingStatsProps): ReactNode {
  const { distanceUnit } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maximumPutts = getStatMaximums(score).putts;
  const manyPuttsLabel = (score.putts ?? 0) < MANY_PUTTS ? `${MANY_PUTTS}+` : String(score.putts);
  return (
    <>
      <StatSelector
        label="Putts"
        options={range(MANY_PUTTS + 1).map((putts) => ({
          value: putts,
          label: putts === MANY_PUTTS ? manyPuttsLabel : String(putts),
          isDisabled: putts > maximumPutts,
        }))}
        value={score.putts && Math.min(score.putts, MANY_PUTTS)}
        onChange={(putts) => (putts === MANY_PUTTS ? setIsSheetOpen(true) : onChange({ putts }))}
      />
      <StatSelector
        label="1st putt"
        size="small"
        options={PUTT_LENGTHS.map((puttLength) => ({
          value: puttLength,
          label: formatPuttLength(puttLength, distanceUnit),
          isDisabled: score.putts === 0,
        }))}
        value={getFirstPuttLength(score)}
        onChange={(firstPuttLength) => onChange({ firstPuttLength })}
      />
      {isSheetOpen && (
        <NumberSheet
          title="How many putts?"
          options={range(1, MAX_PUTTS + 1)}
          value={score.putts}
          isOptionDisabled={(putts) => putts > maximumPutts}
          onSelect={(putts) => onChange({ putts })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
