import { summarizeWeather, type HolePlan } from '@golf/domain/strategy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Wind from 'lucide-react-native/icons/wind';
import { useRef, type ComponentProps, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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
  type IconButton,
} from '../../ui/index.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';
import { useMapColors } from '../hole-map/map-colors.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleDetails } from './hole-details.tsx';
import { HoleSummary } from './hole-summary.tsx';

const MIN_MAP_HEIGHT = 280;
const PANEL_OVERLAP = RADIUS.hero;
/** Trouble behind the green needs more room below the weather badge. */
const MAP_INSETS_TOP = { clear: 38, guarded: 52 };

function MapButton({ icon, label, onPress }: ComponentProps<typeof IconButton>): ReactNode {
  const style = [useStyles().mapButton, { backgroundColor: useMapColors().label }];
  return (
    <Touchable aria-label={label} style={style} onPress={onPress}>
      <Icon icon={icon} color="onHero" />
    </Touchable>
  );
}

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
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  return (
    <ScrollView
      ref={scrollRef}
      style={{ width, height }}
      bounces={false}
      showsVerticalScrollIndicator={false}
    >
      <View style={{ minHeight: height }}>
        <FittedHoleMap
          hole={hole}
          insetTop={hole.layout.greenHazards.long ? MAP_INSETS_TOP.guarded : MAP_INSETS_TOP.clear}
          insetBottom={PANEL_OVERLAP + 6}
          labelUnit={distanceUnit}
          style={styles.map}
        >
          <Row justify="space-between">
            <MapButton icon={ChevronLeft} label="Back to the overview" onPress={onShowOverview} />
            {hole.weather && (
              <Row gap={6} style={[styles.weather, { backgroundColor: mapColors.label }]}>
                <Icon icon={Wind} size={15} color="onHero" />
                <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1}>
                  {summarizeWeather(hole.weather, distanceUnit)}
                </Text>
              </Row>
            )}
          </Row>
          {onEditLayout && <MapButton icon={PencilLine} label="Edit the layout" onPress={onEditLayout} />}
          <Row justify="flex-end" style={{ marginTop: 'auto' }}>
            <MapButton
              icon={ChevronDown}
              label="Show the details"
              onPress={() =>
                scrollRef.current?.scrollTo({ y: height - PANEL_OVERLAP, animated: !isMotionReduced })
              }
            />
          </Row>
        </FittedHoleMap>
        <View style={[styles.panel, styles.summary]}>
          {notice}
          <HoleSummary hole={hole} />
        </View>
      </View>
      <View style={styles.panel}>
        <HoleDetails hole={hole} onEditLayout={onEditLayout} />
        <AiNotice />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    flexGrow: 1,
    minHeight: MIN_MAP_HEIGHT,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: PANEL_OVERLAP + 12,
  },
  mapButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  weather: { height: 34, paddingHorizontal: 12, borderRadius: RADIUS.pill },
  panel: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10, backgroundColor: colors.background },
  summary: {
    marginTop: -PANEL_OVERLAP,
    paddingTop: 18,
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
  },
}));
