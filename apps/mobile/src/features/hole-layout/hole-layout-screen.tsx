import { courseCardType, type Course } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import {
  describeCardHole,
  describeHoleFacts,
  listCardHoles,
  saveHoleLayout,
  selectTeeSet,
} from '@golf/domain/strategy';
import { useLocalSearchParams } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  IconButton,
  navigateBack,
  NotFoundScreen,
  RADIUS,
  Screen,
  SCREEN_MARGIN,
  ScreenHeader,
  SegmentedControl,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';
import { NumberSheet } from '../live-round/number-sheet.tsx';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import { BearingControls } from './bearing-controls.tsx';
import { GreenControls } from './green-controls.tsx';
import { HazardControls } from './hazard-controls.tsx';
import { HoleNavigation } from './hole-navigation.tsx';
import { hasShapeControls, ShapeControls } from './shape-controls.tsx';
import { useCourseLayout } from './use-course-layout.ts';

const SHAPE_TAB = { value: 'shape', label: 'Shape', Controls: ShapeControls };
const GREEN_TAB = { value: 'green', label: 'Green', Controls: GreenControls };
const COMMON_TABS = [
  { value: 'hazards', label: 'Trouble', Controls: HazardControls },
  GREEN_TAB,
  { value: 'bearing', label: 'Wind', Controls: BearingControls },
];
/** Shares of the window's height. The map also takes any height that the controls leave. */
const MIN_MAP_SHARES = { short: 0.235, tall: 0.37 };

type EditorParams = { courseCardId: string; holeNumber?: string; teeSetId?: string; roundId?: string };

function LayoutEditor({ course, params }: { course: Course; params: EditorParams }): ReactNode {
  const { courseCardId, teeSetId = null } = params;
  const { distanceUnit } = useProfile();
  const { height } = useWindowDimensions();
  const minMapShare = useIsShortWindow() ? MIN_MAP_SHARES.short : MIN_MAP_SHARES.tall;
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const courseLayout = useCourseLayout(courseCardId);
  const cardHoles = listCardHoles(course, teeSetId);
  const [holeNumber, setHoleNumber] = useState(cardHoles[Number(params.holeNumber) - 1]?.holeNumber ?? 1);
  const [tabValue, setTabValue] = useState(SHAPE_TAB.value);
  const [isChoosingHole, setIsChoosingHole] = useState(false);
  const hole = describeCardHole(getItemAt(cardHoles, holeNumber - 1), courseLayout);
  const tabs = hasShapeControls(hole) ? [SHAPE_TAB, ...COMMON_TABS] : COMMON_TABS;
  const tab = tabs.find(({ value }) => value === tabValue) ?? GREEN_TAB;

  const header = (
    <ScreenHeader
      title={`Hole ${holeNumber} · ${selectTeeSet(course, teeSetId).name} tees`}
      subtitle={describeHoleFacts(hole, distanceUnit)}
      trailing={
        <IconButton icon={LayoutGrid} label="Choose a hole" onPress={() => setIsChoosingHole(true)} />
      }
    />
  );
  const footer = (
    <HoleNavigation
      holeIndex={holeNumber - 1}
      holeCount={cardHoles.length}
      primaryAction={{ label: 'Done', onPress: navigateBack }}
      onSelect={(holeIndex) => setHoleNumber(holeIndex + 1)}
    />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Part of the hole"
          variant="tabs"
          options={tabs}
          value={tab.value}
          onChange={(value) => setTabValue(value)}
        />
      </View>
      <FittedHoleMap hole={hole} insetTop={12} style={[styles.map, { minHeight: height * minMapShare }]} />
      <ScrollView
        key={`${holeNumber}-${tab.value}`}
        style={{ flexGrow: 0 }}
        contentContainerStyle={styles.controls}
      >
        <tab.Controls
          hole={hole}
          onChange={(changes) =>
            requireMembership(() =>
              enqueueMutation(saveHoleLayout, {
                courseCardId,
                holeNumber,
                layout: { ...hole.layout, ...changes },
              }),
            )
          }
        />
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.1}>
          Saved as you go. Only you see these notes.
        </Text>
      </ScrollView>
      {isChoosingHole && (
        <NumberSheet
          title="Choose a hole"
          options={cardHoles.map((cardHole) => cardHole.holeNumber)}
          columnCount={cardHoles.length / 3}
          value={holeNumber}
          onSelect={setHoleNumber}
          onClose={() => setIsChoosingHole(false)}
        />
      )}
    </Screen>
  );
}

export function HoleLayoutScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  const round = useDocument(roundType, params.roundId ?? '');
  const courseCard = useDocument(courseCardType, params.courseCardId);
  const course = (round ?? courseCard)?.course;
  return course ? <LayoutEditor course={course} params={params} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  map: { flexGrow: 1, marginHorizontal: SCREEN_MARGIN, borderRadius: RADIUS.hero },
  controls: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
