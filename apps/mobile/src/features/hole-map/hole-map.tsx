import { getItemAt, type DistanceUnit } from '@golf/domain/primitives';
import { createHoleTerrain, type HoleDescription, type PlannedShot } from '@golf/domain/strategy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { HazardLayer } from './hazard-layer.tsx';
import { HazardTags } from './hazard-tags.tsx';
import { useMapColors } from './map-colors.ts';
import { createMapProjection } from './map-projection.ts';
import { ShotLabels, ShotLayer } from './shot-layer.tsx';
import { FairwayLayer, FlagLayer, GreenLayer, GroundLayer, TopFadeLayer } from './turf-layers.tsx';

interface HoleMapProps {
  hole: HoleDescription & { holeNumber: number; shots?: readonly PlannedShot[] };
  width: number;
  height: number;
  insetTop?: number;
  insetBottom?: number;
  /** Labels each shot in this unit. Omit it for a thumbnail. */
  labelUnit?: DistanceUnit;
}

/** Draws a hole from its recorded layout. It is decorative: the text beside it carries the same advice. */
export const HoleMap = memo(function HoleMap({
  hole,
  width,
  height,
  insetTop = 6,
  insetBottom = 6,
  labelUnit,
}: HoleMapProps): ReactNode {
  const colors = useMapColors();
  const terrain = createHoleTerrain(hole);
  const frame = { width, height, insetTop, insetBottom };
  const projection = createMapProjection(terrain, frame, hole.holeNumber % 2 === 0 ? 1 : -1);
  const layerProps = { terrain, projection, frame, seed: hole.holeNumber * 1.7 };
  return (
    <View
      aria-hidden
      style={{ width, height, overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.ground }}
    >
      <Svg width={width} height={height}>
        <GroundLayer {...layerProps} />
        <FairwayLayer {...layerProps} />
        <HazardLayer {...layerProps} />
        {labelUnit && <TopFadeLayer {...layerProps} />}
        <GreenLayer {...layerProps} />
        {hole.shots && <ShotLayer {...layerProps} shots={hole.shots} />}
        <FlagLayer {...layerProps} />
      </Svg>
      {hole.shots && labelUnit && (
        <>
          <HazardTags {...layerProps} teeThreat={getItemAt(hole.shots, 0).threat} unit={labelUnit} />
          <ShotLabels {...layerProps} shots={hole.shots} unit={labelUnit} />
        </>
      )}
    </View>
  );
});
