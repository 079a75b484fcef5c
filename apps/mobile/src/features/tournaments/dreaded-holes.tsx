import { explainHolePlan, type HoleStrategy } from '@golf/domain/strategy';
import { describeRehearsal, type Tournament } from '@golf/domain/tournaments';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Notice, RADIUS, SectionHeader, Text } from '../../ui/index.ts';
import { useBag } from '../bag/use-bag.ts';
import { openLayoutEditor } from '../hole-layout/use-course-layout.ts';
import { HoleMap } from '../hole-map/hole-map.tsx';
import { useProfile } from '../profile/use-profile.ts';

/** The route to rehearse on each dreaded hole, or what is missing to work one out. */
export function DreadedHoles({
  tournament,
  holePlans,
}: {
  tournament: Tournament;
  holePlans: HoleStrategy[];
}): ReactNode {
  const profile = useProfile();
  const bag = useBag();
  const { id, courseCardId, teeSetId, dreadedHoles } = tournament;
  if (dreadedHoles.length === 0) return null;
  if (!bag)
    return (
      <Notice
        message="Set up your bag to get the clubs for your dreaded holes."
        action={{ label: 'Set up', onPress: () => router.push('/bag') }}
      />
    );
  if (courseCardId === null || holePlans.length === 0) {
    return (
      <Notice
        message="Choose the course to get the clubs for your dreaded holes."
        action={{ label: 'Choose', onPress: () => router.push(`/tournaments/new?tournamentId=${id}`) }}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Holes to rehearse" />
      {holePlans.map((hole) => (
        <Card
          key={hole.holeNumber}
          style={styles.card}
          onPress={() =>
            openLayoutEditor({ courseCardId, holeNumber: hole.holeNumber, teeSetId: teeSetId ?? undefined })
          }
        >
          <View style={styles.map}>
            <HoleMap hole={hole} width={92} height={124} />
          </View>
          <Column flex={1} gap={3}>
            <Text variant="overline" color="textMuted">
              Hole {hole.holeNumber} · Par {hole.par}
            </Text>
            <Text variant="bodyStrong">{upperFirst(describeRehearsal(hole))}</Text>
            <Text variant="caption" color="textMuted">
              {explainHolePlan(hole, profile)}
            </Text>
          </Column>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingRight: 14 },
  map: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
