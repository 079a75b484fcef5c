import { clamp } from 'es-toolkit/math/clamp';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HolePage } from './hole-page.tsx';
import { useLiveRound } from './live-round-context.ts';

interface HolePagerProps {
  currentIndex: number;
  isGroupView: boolean;
  onSelectHole(playOrderIndex: number): void;
}

/** One hole per page. Only the current page and its neighbors are mounted. */
export function HolePager({ currentIndex, isGroupView, onSelectHole }: HolePagerProps): ReactNode {
  const { holes } = useLiveRound();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pageIndex = useRef(currentIndex);
  // While a scroll that the app started is under way, the pages that it passes are not selections.
  const isScrollingToPage = useRef(currentIndex > 0);
  const [initialOffset] = useState({ x: currentIndex * width, y: 0 });

  useEffect(() => {
    const distance = Math.abs(currentIndex - pageIndex.current);
    if (distance === 0) return;
    pageIndex.current = currentIndex;
    isScrollingToPage.current = true;
    scrollRef.current?.scrollTo({ x: currentIndex * width, animated: distance === 1 && !isMotionReduced });
  }, [currentIndex, width, isMotionReduced]);

  function handleScroll(offset: number): void {
    const index = clamp(Math.round(offset / width), 0, holes.length - 1);
    if (index === pageIndex.current) {
      isScrollingToPage.current = false;
    } else if (isFocused && !isScrollingToPage.current) {
      pageIndex.current = index;
      onSelectHole(index);
    }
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
      onScrollBeginDrag={() => (isScrollingToPage.current = false)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
    >
      {holes.map(({ playOrderIndex }) => (
        <View
          key={playOrderIndex}
          aria-hidden={playOrderIndex !== currentIndex}
          style={{ width, height: '100%' }}
        >
          {Math.abs(playOrderIndex - currentIndex) <= 1 && (
            <HolePage playOrderIndex={playOrderIndex} isGroupView={isGroupView} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}
