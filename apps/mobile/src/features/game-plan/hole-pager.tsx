import type { HolePlan } from '@golf/domain/strategy';
import { clamp } from 'es-toolkit/math/clamp';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN, useAndroidBack, type ButtonProps } from '../../ui/index.ts';
import { HOLE_NAVIGATION_HEIGHT, HoleNavigation } from '../hole-layout/hole-navigation.tsx';
import { useMapColors } from '../hole-map/map-colors.ts';
import { HolePage } from './hole-page.tsx';

const FOOTER_PADDING = 12;

interface HolePagerProps {
  holes: readonly HolePlan[];
  initialIndex: number;
  primaryAction: ButtonProps;
  notice: ReactNode;
  onEditLayout?(holeNumber: number): void;
  onShowOverview(): void;
}

/** One drawn hole per page. Swiping and the arrow buttons move between holes. */
export function HolePager({
  holes,
  initialIndex,
  primaryAction,
  notice,
  onEditLayout,
  onShowOverview,
}: HolePagerProps): ReactNode {
  const styles = useStyles();
  const mapColors = useMapColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<HolePlan>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const footerBottomPadding = Math.max(insets.bottom, FOOTER_PADDING);
  const [pageHeight, setPageHeight] = useState(
    height - insets.top - FOOTER_PADDING - HOLE_NAVIGATION_HEIGHT - footerBottomPadding,
  );
  useAndroidBack(onShowOverview);

  function showHole(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: mapColors.ground }}>
      {isFocused && <StatusBar style="light" />}
      <FlatList
        ref={listRef}
        data={holes}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={3}
        style={{ flex: 1 }}
        getItemLayout={(_holes, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== currentIndex}>
            <HolePage
              hole={item}
              width={width}
              height={pageHeight}
              notice={notice}
              onEditLayout={onEditLayout && (() => onEditLayout(item.holeNumber))}
              onShowOverview={onShowOverview}
            />
          </View>
        )}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        onScroll={(event) =>
          isFocused &&
          setCurrentIndex(clamp(Math.round(event.nativeEvent.contentOffset.x / width), 0, holes.length - 1))
        }
      />
      <View style={[styles.footer, { paddingBottom: footerBottomPadding }]}>
        <HoleNavigation
          holeIndex={currentIndex}
          holeCount={holes.length}
          primaryAction={primaryAction}
          onSelect={showHole}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.background,
  },
}));
