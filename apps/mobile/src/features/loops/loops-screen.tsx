import type { ReactNode } from 'react';

import { Card, Column, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { MedalLadder } from './medal-ladder.tsx';
import { NextStepCard } from './next-step-card.tsx';
import { useLoopSummaries, useSuggestedChallengerKind } from './use-loops.ts';

export function LoopsScreen(): ReactNode {
  const summaries = useLoopSummaries();
  const suggestedKind = useSuggestedChallengerKind() ?? 'break80';
  const activeLoops = summaries.filter(({ isActive, nextStep }) => isActive && nextStep);
  const suggestion = summaries
    .slice(summaries.findIndex(({ kind }) => kind === suggestedKind))
    .find(({ nextStep }) => nextStep);
  return (
    <Screen header={<ScreenHeader title="Loops" />}>
      <Card variant="hero">
        <Column gap={4}>
          <Text role="heading" variant="title" color="onHero">
            Pick your next medal
          </Text>
          <Text variant="caption" color="onHeroMuted">
            Learn your way to a first nine, then test your game against the score you want.
          </Text>
        </Column>
        <MedalLadder summaries={summaries} />
      </Card>
      {activeLoops.map((summary) => (
        <NextStepCard key={summary.kind} {...summary} />
      ))}
      {activeLoops.length === 0 && suggestion && <NextStepCard {...suggestion} />}
    </Screen>
  );
}
