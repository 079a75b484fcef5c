import type { DrillDiagram } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RADIUS } from '../../../ui/index.ts';
import { DiagramCanvas, useIsMirrored } from './diagram-canvas.tsx';
import { listThumbnailLayers } from './scene-layers.ts';
import { DetailScaleContext } from './shapes.tsx';

export const THUMBNAIL_ASPECT_RATIO = 1.6;
const DETAIL_SCALE = 1.7;

/** The region of the canvas that holds the subject of each scene. */
const CROPS: Record<DrillDiagram['scene'], [x: number, y: number, width: number]> = {
  green: [24, 0, 304],
  flight: [26, 0, 304],
  hole: [32, 0, 304],
  impact: [50, 24, 265],
  station: [46, 16, 278],
  golfer: [56, 20, 240],
  sheet: [48, 26, 256],
  sequence: [56, 24, 240],
};

interface DiagramThumbnailProps {
  diagram: DrillDiagram;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A cropped diagram with heavier lines and no text. */
export function DiagramThumbnail({
  diagram,
  width = 80,
  borderRadius = RADIUS.small,
}: DiagramThumbnailProps): ReactNode {
  const [x, y, cropWidth] = CROPS[diagram.scene];
  return (
    <View aria-hidden style={[styles.frame, { width, borderRadius }]}>
      <DetailScaleContext value={DETAIL_SCALE}>
        <DiagramCanvas
          layers={listThumbnailLayers(diagram)}
          viewBox={[x, y, cropWidth, cropWidth / THUMBNAIL_ASPECT_RATIO]}
          isMirrored={useIsMirrored(diagram)}
        />
      </DetailScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: THUMBNAIL_ASPECT_RATIO, overflow: 'hidden' } });
