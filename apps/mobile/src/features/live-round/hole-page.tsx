import { getScoringSides } from '@golf/domain/formats';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, useIsShortWindow } from '../../ui/index.ts';
import { GamesCard } from './games-card.tsx';
import { GroupScoreRow } from './group-score-row.tsx';
import { LiveHoleHero } from './live-hole-hero.tsx';
import { useLiveRound } from './live-round-context.ts';
import { QuickStats } from './quick-stats.tsx';
import { StrokesEntry } from './strokes-entry.tsx';

interface HolePageProps {
  playOrderIndex: number;
  isGroupView: boolean;
}

/** The hero takes the free height, which keeps the controls at the bottom of a tall phone. */
export const HolePage = memo(function HolePage({ playOrderIndex, isGroupView }: HolePageProps): ReactNode {
  const { blankRound } = useLiveRound();
  const isCompact = useIsShortWindow();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.page, isCompact && styles.compactPage]}
    >
      <LiveHoleHero playOrderIndex={playOrderIndex} />
      {isGroupView ? (
        getScoringSides(blankRound).map((playerIds) => (
          <GroupScoreRow key={playerIds.join()} playerIds={playerIds} playOrderIndex={playOrderIndex} />
        ))
      ) : (
        <>
          <StrokesEntry playOrderIndex={playOrderIndex} />
          <QuickStats playOrderIndex={playOrderIndex} />
        </>
      )}
      <GamesCard playOrderIndex={playOrderIndex} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
  compactPage: { gap: 7, paddingTop: 4, paddingBottom: 0 },
});
