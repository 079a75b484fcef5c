import type { HazardKind, HazardZone, Point } from '@golf/domain/strategy';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useMapColors } from './map-colors.ts';
import type { MapProjection } from './map-projection.ts';
import {
  buildBlobPath,
  buildDiscsPath,
  buildLinePath,
  buildSmoothPath,
  getNoise,
  getPositionWithin,
  type Bounds,
  type Disc,
} from './map-shapes.ts';
import type { LayerProps } from './turf-layers.tsx';

const STREAM_POINT_COUNT = 24;
const BUNKER_SPACING_YARDS = 20;
const TREE_SPACING_YARDS = 15;
/** Woods are drawn as a belt, so that they frame the hole without filling the picture. */
const TREE_BELT_YARDS = 32;
const HATCH_SPACING_YARDS = 4.5;
const HATCH_LENGTH_YARDS = 9;
const RIPPLE_SHARES = [
  [0.34, 0.38],
  [0.5, 0.64],
  [0.68, 0.42],
] as const;

interface ZoneProps extends LayerProps {
  zone: HazardZone;
}

/** Returns the part of `zone` within `depthYards` of the edge that faces the hole. */
function getInnerBounds(zone: HazardZone, depthYards: number): Bounds {
  if (zone.side === 'left') return { ...zone, minOffset: zone.maxOffset - depthYards };
  if (zone.side === 'right') return { ...zone, maxOffset: zone.minOffset + depthYards };
  if (zone.side === 'long') return { ...zone, maxAlong: zone.minAlong + depthYards };
  return { ...zone, minAlong: Math.max(zone.minAlong, zone.maxAlong - depthYards) };
}

/** Divides `bounds` into cells that look about `spacingYards` square on screen. */
function divideBounds(projection: MapProjection, bounds: Bounds, spacingYards: number): Bounds[] {
  const start = projection.toScreen(getPositionWithin(bounds, 0, 0.5));
  const end = projection.toScreen(getPositionWithin(bounds, 1, 0.5));
  const apparentYards = Math.hypot(end.x - start.x, end.y - start.y) / projection.lateralScale;
  const rowCount = Math.max(1, Math.round(apparentYards / spacingYards));
  const columnCount = Math.max(1, Math.round((bounds.maxOffset - bounds.minOffset) / spacingYards));
  return range(rowCount).flatMap((row) =>
    range(columnCount).map((column) => {
      const low = getPositionWithin(bounds, row / rowCount, column / columnCount);
      const high = getPositionWithin(bounds, (row + 1) / rowCount, (column + 1) / columnCount);
      return { minAlong: low.along, maxAlong: high.along, minOffset: low.offset, maxOffset: high.offset };
    }),
  );
}

/** A stream runs off both sides of the frame, and meanders only away from the line of play. */
function buildStreamPath({ zone, projection, frame, seed }: ZoneProps): string {
  const reachYards = frame.width / projection.lateralScale;
  const listBankPoints = (along: number, phase: number): Point[] =>
    range(-STREAM_POINT_COUNT, STREAM_POINT_COUNT + 1).map((index) => {
      const offset = (reachYards * index) / STREAM_POINT_COUNT;
      const { x, y } = projection.toScreen({ along, offset });
      const meanderYards = Math.sin(offset / 18 + phase) * clamp((Math.abs(offset) - 15) / 6, 0.8, 8);
      return { x, y: y + meanderYards * projection.lateralScale };
    });
  return buildSmoothPath([
    ...listBankPoints(zone.minAlong, seed),
    ...listBankPoints(zone.maxAlong, seed + 0.3).reverse(),
  ]);
}

function Water(props: ZoneProps): ReactNode {
  const { zone, projection, seed } = props;
  const colors = useMapColors();
  const { lateralScale } = projection;
  const path =
    zone.side === 'across' ? buildStreamPath(props) : buildBlobPath(projection, zone, seed, 'pond');
  const rippleSize = 2.2 * lateralScale;
  const ripplesPath = RIPPLE_SHARES.map(([alongShare, offsetShare]) => {
    const { x, y } = projection.toScreen(
      zone.side === 'across'
        ? getPositionWithin(zone, 0.5, alongShare)
        : getPositionWithin(zone, alongShare, offsetShare),
    );
    return `M${x - 1.5 * rippleSize} ${y}q${rippleSize / 2} ${-rippleSize / 2} ${rippleSize} 0t${rippleSize} 0t${rippleSize} 0`;
  }).join('');
  return (
    <G>
      <Path
        d={path}
        fill="none"
        stroke={colors.treeShadow}
        strokeOpacity={0.3}
        strokeWidth={4 * lateralScale}
      />
      <Path d={path} fill={colors.water} stroke={colors.shore} strokeWidth={1.2 * lateralScale} />
      <Path
        d={ripplesPath}
        fill="none"
        stroke={colors.shore}
        strokeWidth={0.7 * lateralScale}
        strokeLinecap="round"
      />
    </G>
  );
}

