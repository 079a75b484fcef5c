import type { HolePlan } from '@golf/domain/strategy';
import { clamp } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  createThemedStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  Touchable,
  useAndroidBack,
  type ButtonProps,
} from '../../ui/index.ts';
import { useMapColors } from '../hole-map/map-colors.ts';
import { HolePage } from './hole-page.tsx';

const FOOTER_PADDING = 12;
const CONTROL_SIZE = 56;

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
    height - insets.top - FOOTER_PADDING - CONTROL_SIZE - footerBottomPadding,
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
            />
          </View>
        )}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        onScroll={(event) =>
          setCurrentIndex(clamp(Math.round(event.nativeEvent.contentOffset.x / width), 0, holes.length - 1))
        }
      />
      <Touchable
        aria-label="Back to the overview"
        style={[styles.overviewButton, { top: insets.top + 8, backgroundColor: mapColors.label }]}
        onPress={onShowOverview}
      >
        <Icon icon={ChevronLeft} color="onHero" />
      </Touchable>
      <Row gap={8} style={[styles.footer, { paddingBottom: footerBottomPadding }]}>
        <IconButton
          icon={ChevronLeft}
          label="Previous hole"
          variant="secondary"
          size={CONTROL_SIZE}
          isDisabled={currentIndex === 0}
          onPress={() => showHole(currentIndex - 1)}
        />
        <Button {...primaryAction} style={styles.primaryButton} />
        <IconButton
          icon={ChevronRight}
          label="Next hole"
          variant="secondary"
          size={CONTROL_SIZE}
          isDisabled={currentIndex === holes.length - 1}
          onPress={() => showHole(currentIndex + 1)}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overviewButton: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.background,
  },
  primaryButton: { flex: 1, paddingHorizontal: 8 },
}));
