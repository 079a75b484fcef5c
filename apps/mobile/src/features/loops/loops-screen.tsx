import type { LoopKind } from '@golf/domain/loops';
import type { ReactNode } from 'react';

import { Column, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { LoopCard } from './loop-card.tsx';
import {
  useLeadingMilestone,
  useLoopSummaries,
  useSuggestedChallengerKind,
  type LoopSummary,
} from './use-loops.ts';

const AUDIENCES: Record<LoopKind, string> = {
  starter: 'New to golf',
  break100: 'Scoring 100 or more',
  break90: 'Scoring in the 90s',
  break80: 'Scoring in the 80s',
};

export function LoopsScreen(): ReactNode {
  const summaries = useLoopSummaries();
  const suggestedKind = useSuggestedChallengerKind();
  const isStarting = useLeadingMilestone() !== undefined;

  function getOverline({ kind, isActive, nextTitle, isOnHold }: LoopSummary): string {
    if (nextTitle === undefined) return 'Finished';
    if (isActive) return 'In progress';
    return kind === suggestedKind && !isStarting && !isOnHold ? 'Suggested for you' : AUDIENCES[kind];
  }

  return (
    <Screen header={<ScreenHeader title="Loops" />}>
      <Column gap={4} style={{ paddingBottom: 4 }}>
        <Text role="heading" variant="title">
          Pick your next goal
        </Text>
        <Text color="textMuted">
          Learn your way to a first nine, then test each part of your game against the score you want.
        </Text>
      </Column>
      {summaries.map((summary) => (
        <LoopCard key={summary.kind} summary={summary} overline={getOverline(summary)} />
      ))}
    </Screen>
  );
}
