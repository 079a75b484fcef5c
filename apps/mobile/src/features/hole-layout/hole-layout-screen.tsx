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
  Sheet,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import { GreenControls } from './green-controls.tsx';
import { HazardControls } from './hazard-controls.tsx';
import { HoleGrid } from './hole-grid.tsx';
import { HoleNavigation } from './hole-navigation.tsx';
import { ShapeControls } from './shape-controls.tsx';
import { useCourseLayout } from './use-course-layout.ts';

const TAB_OPTIONS = [
  { value: 'shape', label: 'Shape' },
  { value: 'hazards', label: 'Trouble' },
  { value: 'green', label: 'Green' },
] as const;
const TAB_CONTROLS = { shape: ShapeControls, hazards: HazardControls, green: GreenControls };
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
  const [tab, setTab] = useState<keyof typeof TAB_CONTROLS>('shape');
  const [isChoosingHole, setIsChoosingHole] = useState(false);
  const hole = describeCardHole(getItemAt(cardHoles, holeNumber - 1), courseLayout);
  const Controls = TAB_CONTROLS[tab];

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
          options={TAB_OPTIONS}
          value={tab}
          onChange={(selectedTab) => setTab(selectedTab)}
        />
      </View>
      <FittedHoleMap hole={hole} insetTop={12} style={[styles.map, { minHeight: height * minMapShare }]} />
      <ScrollView
        key={`${holeNumber}-${tab}`}
        style={{ flexGrow: 0 }}
        contentContainerStyle={styles.controls}
      >
        <Controls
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
        <Text variant="caption" color="textMuted" align="center">
          Saved as you go. Only you see these notes.
        </Text>
      </ScrollView>
      <Sheet isOpen={isChoosingHole} title="Choose a hole" onClose={() => setIsChoosingHole(false)}>
        <HoleGrid
          holes={cardHoles}
          selectedHoleNumber={holeNumber}
          onSelect={(selectedNumber) => {
            setHoleNumber(selectedNumber);
            setIsChoosingHole(false);
          }}
        />
      </Sheet>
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
