import { getScoringSides } from '@golf/domain/formats';
import { formatDistance, getItemAt } from '@golf/domain/primitives';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, RADIUS, Row, SCREEN_MARGIN, Text } from '../../ui/index.ts';
import { HoleStrategyLine } from '../game-plan/hole-strategy-line.tsx';
import { GamePanel } from '../games/game-panel.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { GroupScoreRow } from './group-score-row.tsx';
import { MAX_CONTROL_TEXT_SCALE, useIsCompact } from './layout-metrics.ts';
import { useLiveRound } from './live-round-context.ts';
import { QuickStats } from './quick-stats.tsx';
import { StrokesEntry } from './strokes-entry.tsx';

interface HolePageProps {
  playOrderIndex: number;
  isGroupView: boolean;
}

function HoleHero({ playOrderIndex, isGroupView }: HolePageProps): ReactNode {
  const { distanceUnit } = useProfile();
  const { blankRound, holes } = useLiveRound();
  const isShort = useIsCompact() || isGroupView;
  const { holeNumber, par, distanceYards, strokeIndex } = getItemAt(holes, playOrderIndex);
  const facts = [
    `Par ${par}`,
    distanceYards && formatDistance(distanceYards, distanceUnit),
    strokeIndex && `SI ${strokeIndex}`,
  ];
  return (
    <Card variant="hero" gap={isShort ? 0 : 4} style={isShort ? styles.shortHero : styles.hero}>
      <Row justify="space-between" gap={8}>
        <Text
          role="heading"
          variant={isShort ? 'title' : 'largeTitle'}
          color="onHero"
          maxFontSizeMultiplier={1}
          style={styles.holeTitle}
        >
          Hole {holeNumber}
        </Text>
        <Text
          variant="bodyStrong"
          color="onHero"
          align="right"
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        >
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <HoleStrategyLine roundId={blankRound.id} playOrderIndex={playOrderIndex} />
    </Card>
  );
}

export const HolePage = memo(function HolePage({ playOrderIndex, isGroupView }: HolePageProps): ReactNode {
  const { blankRound } = useLiveRound();
  const gap = useIsCompact() ? 6 : 10;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.page, { gap, paddingTop: gap }]}>
      <HoleHero playOrderIndex={playOrderIndex} isGroupView={isGroupView} />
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
      {blankRound.games.map((game) => (
        <GamePanel key={game.id} blankRound={blankRound} game={game} playOrderIndex={playOrderIndex} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  hero: { paddingVertical: 16 },
  shortHero: { paddingVertical: 6, paddingHorizontal: 16, borderRadius: RADIUS.control },
  holeTitle: { flexShrink: 0 },
});
