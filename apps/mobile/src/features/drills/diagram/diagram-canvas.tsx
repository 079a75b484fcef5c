import type { DrillDiagram, SheetPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useProfile } from '../../profile/use-profile.ts';
import { useDiagramColors } from './diagram-colors.ts';
import type { Layer } from './shapes.tsx';

export type ViewBox = readonly [x: number, y: number, width: number, height: number];

const HANDED_SHEET_PARTS: SheetPart[] = ['ironFace', 'driverFace', 'windows'];

/** Routines, charts and notes read from left to right for every golfer. */
export function useIsMirrored({ scene, parts }: DrillDiagram): boolean {
  const dependsOnHandedness =
    scene === 'sheet' ? parts.some((part) => HANDED_SHEET_PARTS.includes(part)) : scene !== 'sequence';
  return useProfile().handedness === 'left' && dependsOnHandedness;
}

export function toPercentage(length: number, totalLength: number): DimensionValue {
  return `${(100 * length) / totalLength}%`;
}

interface DiagramCanvasProps {
  layers: readonly Layer[];
  viewBox: ViewBox;
  isMirrored: boolean;
}

/** Draws the region `viewBox` of `layers`. The parent must have the aspect ratio of `viewBox`. */
export function DiagramCanvas({ layers, viewBox, isMirrored }: DiagramCanvasProps): ReactNode {
  const colors = useDiagramColors();
  const [x, y, width, height] = viewBox;
  return (
    <>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} preserveAspectRatio="xMidYMid slice">
        <G transform={isMirrored ? `translate(${2 * x + width} 0) scale(-1 1)` : undefined}>
          {layers.map(({ drawing }, index) => (
            <G key={index}>{drawing}</G>
          ))}
        </G>
      </Svg>
      {layers.map(
        ({ icon }, index) =>
          icon && (
            <View
              key={index}
              style={{
                position: 'absolute',
                left: toPercentage(icon.point[0] - icon.size / 2 - x, width),
                top: toPercentage(icon.point[1] - icon.size / 2 - y, height),
                width: toPercentage(icon.size, width),
                height: toPercentage(icon.size, height),
              }}
            >
              <icon.glyph width="100%" height="100%" color={colors.line} />
            </View>
          ),
      )}
    </>
  );
}
