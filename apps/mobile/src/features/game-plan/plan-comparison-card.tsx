import { formatCount } from '@golf/domain/primitives';
import { findAccountPlayer, getPlayerHoles, roundType } from '@golf/domain/rounds';
import { compareWithPlan, formatHoleNumbers, type PlanComparison } from '@golf/domain/strategy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument } from '../../sync/hooks.ts';
import { Card, Column, Icon, Row, Text, type ColorName } from '../../ui/index.ts';
import { HoleBars } from './hole-bars.tsx';
import { useGamePlan } from './use-game-plan.ts';

const MIN_COSTLY_STROKES = 2;
const MAX_NAMED_HOLE_COUNT = 3;

function describeResult({ strokeTotal, targetTotal }: PlanComparison): string {
  if (strokeTotal === targetTotal) return 'Right on your target';
  const shots = formatCount(Math.abs(strokeTotal - targetTotal), 'shot');
  return strokeTotal < targetTotal ? `${shots} better than the plan` : `${shots} over the plan`;
}

function describeHoles({ holes }: PlanComparison): string {
  const metCount = holes.filter((hole) => hole.strokesOverTarget <= 0).length;
  const metText = `You made your target on ${metCount} of ${formatCount(holes.length, 'hole')}.`;
  const costlyHoles = sortBy(holes, [(hole) => -hole.strokesOverTarget])
    .filter((hole) => hole.strokesOverTarget >= MIN_COSTLY_STROKES)
    .slice(0, MAX_NAMED_HOLE_COUNT);
  if (costlyHoles.length === 0) return metText;
  const holeNumbers = uniq(sortBy(costlyHoles, ['holeNumber']).map((hole) => hole.holeNumber));
  return `${metText} You gave up ${sumBy(costlyHoles, (hole) => hole.strokesOverTarget)} shots on ${formatHoleNumbers(holeNumbers)}.`;
}

function getBarColor(strokesOverTarget: number): ColorName {
  if (strokesOverTarget === 0) return 'borderStrong';
  return strokesOverTarget < 0 ? 'positive' : 'danger';
}

/** Compares a round with its game plan. It renders nothing without a plan. */
export function PlanComparisonCard({ roundId }: { roundId: string }): ReactNode {
  const { userId } = useAccount();
  const gamePlan = useGamePlan(roundId);
  const round = useDocument(roundType, roundId);
  const player = round && findAccountPlayer(round, userId);
  const comparison = gamePlan && round && player && compareWithPlan(gamePlan, getPlayerHoles(round, player));
  if (!comparison) return null;
  const scope =
    comparison.holes.length < gamePlan.holes.length
      ? ` on the ${formatCount(comparison.holes.length, 'hole')} you finished`
      : '';
  return (
    <Card onPress={() => router.push(`/rounds/${roundId}/game-plan`)}>
      <Row>
        <Column flex={1}>
          <Text variant="subheading">{describeResult(comparison)}</Text>
          <Text variant="caption" color="textMuted">
            Game plan {comparison.targetTotal} · You {comparison.strokeTotal}
            {scope}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <HoleBars
        minRange={4}
        bars={comparison.holes.map(({ holeNumber, strokesOverTarget }) => ({
          holeNumber,
          value: -strokesOverTarget,
          color: getBarColor(strokesOverTarget),
        }))}
      />
      <Text variant="caption">{describeHoles(comparison)}</Text>
    </Card>
  );
}
