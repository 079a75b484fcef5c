import { LOOP_TITLES, loopType } from '@golf/domain/loops';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { Column, Text } from '../../ui/index.ts';
import { describeCompletions } from '../loops/describe-completions.ts';
import { LoopMedal } from '../loops/loop-medal.tsx';
import { StepBar } from '../loops/step-bar.tsx';
import { useLoopSummaries, useSuggestedChallengerKind, type LoopSummary } from '../loops/use-loops.ts';
import { HomeTile, TileBanner } from './home-tile.tsx';

function LoopTile({ summary, overline }: { summary: LoopSummary; overline: string }): ReactNode {
  const { kind, completions, nextTitle, isOnHold } = summary;
  const picture = (
    <TileBanner>
      <LoopMedal kind={kind} size={52} />
      <Column flex={1} gap={6}>
        <Text variant="micro" color="onHero" maxFontSizeMultiplier={1.1}>
          {describeCompletions(kind, completions)}
        </Text>
        <StepBar isOnHero completions={completions} />
      </Column>
    </TileBanner>
  );
  return (
    <HomeTile
      overline={overline}
      title={LOOP_TITLES[kind]}
      caption={isOnHold ? 'On hold while you recover' : `Next: ${nextTitle}`}
      picture={picture}
      onPress={() => router.push(`/loops/${kind}`)}
    />
  );
}

/** The unfinished active loops. With none, it suggests a Challenger Loop unless the golfer has hidden it or is injured. */
export function LoopTiles({ hasMilestoneHero }: { hasMilestoneHero: boolean }): ReactNode {
  const loops = useDocuments(loopType);
  const suggestedKind = useSuggestedChallengerKind();
  const openLoops = useLoopSummaries().filter(({ nextTitle }) => nextTitle !== undefined);
  const activeLoops = openLoops.filter(({ isActive }) => isActive);

  if (activeLoops.length === 0) {
    const suggestion = openLoops.find(({ kind, isOnHold }) => kind === suggestedKind && !isOnHold);
    const isHidden = loops.some(({ kind }) => kind === suggestedKind);
    return suggestion && !isHidden && <LoopTile summary={suggestion} overline="Take the challenge" />;
  }
  return activeLoops
    .filter(({ kind }) => kind !== 'starter' || !hasMilestoneHero)
    .map((summary) => (
      <LoopTile
        key={summary.kind}
        summary={summary}
        overline={summary.kind === 'starter' ? 'The basics' : 'Challenger Loop'}
      />
    ));
}