function Bunkers({ zone, projection, seed }: ZoneProps): ReactNode {
  const colors = useMapColors();
  const path = divideBounds(projection, zone, BUNKER_SPACING_YARDS)
    .map((cell, index) => buildBlobPath(projection, cell, seed + index * 1.9, 'bunker'))
    .join('');
  return (
    <Path d={path} fill={colors.sand} stroke={colors.sandLip} strokeWidth={0.8 * projection.lateralScale} />
  );
}

function Trees({ zone, projection, seed }: ZoneProps): ReactNode {
  const colors = useMapColors();
  const trees = divideBounds(projection, getInnerBounds(zone, TREE_BELT_YARDS), TREE_SPACING_YARDS).map(
    (cell, index): Disc => ({
      ...projection.toScreen(
        getPositionWithin(cell, 0.15 + 0.7 * getNoise(seed + index), 0.25 + 0.6 * getNoise(seed - index - 1)),
      ),
      radius: (5 + 4 * getNoise(seed + index * 3.1 + 7)) * projection.lateralScale,
    }),
  );
  const buildPath = (group: Disc[], shift: number, size: number): string =>
    buildDiscsPath(
      group.map(({ x, y, radius }) => ({
        x: x + radius * shift,
        y: y + radius * shift * 1.2,
        radius: radius * size,
      })),
    );
  // Three interleaved groups let crowns overlap their neighbors' with only nine paths.
  return range(3).map((groupIndex) => {
    const group = trees.filter((_tree, index) => index % 3 === groupIndex);
    return (
      <G key={groupIndex}>
        <Path d={buildPath(group, 0.2, 1)} fill={colors.treeShadow} fillOpacity={0.75} />
        <Path d={buildPath(group, 0, 1)} fill={colors.treeCrown} />
        <Path d={buildPath(group, -0.2, 0.58)} fill={colors.treeHighlight} />
      </G>
    );
  });
}

/** White stakes along the boundary, with the ground beyond them hatched. */
function OutOfBounds({ zone, projection }: ZoneProps): ReactNode {
  const colors = useMapColors();
  const { lateralScale, toScreen } = projection;
  const points = divideBounds(projection, getInnerBounds(zone, 0), HATCH_SPACING_YARDS).map((cell) =>
    toScreen(getPositionWithin(cell, 0.5, 0.5)),
  );
  const hatchLength = HATCH_LENGTH_YARDS * lateralScale;
  const hatchX = zone.side === 'left' ? -hatchLength : hatchLength;
  const hatchY = zone.side === 'short' ? hatchLength : -hatchLength;
  const stakes = points
    .filter((_point, index) => index % 3 === 0)
    .map((point) => ({ ...point, radius: 1.3 * lateralScale }));
  return (
    <G>
      <Path
        d={points
          .map(({ x, y }) =>
            buildLinePath([
              { x, y },
              { x: x + hatchX, y: y + hatchY },
            ]),
          )
          .join('')}
        stroke={colors.line}
        strokeOpacity={0.16}
        strokeWidth={0.8 * lateralScale}
      />
      <Path d={buildLinePath(points)} fill="none" stroke={colors.line} strokeOpacity={0.6} />
      <Path d={buildDiscsPath(stakes)} fill={colors.line} />
    </G>
  );
}

const ZONE_COMPONENTS: Record<HazardKind, (props: ZoneProps) => ReactNode> = {
  water: Water,
  bunker: Bunkers,
  trees: Trees,
  outOfBounds: OutOfBounds,
};

/** The recorded hazards. The zone that takes precedence in the shot model is drawn on top. */
export function HazardLayer(props: LayerProps): ReactNode {
  return [...props.terrain.zones].reverse().map((zone, index) => {
    const Zone = ZONE_COMPONENTS[zone.kind];
    return <Zone key={index} {...props} zone={zone} seed={props.seed + zone.minOffset} />;
  });
}
