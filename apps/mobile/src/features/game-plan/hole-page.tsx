import { summarizeWeather, type HolePlan } from '@golf/domain/strategy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  AiNotice,
  createThemedStyles,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { HoleMap } from '../hole-map/hole-map.tsx';
import { useMapColors } from '../hole-map/map-colors.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleDetails, HoleSummary } from './hole-advice.tsx';

/** The summary, and the top of the next card as a hint to scroll. */
const VISIBLE_PANEL_HEIGHT = 216;
const MIN_MAP_HEIGHT = 330;
const PANEL_OVERLAP = RADIUS.hero;
/** Trouble behind the green needs more room below the weather badge. */
const MAP_INSETS_TOP = { clear: 38, guarded: 52 };

interface HolePageProps {
  hole: HolePlan;
  width: number;
  height: number;
  /** Shown above the advice, such as a prompt to update the plan. */
  notice: ReactNode;
  onEditLayout?(): void;
  onShowOverview(): void;
}

export function HolePage({
  hole,
  width,
  height,
  notice,
  onEditLayout,
  onShowOverview,
}: HolePageProps): ReactNode {
  const styles = useStyles();
  const mapColors = useMapColors();
  const { distanceUnit } = useProfile();
  return (
    <ScrollView style={{ width, height }} bounces={false} showsVerticalScrollIndicator={false}>
      <HoleMap
        hole={hole}
        width={width}
        height={Math.max(MIN_MAP_HEIGHT, height - VISIBLE_PANEL_HEIGHT) + PANEL_OVERLAP}
        insetTop={hole.layout.greenHazards.long ? MAP_INSETS_TOP.guarded : MAP_INSETS_TOP.clear}
        insetBottom={PANEL_OVERLAP + 6}
        labelUnit={distanceUnit}
      />
      <Touchable
        aria-label="Back to the overview"
        style={[styles.overviewButton, { backgroundColor: mapColors.label }]}
        onPress={onShowOverview}
      >
        <Icon icon={ChevronLeft} color="onHero" />
      </Touchable>
      {hole.weather && (
        <Row gap={6} style={[styles.weather, { backgroundColor: mapColors.label }]}>
          <Icon icon={Wind} size={15} color="onHero" />
          <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1}>
            {summarizeWeather(hole.weather, distanceUnit)}
          </Text>
        </Row>
      )}
      <View style={styles.panel}>
        {notice}
        <HoleSummary hole={hole} />
        <HoleDetails hole={hole} onEditLayout={onEditLayout} />
        <AiNotice />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overviewButton: {
    position: 'absolute',
    top: 8,
    left: SCREEN_MARGIN,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  weather: {
    position: 'absolute',
    top: 13,
    right: SCREEN_MARGIN,
    height: 34,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  panel: {
    gap: 12,
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 18,
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
    backgroundColor: colors.background,
  },
}));
