import { CATEGORY_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AiNotice,
  Button,
  CategoryPicture,
  ListCard,
  ListRow,
  Notice,
  RADIUS,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../ui/index.ts';
import { openPlanner } from './open-planner.ts';
import { RecentStrokesLostCard } from './strokes-lost-card.tsx';
import { TopPriorityCard } from './top-priority-card.tsx';
import { useDiagnosis } from './use-diagnosis.ts';

export function DiagnosisScreen(): ReactNode {
  const diagnosis = useDiagnosis();
  const { priorities, topPriority, sampleNote, hasFewRounds, strokesLost, sampleRounds } = diagnosis;
  const hasPuttLengths = sampleRounds.some(({ holes }) => holes.some(({ score }) => score.firstPuttLength));
  return (
    <Screen
      header={<ScreenHeader title="What to work on" />}
      footer={<Button label="Build a plan" onPress={() => openPlanner(topPriority.category)} />}
    >
      {strokesLost && <RecentStrokesLostCard diagnosis={diagnosis} />}
      <TopPriorityCard diagnosis={diagnosis} />
      {hasFewRounds && <Notice message={sampleNote} tone="warning" />}
      {!strokesLost && (
        <RecentStrokesLostCard
          diagnosis={diagnosis}
          footer={
            <Button
              variant="link"
              icon={Plus}
              label="Add a past round"
              onPress={() => router.push('/past-round')}
            />
          }
        />
      )}
      <SectionHeader title="After that" />
      <ListCard>
        {priorities.slice(1).map(({ category, reason, evidence }, index) => (
          <ListRow
            key={category}
            title={`${index + 2}. ${CATEGORY_LABELS[category]}`}
            subtitle={
              evidence.every(({ source }) => source === 'vitality') ? 'Nothing to fix so far.' : reason
            }
            leading={<CategoryPicture category={category} style={styles.picture} />}
            onPress={() => openPlanner(category)}
          />
        ))}
      </ListCard>
      {strokesLost && !hasPuttLengths && (
        <Notice
          icon={Lightbulb}
          message="Add your first putt’s length as you score. It tells a poor chip from a missed putt."
        />
      )}
      <Button variant="link" label="Update my pain points" onPress={() => router.push('/pain-points')} />
      <AiNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 48, borderRadius: RADIUS.small } });
