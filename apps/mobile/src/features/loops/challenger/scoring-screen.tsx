import { formatDrillText } from '@golf/domain/drills';
import {
  buildTestResults,
  countSuccesses,
  isTestPassed,
  saveStageAttempt,
  type Stage,
  type TestResult,
} from '@golf/domain/loops';
import { getItemAt } from '@golf/domain/primitives';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { Redirect, router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services/services.ts';
import { useEnqueueMutation } from '../../../sync/hooks.ts';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  KeepAwake,
  navigateBack,
  NotFoundScreen,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../ui/index.ts';
import { SetupDiagram } from '../../drills/diagram/setup-diagram.tsx';
import { MembersOnly } from '../../membership/members-only.tsx';
import { useProfile } from '../../profile/use-profile.ts';
import { InjuryHoldNotice } from '../injury-hold-notice.tsx';
import { OutcomeGrid } from './outcome-grid.tsx';
import { getStageRoute, useDraftOutcomes, useRouteStage, useStageProgress } from './use-stage.ts';
import { VariantNotice } from './variant-notice.tsx';

function StandingBadge({ result }: { result: TestResult }): ReactNode {
  const neededCount = result.passMark - countSuccesses(result);
  if (neededCount <= 0) return <Badge tone="accent" icon={Check} label="Passed" />;
  if (neededCount > result.trialCount - result.outcomes.length)
    return <Badge tone="warning" label="Not this time" />;
  return <Badge label={`${neededCount} more to pass`} />;
}

function Scoreboard({ result }: { result: TestResult }): ReactNode {
  return (
    <Card gap={8}>
      <Row justify="space-between" canWrap gap={0} aria-live="polite">
        <Row align="baseline" gap={8}>
          <Text variant="numeral" maxFontSizeMultiplier={1}>
            {countSuccesses(result)}
          </Text>
          <Text variant="heading" color="textMuted" maxFontSizeMultiplier={1}>
            of {result.trialCount}
          </Text>
        </Row>
        <StandingBadge result={result} />
      </Row>
      <OutcomeGrid result={result} isLive />
    </Card>
  );
}

function StageScoring({ stage }: { stage: Stage }): ReactNode {
  const { createId, haptics } = useServices();
  const { distanceUnit } = useProfile();
  const enqueueMutation = useEnqueueMutation();
  const { isLocked, conflicts } = useStageProgress(stage);
  const [outcomes, setOutcomes] = useDraftOutcomes(stage);
  const results = buildTestResults(stage, outcomes);
  const lastScoredIndex = Math.max(
    0,
    results.findLastIndex((result) => result.outcomes.length > 0),
  );
  const [testIndex, setTestIndex] = useState(lastScoredIndex);
  const [attemptId] = useState(createId);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const test = getItemAt(stage.tests, testIndex);
  const result = getItemAt(results, testIndex);
  const nextTest = stage.tests[testIndex + 1];

  function recordOutcome(isSuccess: boolean): void {
    if (setOutcomes([...outcomes, isSuccess])) haptics.playSelection();
  }

  function undoOutcome(): void {
    if (setOutcomes(outcomes.slice(0, -1))) setTestIndex(lastScoredIndex);
  }

  function saveAttempt(): void {
    setIsEndSheetOpen(false);
    if (!enqueueMutation(saveStageAttempt, { id: attemptId, kind: stage.kind, stageId: stage.id, outcomes }))
      return;
    if (results.every(isTestPassed)) haptics.playSuccess();
    router.replace(`/loops/attempts/${attemptId}`);
    setOutcomes([]);
  }

  function renderFooter(): ReactNode {
    const isTestComplete = result.outcomes.length === result.trialCount;
    if (isTestComplete && !nextTest)
      return <Button label="See recap" style={styles.tallButton} onPress={saveAttempt} />;
    if (conflicts.length > 0) return <InjuryHoldNotice conflicts={conflicts} />;
    if (isTestComplete && nextTest)
      return (
        <Button
          label={`Next: ${nextTest.name}`}
          trailingIcon={ArrowRight}
          style={styles.tallButton}
          onPress={() => setTestIndex(testIndex + 1)}
        />
      );
    return (
      <>
        <Text variant="captionStrong" color="textMuted" align="center">
          {upperFirst(test.unit)} {result.outcomes.length + 1} of {test.trialCount}
        </Text>
        <Row align="stretch">
          <Button
            variant="secondary"
            label="Missed"
            style={[styles.tallButton, styles.outcomeButton]}
            onPress={() => recordOutcome(false)}
          />
          <Button
            label={test.successLabel}
            style={[styles.tallButton, styles.outcomeButton]}
            onPress={() => recordOutcome(true)}
          />
        </Row>
      </>
    );
  }

  if (isLocked) return <Redirect href={getStageRoute(stage)} />;
  return (
    <Screen
      contentKey={test.id}
      header={
        <ScreenHeader
          title={test.name}
          subtitle={stage.tests.length > 1 ? `Test ${testIndex + 1} of ${stage.tests.length}` : stage.title}
          leading={<IconButton icon={X} label="Pause and close" onPress={navigateBack} />}
          trailing={
            <IconButton
              icon={Undo2}
              label={`Undo last ${test.unit}`}
              isDisabled={outcomes.length === 0}
              onPress={undoOutcome}
            />
          }
        />
      }
      footer={renderFooter()}
    >
      <Scoreboard result={result} />
      <Text>{formatDrillText(test.instructions, distanceUnit)}</Text>
      <VariantNotice stage={stage} />
      <Row justify="center" canWrap>
        <Button
          variant="danger"
          size="small"
          icon={HeartPulse}
          label="This hurts"
          onPress={() => router.push('/limitations')}
        />
        {outcomes.length > 0 && (
          <Button
            variant="secondary"
            size="small"
            label="End early"
            onPress={() => setIsEndSheetOpen(true)}
          />
        )}
      </Row>
      <SetupDiagram diagram={test.diagram} />
      <ConfirmSheet
        isOpen={isEndSheetOpen}
        title="End this attempt?"
        message={`It’s saved as it stands. Any ${test.unit}s you haven’t played won’t count toward the pass mark.`}
        confirmLabel="End attempt"
        cancelLabel="Keep going"
        onConfirm={saveAttempt}
        onClose={() => setIsEndSheetOpen(false)}
      />
    </Screen>
  );
}

export function ScoringScreen(): ReactNode {
  const stage = useRouteStage();
  if (!stage) return <NotFoundScreen />;
  return (
    <MembersOnly title={stage.title}>
      <KeepAwake />
      <StageScoring stage={stage} />
    </MembersOnly>
  );
}

const styles = StyleSheet.create({
  tallButton: { minHeight: 72 },
  outcomeButton: { flex: 1, paddingHorizontal: 12 },
});
