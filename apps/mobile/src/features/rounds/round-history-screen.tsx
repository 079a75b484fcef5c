import { formatCount, formatDate } from '@golf/domain/primitives';
import { computePlayerTotals } from '@golf/domain/rounds';
import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit/array/groupBy';
import { mean } from 'es-toolkit/math/mean';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import {
  Card,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  Row,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { RoundRow } from './round-row.tsx';
import { useFinishedRounds } from './use-finished-rounds.ts';
import { useOwnRounds } from './use-own-rounds.ts';

const RECENT_ROUND_COUNT = 5;

function ScoringHero(): ReactNode {
  const scores = useFinishedRounds()
    .filter(({ holes, isScramble }) => holes.length === 18 && !isScramble)
    .map(({ round, player }) => computePlayerTotals(round, player).strokes);
  if (scores.length < 2) return null;
  const recentScores = scores.slice(-RECENT_ROUND_COUNT);
  const figures = [
    { label: 'Best', value: Math.min(...scores) },
    { label: 'Average', value: mean(scores).toFixed(1) },
    { label: `Last ${recentScores.length}`, value: mean(recentScores).toFixed(1) },
  ];
  return (
    <Card variant="hero" gap={6} style={{ marginBottom: 10 }}>
      <Text variant="overline" color="accent">
        Your 18-hole scores
      </Text>
      <Row justify="space-between">
        {figures.map(({ label, value }) => (
          <Column key={label} accessible flex={1}>
            <Text variant="largeTitle" color="onHero" maxFontSizeMultiplier={1}>
              {value}
            </Text>
            <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function RoundHistoryScreen(): ReactNode {
  const rounds = useOwnRounds('ended');
  const months = useMemo(
    () => Object.entries(groupBy(rounds, ({ round }) => round.playedOn.slice(0, 7))),
    [rounds],
  );
  const addAction = { label: 'Add a past round', onPress: () => router.push('/past-round') };
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Round history"
          subtitle={formatCount(rounds.length, 'round')}
          trailing={<IconButton icon={Plus} {...addAction} />}
        />
      }
    >
      <FlashList
        data={months}
        keyExtractor={([month]) => month}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={ScoringHero}
        ListEmptyComponent={
          <EmptyState
            illustration="scorecard"
            title="No rounds yet"
            message="Every round you finish is kept here, with its card and stats."
            actions={[addAction]}
          />
        }
        renderItem={({ item: [month, monthRounds] }) => (
          <Column gap={10} style={{ paddingBottom: 10 }}>
            <SectionHeader title={formatDate(month, 'monthAndYear')} />
            <ListCard>
              {monthRounds.map((ownRound) => (
                <RoundRow key={ownRound.round.id} {...ownRound} />
              ))}
            </ListCard>
          </Column>
        )}
      />
    </Screen>
  );
}
