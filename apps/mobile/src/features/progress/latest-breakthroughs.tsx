import type { Breakthrough } from '@golf/domain/progress';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, SectionHeader } from '../../ui/index.ts';
import { formatPastDate } from './format-past-date.ts';
import { BreakthroughCard } from './timeline-cards.tsx';
import { TitledCard } from './titled-card.tsx';

const MAX_CARD_COUNT = 3;

interface LatestBreakthroughsProps {
  /** Newest first. */
  breakthroughs: readonly Breakthrough[];
  now: Date;
}

export function LatestBreakthroughs({ breakthroughs, now }: LatestBreakthroughsProps): ReactNode {
  if (breakthroughs.length === 0)
    return (
      <TitledCard
        title="Breakthroughs"
        caption="Beat your best round or drill score, pass a loop stage or clear a swing fault, and it shows here."
      />
    );
  return (
    <Column gap={8}>
      <SectionHeader
        title="Breakthroughs"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all breakthroughs',
          onPress: () => router.setParams({ section: 'history', filter: 'breakthrough' }),
        }}
      />
      {uniqBy(breakthroughs, ({ kind }) => kind)
        .slice(0, MAX_CARD_COUNT)
        .map(({ id, title, detail, occurredAt }) => (
          <BreakthroughCard
            key={id}
            title={title}
            detail={`${detail} · ${formatPastDate(new Date(occurredAt), now)}`}
          />
        ))}
    </Column>
  );
}
