import { roundDistance, getItemAt, type DistanceUnit } from '@golf/domain/primitives';
import {
  CLUBS,
  createErrorContour,
  createShotErrors,
  type PlannedShot,
  type Point,
  type ShotError,
} from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { FONT_FAMILIES, RADIUS, Text } from '../../ui/index.ts';
import { useMapColors } from './map-colors.ts';
import { buildDiscsPath, buildLinePath, buildSmoothPath, getMidpoint } from './map-shapes.ts';
import type { LayerProps } from './turf-layers.tsx';

const HALF_OF_SHOTS_CONTOUR = createErrorContour(0.5, 20);
/** Alternate points of the mirrored pairs, so that the scatter does not look symmetrical. */
const SCATTER_ERRORS = createShotErrors(44)
  .filter((_error, index) => index % 4 === 0 || index % 4 === 3)
  .slice(0, 17);
const LABEL_SLOT = { width: 170, height: 28 };
/** A shorter line would be hidden by its label, so the label moves beside it. */
const MIN_LABELED_LINE_LENGTH = 84;
const LABEL_CLEARANCE_YARDS = 19;

interface ShotLayerProps extends LayerProps {
  shots: readonly PlannedShot[];
}

/** A shot to the green is drawn to the flag's depth, although the club may be enough to pass it. */
function listShotPoints({ shots, projection, terrain }: ShotLayerProps): Point[] {
  return [{ along: 0, offset: 0 }, ...shots].map(({ along, offset }) =>
    projection.toScreen({ along: Math.min(along, terrain.lengthYards), offset }),
  );
}

/** The route, with a ring that holds half of the tee shots and dots for typical ones. `shots` must not be empty. */
export function ShotLayer(props: ShotLayerProps): ReactNode {
  const { shots, projection } = props;
  const colors = useMapColors();
  const points = listShotPoints(props);
  const { along, offset, lateralYards, depthYards, target } = getItemAt(shots, 0);
  const projectError = ({ lateral, depth }: ShotError): Point =>
    projection.toScreen({ along: along + depth * depthYards, offset: offset + lateral * lateralYards });
  const spreadColor = target === 'green' ? colors.line : colors.contour;
  const size = Math.min(1, 0.25 + projection.lateralScale * 0.4);
  const lineProps = {
    fill: 'none',
    stroke: colors.line,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <G>
      <Path
        d={buildSmoothPath(HALF_OF_SHOTS_CONTOUR.map(projectError))}
        fill={spreadColor}
        fillOpacity={0.16}
        stroke={spreadColor}
        strokeWidth={1.6 * size}
        strokeDasharray={[5 * size, 4 * size]}
      />
      <Path
        d={buildDiscsPath(SCATTER_ERRORS.map((error) => ({ ...projectError(error), radius: 1.6 * size })))}
        fill={colors.line}
        fillOpacity={0.7}
      />
      <Path d={buildLinePath(points.slice(0, 2))} strokeWidth={2.6 * size} {...lineProps} />
      <Path
        d={buildLinePath(points.slice(1))}
        strokeWidth={2 * size}
        strokeDasharray={[2 * size, 6 * size]}
        {...lineProps}
      />
      {points.slice(1, -1).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={9 * size} strokeWidth={2.4 * size} {...lineProps} />
      ))}
      <Path
        d={buildDiscsPath(points.slice(0, -1).map((point) => ({ ...point, radius: 3.6 * size })))}
        fill={colors.line}
      />
    </G>
  );
}

/** A club and distance over each shot line. They are native text, for the app's typeface. */
export function ShotLabels({ unit, ...layerProps }: ShotLayerProps & { unit: DistanceUnit }): ReactNode {
  const colors = useMapColors();
  const points = listShotPoints(layerProps);
  const clearance = LABEL_CLEARANCE_YARDS * layerProps.projection.lateralScale;
  return layerProps.shots.map(({ clubId, distanceYards }, index) => {
    const start = getItemAt(points, index);
    const end = getItemAt(points, index + 1);
    const { x, y } = getMidpoint(start, end);
    const sideSlot =
      index % 2 === 0
        ? ({ left: x - clearance - LABEL_SLOT.width, alignItems: 'flex-end' } as const)
        : ({ left: x + clearance, alignItems: 'flex-start' } as const);
    const slot = start.y - end.y < MIN_LABELED_LINE_LENGTH ? sideSlot : { left: x - LABEL_SLOT.width / 2 };
    return (
      <View key={index} style={[styles.slot, slot, { top: y - LABEL_SLOT.height / 2 }]}>
        <View style={[styles.label, { backgroundColor: colors.label }]}>
          <Text color="onHero" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.labelText}>
            {CLUBS[clubId].shortLabel ?? CLUBS[clubId].label} · {roundDistance(distanceYards, unit)}
          </Text>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  slot: { ...LABEL_SLOT, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: { paddingHorizontal: 11, paddingVertical: 4, borderRadius: RADIUS.pill },
  labelText: { fontFamily: FONT_FAMILIES.bold, fontSize: 12.5, lineHeight: 17 },
});
