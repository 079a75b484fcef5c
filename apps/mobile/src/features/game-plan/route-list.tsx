import { formatDistance, getItemAt } from '@golf/domain/primitives';
import { AIM_LABELS, type HolePlan } from '@golf/domain/strategy';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListCard, Row, Text, Touchable } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { RouteStrip } from './route-strip.tsx';

const HOLES_PER_NINE = 9;

function describeTeeAim({ shots }: HolePlan): string {
  const { aim, target } = getItemAt(shots, 0);
  return target === 'layUp' ? 'Lay up' : `Aim ${AIM_LABELS[aim].toLowerCase()}`;
}

interface RouteListProps {
  holes: readonly HolePlan[];
  onSelect(playOrderIndex: number): void;
}

/** Every hole's clubs drawn to one scale, with a card for each nine. */
export function RouteList({ holes, onSelect }: RouteListProps): ReactNode {
  const { distanceUnit } = useProfile();
  const longestYards = Math.max(...holes.map((hole) => hole.lengthYards));
  return chunk(holes, HOLES_PER_NINE).map((nine, nineIndex) => (
    <ListCard key={nineIndex}>
      <Row justify="space-between" style={styles.row}>
        <Text variant="overline" color="textMuted">
          Holes {getItemAt(nine, 0).holeNumber} to {getItemAt(nine, nine.length - 1).holeNumber}
        </Text>
        <Text variant="overline" color="primary">
          Target {sumBy(nine, (hole) => hole.targetScore)}
        </Text>
      </Row>
      {nine.map((hole, index) => (
        <Touchable
          key={index}
          style={styles.row}
          onPress={() => onSelect(nineIndex * HOLES_PER_NINE + index)}
        >
          <Text variant="subheading" color="textMuted" maxFontSizeMultiplier={1} style={styles.figure}>
            {hole.holeNumber}
          </Text>
          <Column flex={1} gap={3}>
            <RouteStrip hole={hole} scaleYards={longestYards} />
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              Par {hole.par} · {formatDistance(hole.lengthYards, distanceUnit)} · {describeTeeAim(hole)}
            </Text>
          </Column>
          <Text
            aria-label={`Target ${hole.targetScore}`}
            variant="heading"
            color="primary"
            align="right"
            maxFontSizeMultiplier={1}
            style={styles.figure}
          >
            {hole.targetScore}
          </Text>
        </Touchable>
      ))}
    </ListCard>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  figure: { minWidth: 22 },
});
