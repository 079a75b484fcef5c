import { getItemAt } from '@golf/domain/primitives';
import { memo, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, MIN_TARGET_SIZE, SCREEN_MARGIN, Text, Touchable } from '../../ui/index.ts';
import { describeScore, ScoreMark } from '../rounds/score-mark.tsx';
import { useHoleScore, useLiveRound } from './live-round-context.ts';

interface HoleStripProps {
  currentIndex: number;
  onSelectHole(playOrderIndex: number): void;
}

const HoleTab = memo(function HoleTab({
  playOrderIndex,
  isCurrent,
  onSelectHole,
}: Pick<HoleStripProps, 'onSelectHole'> & { playOrderIndex: number; isCurrent: boolean }): ReactNode {
  const styles = useStyles();
  const { player, holes } = useLiveRound();
  const { holeNumber, par } = getItemAt(holes, playOrderIndex);
  const [score] = useHoleScore(player.id, playOrderIndex);
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={`Hole ${holeNumber}: ${describeScore({ ...score, par })}`}
      hasHaptic
      style={[styles.tab, isCurrent && styles.currentTab]}
      onPress={() => onSelectHole(playOrderIndex)}
    >
      <Text variant="micro" color={isCurrent ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1.1}>
        {holeNumber}
      </Text>
      <ScoreMark {...score} par={par} size={25} color={isCurrent ? 'onPrimary' : undefined} />
    </Touchable>
  );
});

/** The golfer's card in one line. It keeps the current hole centered. */
export function HoleStrip({ currentIndex, onSelectHole }: HoleStripProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = Math.max(0, SCREEN_MARGIN + (currentIndex + 0.5) * MIN_TARGET_SIZE - width / 2);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);
  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
    >
      {useLiveRound().holes.map(({ playOrderIndex }) => (
        <HoleTab
          key={playOrderIndex}
          playOrderIndex={playOrderIndex}
          isCurrent={playOrderIndex === currentIndex}
          onSelectHole={onSelectHole}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SCREEN_MARGIN },
  tab: {
    width: MIN_TARGET_SIZE,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  currentTab: { backgroundColor: colors.primary },
}));
