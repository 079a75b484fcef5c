import { formatDrillText, type DrillDiagram } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { DiagramCanvas, useIsMirrored } from './diagram-canvas.tsx';
import { DiagramFrame, DiagramLabel, MAX_LABEL_SCALE } from './diagram-frame.tsx';
import { listSceneLayers } from './scene-layers.ts';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes.tsx';

/** A drill's set-up, mirrored for a left-hander and labelled in the golfer's unit. */
export function SetupDiagram({ diagram }: { diagram: DrillDiagram }): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const isMirrored = useIsMirrored(diagram);
  const layers = listSceneLayers(diagram);
  const labels = diagram.labels.map((label) => formatDrillText(label, distanceUnit));
  return (
    <DiagramFrame label={`Set-up: ${diagram.caption}. ${labels.join(', ')}`}>
      <DiagramCanvas layers={layers} viewBox={[0, 0, CANVAS_WIDTH, CANVAS_HEIGHT]} isMirrored={isMirrored} />
      {layers
        .flatMap((layer) => layer.labelPoints ?? [])
        .map(([x, y], index) => (
          <DiagramLabel key={index} x={isMirrored ? CANVAS_WIDTH - x : x} y={y}>
            {labels[index]}
          </DiagramLabel>
        ))}
      <View style={[styles.caption, isMirrored ? { right: 0 } : { left: 0 }]}>
        <Text variant="micro" color="onHero" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {diagram.caption}
        </Text>
      </View>
    </DiagramFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    position: 'absolute',
    top: 9,
    marginHorizontal: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hero,
  },
}));
