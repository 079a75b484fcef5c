import { GREEN_RADIUS_YARDS, type HoleTerrain } from '@golf/domain/strategy';
import { range } from 'es-toolkit/math/range';
import { useId, type ReactNode } from 'react';
import {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useMapColors } from './map-colors.ts';
import type { MapFrame, MapProjection } from './map-projection.ts';
import { buildBandPath, buildBlobPath, buildLinePath, getNoise } from './map-shapes.ts';

const ROUGH_WIDTH_YARDS = 15;
const CONTOUR_WIDTHS_YARDS = [27, 41, 57];
const STRIPE_WIDTH_YARDS = 5;
const WALKWAY_HALF_WIDTH_YARDS = 9;
const TUFT_GRID_SIZE = 6;
const TEE_CORNERS = [
  { along: -4, offset: -3 },
  { along: 3, offset: -3 },
  { along: 3, offset: 3 },
  { along: -4, offset: 3 },
];

export interface LayerProps {
  terrain: HoleTerrain;
  projection: MapProjection;
  frame: MapFrame;
  /** Varies the outlines from hole to hole. */
  seed: number;
}

function buildTuftsPath({ width, height }: MapFrame, size: number, seed: number): string {
  return range(TUFT_GRID_SIZE ** 2)
    .map((index) => {
      const x = (((index % TUFT_GRID_SIZE) + getNoise(seed + index)) * width) / TUFT_GRID_SIZE;
      const y = ((Math.floor(index / TUFT_GRID_SIZE) + getNoise(seed - index - 1)) * height) / TUFT_GRID_SIZE;
      return [-1, 0, 1]
        .map((blade) =>
          buildLinePath([
            { x: x + blade * size * 0.7, y },
            { x: x + blade * size * 1.6, y: y - size * (2.4 - Math.abs(blade) * 0.7) },
          ]),
        )
        .join('');
    })
    .join('');
}

/** The land around the hole. It shows only contours and grass, since trees or water would claim a hazard. */
export function GroundLayer({ terrain, projection, frame, seed }: LayerProps): ReactNode {
  const colors = useMapColors();
  const glowId = useId();
  const buildSurroundPath = (widthYards: number): string =>
    buildBandPath(projection, {
      startAlong: -widthYards - 6,
      endAlong: terrain.lengthYards + GREEN_RADIUS_YARDS + widthYards,
      halfWidth: terrain.fairwayHalfWidth + widthYards,
      seed: seed + widthYards / 60,
    });
  return (
    <G>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.groundGlow} />
          <Stop offset={1} stopColor={colors.ground} />
        </RadialGradient>
      </Defs>
      <Rect x={-frame.width / 4} width={frame.width * 1.5} height={frame.height} fill={`url(#${glowId})`} />
      <Path
        d={CONTOUR_WIDTHS_YARDS.map(buildSurroundPath).join('')}
        fill={colors.rough}
        fillOpacity={0.1}
        stroke={colors.contour}
        strokeOpacity={0.08}
      />
      <Path d={buildSurroundPath(ROUGH_WIDTH_YARDS)} fill={colors.rough} />
      <Path
        d={buildTuftsPath(frame, projection.lateralScale, seed)}
        fill="none"
        stroke={colors.firstCut}
        strokeOpacity={0.55}
        strokeWidth={0.55 * projection.lateralScale}
        strokeLinecap="round"
      />
    </G>
  );
}

export function FairwayLayer({ terrain, projection, frame, seed }: LayerProps): ReactNode {
  const colors = useMapColors();
  const clipId = useId();
  const fairwayPath = buildBandPath(projection, {
    startAlong: terrain.fairwayStartYards,
    endAlong: terrain.lengthYards + 6,
    halfWidth: terrain.fairwayHalfWidth,
    seed,
  });
  const stripeWidth = STRIPE_WIDTH_YARDS * projection.lateralScale;
  const stripesPath = range(0, frame.height + frame.width, Math.ceil(stripeWidth * 2.4))
    .map((y) =>
      buildLinePath([
        { x: 0, y },
        { x: frame.width, y: y - frame.width * 0.65 },
      ]),
    )
    .join('');
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={fairwayPath} />
        </ClipPath>
      </Defs>
      <Path
        d={buildBandPath(projection, {
          startAlong: -WALKWAY_HALF_WIDTH_YARDS - 3,
          endAlong: terrain.lengthYards,
          halfWidth: WALKWAY_HALF_WIDTH_YARDS,
          seed,
        })}
        fill={colors.firstCut}
        fillOpacity={0.5}
      />
      <Path
        d={fairwayPath}
        fill="none"
        stroke={colors.firstCut}
        strokeWidth={4.5 * projection.lateralScale}
      />
      <Path d={fairwayPath} fill={colors.fairway} />
      <G clipPath={`url(#${clipId})`}>
        <Path d={stripesPath} stroke={colors.stripe} strokeWidth={stripeWidth} />
      </G>
    </G>
  );
}

/** The tee and the green, which no hazard covers. */
export function GreenLayer({ terrain, projection, seed }: LayerProps): ReactNode {
  const colors = useMapColors();
  const { lengthYards } = terrain;
  const buildGreenPath = (radius: number): string =>
    buildBlobPath(
      projection,
      {
        minAlong: lengthYards - radius,
        maxAlong: lengthYards + radius,
        minOffset: -radius,
        maxOffset: radius,
      },
      seed,
      'green',
    );
  return (
    <G>
      <Path
        d={`${buildLinePath(TEE_CORNERS.map(projection.toScreen))}Z`}
        fill={colors.stripe}
        stroke={colors.stripe}
        strokeWidth={4 * projection.lateralScale}
        strokeLinejoin="round"
      />
      <Path
        d={buildGreenPath(GREEN_RADIUS_YARDS + 2.2)}
        fill={colors.fringe}
        stroke={colors.firstCut}
        strokeWidth={projection.lateralScale / 2}
      />
      <Path d={buildGreenPath(GREEN_RADIUS_YARDS)} fill={colors.green} />
      <Path d={buildGreenPath(GREEN_RADIUS_YARDS * 0.58)} fill={colors.greenCrown} />
    </G>
  );
}

export function FlagLayer({ terrain, projection }: LayerProps): ReactNode {
  const colors = useMapColors();
  const { x, y } = projection.toScreen({ along: terrain.lengthYards, offset: 0 });
  const scale = Math.min(1.1, 0.25 + projection.lateralScale * 0.38);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0l13 6"
        stroke={colors.treeShadow}
        strokeOpacity={0.2}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Ellipse rx={3} ry={1.8} fill={colors.treeShadow} />
      <Path d="M0 0v-26" stroke={colors.line} strokeWidth={2} strokeLinecap="round" />
      <Path d="M1 -27l15 6l-15 6z" fill={colors.flag} />
    </G>
  );
}

/** Fades the drawing into the plain ground at its top edge, where controls cover it. */
export function TopFadeLayer({ frame }: LayerProps): ReactNode {
  const colors = useMapColors();
  const fadeId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.ground} />
          <Stop offset={1} stopColor={colors.ground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={frame.width} height={frame.insetTop} fill={`url(#${fadeId})`} />
    </G>
  );
}
