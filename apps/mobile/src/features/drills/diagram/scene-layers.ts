import type { DrillDiagram } from '@golf/domain/drills';

import { FLIGHT_BACKDROP, FLIGHT_LAYERS } from './flight-layers.tsx';
import { createGolferLayers, GOLFER_BACKDROP, NARROW_POSE_SPACING } from './golfer-layers.tsx';
import { GREEN_LAYERS } from './green-layers.tsx';
import { GREEN_BACKDROP } from './green-shapes.tsx';
import { HOLE_BACKDROP, HOLE_LAYERS } from './hole-layers.tsx';
import { IMPACT_BACKDROP, IMPACT_LAYERS } from './impact-layers.tsx';
import {
  createSequenceLayers,
  createSequenceThumbnailLayers,
  SEQUENCE_BACKDROP,
} from './sequence-layers.tsx';
import type { Layer } from './shapes.tsx';
import { SHEET_BACKDROP, SHEET_LAYERS } from './sheet-layers.tsx';
import { STATION_BACKDROP, STATION_LAYERS } from './station-layers.tsx';

/** Returns the layers of `diagram`, from back to front. */
export function listSceneLayers(diagram: DrillDiagram): Layer[] {
  switch (diagram.scene) {
    case 'green':
      return [{ drawing: GREEN_BACKDROP }, ...diagram.parts.map((part) => GREEN_LAYERS[part])];
    case 'flight':
      return [{ drawing: FLIGHT_BACKDROP }, ...diagram.parts.map((part) => FLIGHT_LAYERS[part])];
    case 'impact':
      return [{ drawing: IMPACT_BACKDROP }, ...diagram.parts.map((part) => IMPACT_LAYERS[part])];
    case 'station':
      return [{ drawing: STATION_BACKDROP }, ...diagram.parts.map((part) => STATION_LAYERS[part])];
    case 'hole':
      return [{ drawing: HOLE_BACKDROP }, ...diagram.parts.map((part) => HOLE_LAYERS[part])];
    case 'sheet':
      return [SHEET_BACKDROP, ...diagram.parts.map((part) => SHEET_LAYERS[part])];
    case 'sequence':
      return [{ drawing: SEQUENCE_BACKDROP }, ...createSequenceLayers(diagram.parts)];
    case 'golfer':
      return [{ drawing: GOLFER_BACKDROP }, ...createGolferLayers(diagram.poses, diagram.parts)];
  }
}

/** Returns the simplified layers that stay legible at the size of a list row. */
export function listThumbnailLayers(diagram: DrillDiagram): Layer[] {
  switch (diagram.scene) {
    case 'sequence':
      return [{ drawing: SEQUENCE_BACKDROP }, ...createSequenceThumbnailLayers(diagram.parts)];
    case 'golfer':
      return [
        { drawing: GOLFER_BACKDROP },
        ...createGolferLayers(diagram.poses.slice(-2), diagram.parts, NARROW_POSE_SPACING),
      ];
    default:
      return listSceneLayers(diagram).map(({ drawing, thumbnail = drawing }) => ({ drawing: thumbnail }));
  }
}
