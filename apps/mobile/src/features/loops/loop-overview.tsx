import type { ActiveLimitation } from '@golf/domain/drills';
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
import { InjuryHoldNotice } from './injury-hold-notice.tsx';
import { describeCompletions } from './describe-completions.ts';
import { LoopMedal } from './loop-medal.tsx';
import { LoopPath, type PathStep } from './path/loop-path.tsx';
import { StepBar } from './step-bar.tsx';
import { useIsLoopActive } from './use-loops.ts';

interface LoopOverviewProps {
  kind: LoopKind;
  steps: PathStep[];
  /** The limitations that put the next step on hold. */
  conflicts: readonly ActiveLimitation[];
  introduction: string;
  finishedMessage: string;
  footnote: string;
}

/** The screen of one loop: its progress, its path and the way to the next step. */
export function LoopOverview({
  kind,
  steps,
  conflicts,
  introduction,
  finishedMessage,
  footnote,
}: LoopOverviewProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const isActive = useIsLoopActive(kind);
  const completions = steps.map(({ status }) => status === 'complete');
  const nextStep = steps.find(({ status }) => status === 'next');

  function renderFooter(): ReactNode {
    if (!nextStep)
      return (
        <Button icon={Share} label="Share your medal" onPress={() => router.push(`/share/loop/${kind}`)} />
      );
    if (conflicts.length > 0)
      return <Button label="Build a gentler plan" onPress={() => router.push('/planner')} />;
    return (
      <Button
        label={`Next: ${nextStep.title}`}
        trailingIcon={ArrowRight}
        onPress={() => router.push(nextStep.route)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={LOOP_TITLES[kind]} />} footer={renderFooter()}>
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
      <InjuryHoldNotice conflicts={conflicts} subject="The next step" />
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
