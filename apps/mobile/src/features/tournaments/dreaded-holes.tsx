import { describeHoleFacts, explainHolePlan, isNeutralLayout } from '@golf/domain/strategy';
import { describeRehearsal, type HolePlanner, type Tournament } from '@golf/domain/tournaments';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Card, Column, Notice, SectionHeader, SegmentedControl, Text } from '../../ui/index.ts';
import { useBag } from '../bag/use-bag.ts';
import { openLayoutEditor } from '../hole-layout/use-course-layout.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';
import { useProfile } from '../profile/use-profile.ts';

/** More tabs than this have room only for their numbers. */
const MAX_NAMED_TAB_COUNT = 3;
const MAP_HEIGHT_SHARE = 0.4;

interface DreadedHolesProps {
  tournament: Tournament;
  /** The hole to open on. Defaults to the first dreaded one. */
  initialHoleNumber: number | undefined;
  planDreadedHole: HolePlanner;
}

/** The route on one dreaded hole at a time, or what is missing to work it out. Only that hole is planned. */
export function DreadedHoles({
  tournament,
  initialHoleNumber,
  planDreadedHole,
}: DreadedHolesProps): ReactNode {
  const { id, courseCardId, teeSetId, dreadedHoles } = tournament;
  const profile = useProfile();
  const bag = useBag();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_SHARE;
  const [selectedNumber, setSelectedNumber] = useState(initialHoleNumber);
  const holeNumber = dreadedHoles.find((candidate) => candidate === selectedNumber) ?? dreadedHoles[0];
  if (holeNumber === undefined) return null;
  if (!bag)
    return (
      <Notice
        message="Set up your bag to get the clubs for your dreaded holes."
        action={{ label: 'Set up', onPress: () => router.push('/bag') }}
      />
    );
  const hole = planDreadedHole(holeNumber);
  if (courseCardId === null || !hole) {
    return (
      <Notice
        message="Choose the course to get the clubs for your dreaded holes."
        action={{ label: 'Choose', onPress: () => router.push(`/tournaments/new?tournamentId=${id}`) }}
      />
    );
  }
  const tabPrefix = dreadedHoles.length <= MAX_NAMED_TAB_COUNT ? 'Hole ' : '';
  return (
    <>
      <SectionHeader title="Holes to rehearse" />
      {dreadedHoles.length > 1 && (
        <SegmentedControl
          label="Hole"
          variant="tabs"
          options={dreadedHoles.map((value) => ({ value, label: `${tabPrefix}${value}` }))}
          value={holeNumber}
          onChange={(number) => setSelectedNumber(number)}
        />
      )}
      <Card gap={0} style={{ padding: 0 }}>
        <FittedHoleMap
          hole={hole}
          labelUnit={profile.distanceUnit}
          insetTop={18}
          style={{ height: mapHeight }}
        />
        <Column gap={4} style={{ padding: 16 }}>
          <Text variant="captionStrong" color="textMuted">
            Hole {holeNumber} · {describeHoleFacts(hole, profile.distanceUnit)}
          </Text>
          <Text variant="subheading">{upperFirst(describeRehearsal(hole))}</Text>
          <Text variant="caption" color="textMuted">
            {explainHolePlan(hole, profile)} On the day, your game plan adds the weather.
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon={PencilLine}
            label={isNeutralLayout(hole.layout) ? 'Add the trouble' : 'Edit the layout'}
            style={{ marginTop: 8 }}
            onPress={() => openLayoutEditor({ courseCardId, holeNumber, teeSetId: teeSetId ?? undefined })}
          />
        </Column>
      </Card>
    </>
  );
}
