import { formatCount } from '@golf/domain/primitives';
import {
  computeMastery,
  computeQuestionStatuses,
  RULES_TOPICS,
  rulesAnswerType,
  type PracticeScope,
} from '@golf/domain/rules';
import { chunk } from 'es-toolkit/array/chunk';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocuments } from '../../sync/hooks.ts';
import {
  Button,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  ProgressRing,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useMembershipStatus, useRequireMembership } from '../membership/use-membership.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { DailyRuleCard } from './daily-rule-card.tsx';
import { StreakCard } from './streak-card.tsx';
import { describeMastery, TopicTile } from './topic-tile.tsx';
import { useDailyRule } from './use-daily-rule.ts';

const TOPIC_ROWS = chunk(RULES_TOPICS, 2);

export function RulesRangeScreen(): ReactNode {
  const { syncClient } = useAccount();
  const isMember = useMembershipStatus() === 'active';
  const requireMembership = useRequireMembership();
  const isDailyAnswered = useDailyRule().answer !== null;
  const answers = useDocuments(rulesAnswerType);
  const statuses = useMemo(() => computeQuestionStatuses(answers), [answers]);
  const mastery = computeMastery(statuses);

  function startPractice(scope: PracticeScope): void {
    requireMembership(() => router.push(`/rules/practice?scope=${scope}`));
  }

  const footer = isDailyAnswered ? (
    <Button
      label={isMember ? 'Practice all topics' : 'Unlock every scenario'}
      onPress={() => startPractice('all')}
    />
  ) : (
    <Row>
      {isMember && (
        <Button
          variant="secondary"
          label="Practice"
          accessibilityLabel="Practice all topics"
          onPress={() => startPractice('all')}
        />
      )}
      <Button label="Daily rule" style={{ flex: 1 }} onPress={() => router.push('/rules/daily')} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title="Rules Range" />} footer={footer} onRefresh={syncClient.syncNow}>
      <SyncNotice />
      <StreakCard />
      <DailyRuleCard />
      <SectionHeader title="Unlimited practice" />
      <ListCard>
        <ListRow
          title={describeMastery(mastery)}
          subtitle={isMember ? 'Practice never risks your streak' : 'Members can practice every topic'}
          leading={
            <ProgressRing
              label="Rules mastery"
              size={44}
              fraction={mastery.masteredCount / mastery.questionCount}
            >
              <Icon icon={Award} color="primary" />
            </ProgressRing>
          }
        />
        {mastery.reviewCount > 0 && (
          <ListRow
            title={`Review ${formatCount(mastery.reviewCount, 'missed question')}`}
            subtitle="Two right in a row masters one"
            leading={<IconTile icon={RotateCcw} color="onWarning" backgroundColor="warning" />}
            onPress={() => startPractice('review')}
          />
        )}
      </ListCard>
      {TOPIC_ROWS.map((topics) => (
        <Row key={topics[0]} gap={12} align="stretch">
          {topics.map((topic) => (
            <TopicTile
              key={topic}
              topic={topic}
              mastery={computeMastery(statuses, topic)}
              isLocked={!isMember}
              onPress={() => startPractice(topic)}
            />
          ))}
        </Row>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        An unofficial guide to the 2023 Rules of Golf. Local Rules can differ, and in a competition the
        committee decides.
      </Text>
    </Screen>
  );
}
