import { LOOP_TITLES, setLoopActive, type LoopKind } from '@golf/domain/loops';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  Column,
  ListCard,
  Row,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { describeCompletions } from './loop-card.tsx';
import { LoopMedal } from './loop-medal.tsx';
import { LoopPath, type PathStep } from './path/loop-path.tsx';
import { StepBar } from './step-bar.tsx';
import { useIsLoopActive } from './use-loops.ts';

interface LoopOverviewProps {
  kind: LoopKind;
  steps: PathStep[];
  introduction: string;
  finishedMessage: string;
  footnote: string;
}

/** The screen of one loop: its progress, its path and the way to the next step. */
export function LoopOverview({
  kind,
  steps,
  introduction,
  finishedMessage,
  footnote,
}: LoopOverviewProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const isActive = useIsLoopActive(kind);
  const completions = steps.map(({ status }) => status === 'complete');
  const nextStep = steps.find(({ status }) => status === 'next');
  return (
    <Screen
      header={<ScreenHeader title={LOOP_TITLES[kind]} />}
      footer={
        nextStep ? (
          <Button
            label={`Next: ${nextStep.title}`}
            trailingIcon={ArrowRight}
            onPress={() => router.push(nextStep.route)}
          />
        ) : (
          <Button icon={Share} label="Share your medal" onPress={() => router.push(`/share/loop/${kind}`)} />
        )
      }
    >
      <Card variant={nextStep ? 'surface' : 'tint'}>
        <Row gap={14}>
          <LoopMedal kind={kind} size={76} />
          <Column flex={1} gap={2}>
            <Text role="heading" variant="heading">
              {nextStep ? describeCompletions(kind, completions) : 'Loop finished'}
            </Text>
            <Text variant="caption" color="textMuted">
              {nextStep ? introduction : finishedMessage}
            </Text>
          </Column>
        </Row>
        <StepBar completions={completions} />
      </Card>
      <LoopPath steps={steps} />
      {nextStep ? (
        <ListCard>
          <SwitchRow
            title="Show on Home"
            subtitle="Your progress is kept either way"
            value={isActive}
            onChange={(value) => enqueueMutation(setLoopActive, { kind, isActive: value })}
          />
        </ListCard>
      ) : (
        <Button variant="secondary" label="See all loops" onPress={() => router.dismissTo('/loops')} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {footnote}
      </Text>
    </Screen>
  );
}
