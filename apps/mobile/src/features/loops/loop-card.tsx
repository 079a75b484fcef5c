import { LOOP_TITLES, type LoopKind } from '@golf/domain/loops';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Row, Text } from '../../ui/index.ts';
import { LoopMedal } from './loop-medal.tsx';
import { StepBar } from './step-bar.tsx';
import type { LoopSummary } from './use-loops.ts';

export function describeCompletions(kind: LoopKind, completions: readonly boolean[]): string {
  return `${completions.filter(Boolean).length} of ${completions.length} ${kind === 'starter' ? 'milestones' : 'stages'}`;
}

export function LoopCard({
  summary: { kind, isActive, completions, nextTitle, isOnHold },
  overline,
}: {
  summary: LoopSummary;
  overline: string;
}): ReactNode {
  return (
    <Card gap={10} onPress={() => router.push(`/loops/${kind}`)}>
      <Row gap={14}>
        <LoopMedal kind={kind} size={64} />
        <Column flex={1}>
          <Text variant="overline" color="textMuted">
            {overline}
          </Text>
          <Text variant="heading">{LOOP_TITLES[kind]}</Text>
          <Text variant="caption" color="textMuted">
            {describeCompletions(kind, completions)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <StepBar completions={completions} />
      {isActive && nextTitle !== undefined && (
        <Text variant="captionStrong">{isOnHold ? 'On hold while you recover' : `Next: ${nextTitle}`}</Text>
      )}
    </Card>
  );
}
