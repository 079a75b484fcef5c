import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HolePage } from './hole-page.tsx';
import { useLiveRound } from './live-round-context.ts';

/** A page offset is rounded to physical pixels, so a settled one can miss the exact multiple. */
const SETTLED_TOLERANCE = 2;

interface HolePagerProps {
  currentIndex: number;
  isGroupView: boolean;
  onSelectHole(playOrderIndex: number): void;
}

/** One hole per page. Only the current page and its neighbors are mounted. */
export function HolePager({ currentIndex, isGroupView, onSelectHole }: HolePagerProps): ReactNode {
  const { holes } = useLiveRound();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const settledIndex = useRef(currentIndex);
  const [initialOffset] = useState({ x: currentIndex * width, y: 0 });

  useEffect(() => {
    const distance = Math.abs(currentIndex - settledIndex.current);
    if (distance > 0)
      scrollRef.current?.scrollTo({ x: currentIndex * width, animated: distance === 1 && !isMotionReduced });
  }, [currentIndex, width, isMotionReduced]);

  function handleScroll(offset: number): void {
    const index = Math.round(offset / width);
    if (Math.abs(offset - index * width) > SETTLED_TOLERANCE || index === settledIndex.current) return;
    settledIndex.current = index;
    if (index !== currentIndex) onSelectHole(index);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      scrollEventThrottle={16}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: currentIndex * width, animated: false })}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
    >
      {holes.map(({ playOrderIndex }) => (
        <View key={playOrderIndex} aria-hidden={playOrderIndex !== currentIndex} style={{ width }}>
          {Math.abs(playOrderIndex - currentIndex) <= 1 && (
            <HolePage playOrderIndex={playOrderIndex} isGroupView={isGroupView} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}
