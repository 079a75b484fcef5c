import type { Priority, Signal } from '@golf/domain/diagnosis';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import {
  AiNotice,
  Button,
  Card,
  CategoryTile,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { openPlanner } from './open-planner.ts';
import { useDiagnosis } from './use-diagnosis.ts';

const SOURCE_ICONS: Record<Signal['source'], LucideIcon> = {
  rounds: Flag,
  history: NotebookPen,
  level: Lightbulb,
  vitality: Activity,
};

function PriorityCard({ priority, rank }: { priority: Priority; rank: number }): ReactNode {
  const { category, headline, evidence } = priority;
  return (
    <Card variant={rank === 1 ? 'tint' : 'surface'} gap={10} onPress={() => openPlanner(category)}>
      <Row gap={12}>
        <CategoryTile category={category} />
        <Column flex={1} gap={2}>
          <Text variant="overline" color="textMuted">
            {rank} · {CATEGORY_LABELS[category]}
          </Text>
          <Text variant="subheading">{headline}</Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      {evidence.map(({ source, text }) => (
        <Row key={text} gap={8} align="flex-start">
          <Icon icon={SOURCE_ICONS[source]} size={16} color="textMuted" />
          <Text variant="caption">{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function DiagnosisScreen(): ReactNode {
  const { priorities, topPriority, sampleNote, hasFewRounds, strokesLost, sampleRounds } = useDiagnosis();
  const hasPuttLengths = sampleRounds.some(({ holes }) => holes.some(({ score }) => score.firstPuttLength));
  return (
    <Screen
      header={<ScreenHeader title="What to work on" />}
      footer={<Button label="Build a plan" onPress={() => openPlanner(topPriority.category)} />}
    >
      <Notice message={sampleNote} tone={hasFewRounds ? 'warning' : 'neutral'} />
      {strokesLost && !hasPuttLengths && (
        <Text variant="caption" color="textMuted">
          Tap “+ Length” under Putts as you score. Your first putt’s length tells a poor chip from a missed
          putt.
        </Text>
      )}
      {priorities.map((priority, index) => (
        <PriorityCard key={priority.category} priority={priority} rank={index + 1} />
      ))}
      <Button variant="link" label="Update my pain points" onPress={() => router.push('/pain-points')} />
      <AiNotice />
    </Screen>
  );
}
