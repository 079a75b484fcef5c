import { formatCount, formatDate } from '@golf/domain/primitives';
import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit/array/groupBy';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import {
  Column,
  EmptyState,
  IconButton,
  ListCard,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenHeader,
  SectionHeader,
} from '../../ui/index.ts';
import { HistoryHero } from './history-hero.tsx';
import { RoundRow } from './round-row.tsx';
import { useOwnRounds } from './use-own-rounds.ts';

export function RoundHistoryScreen(): ReactNode {
  const rounds = useOwnRounds('ended');
  const months = useMemo(
    () => Object.entries(groupBy(rounds, ({ round }) => round.playedOn.slice(0, 7))),
    [rounds],
  );
  const addAction = { label: 'Add a past round', onPress: () => router.push('/past-round') };
  if (rounds.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Round history" />}>
        <EmptyState
          illustration="scorecard"
          title="No rounds yet"
          message="Every round you finish is kept here, with its card and stats."
          actions={[addAction]}
        />
      </Screen>
    );
  }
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
        ListHeaderComponent={HistoryHero}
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
