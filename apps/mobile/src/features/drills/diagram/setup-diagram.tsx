import { formatDrillText, type DrillDiagram } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { DiagramCanvas, toPercentage, useIsMirrored } from './diagram-canvas.tsx';
import { listSceneLayers } from './scene-layers.ts';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes.tsx';

const OVERLAY_WIDTH = 200;
const OVERLAY_HEIGHT = 40;
/** The drawing does not grow with the text size, and the steps repeat what the labels say. */
const MAX_LABEL_SCALE = 1.1;

/** A drill's set-up, mirrored for a left-hander and labelled in the golfer's unit. */
export function SetupDiagram({ diagram }: { diagram: DrillDiagram }): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const isMirrored = useIsMirrored(diagram);
  const layers = listSceneLayers(diagram);
  const labels = diagram.labels.map((label) => formatDrillText(label, distanceUnit));
  return (
    <View
      accessible
      role="img"
      aria-label={`Set-up: ${diagram.caption}. ${labels.join(', ')}`}
      style={styles.frame}
    >
      <DiagramCanvas layers={layers} viewBox={[0, 0, CANVAS_WIDTH, CANVAS_HEIGHT]} isMirrored={isMirrored} />
      {layers
        .flatMap((layer) => layer.labelPoints ?? [])
        .map(([x, y], index) => (
          <View
            key={index}
            style={[
              styles.overlay,
              {
                left: toPercentage(isMirrored ? CANVAS_WIDTH - x : x, CANVAS_WIDTH),
                top: toPercentage(y, CANVAS_HEIGHT),
              },
            ]}
          >
            <View style={styles.label}>
              <Text variant="micro" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {labels[index]}
              </Text>
            </View>
          </View>
        ))}
      <View style={[styles.label, styles.caption, isMirrored ? { right: 0 } : { left: 0 }]}>
        <Text variant="micro" color="onHero" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {diagram.caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  overlay: {
    position: 'absolute',
    width: OVERLAY_WIDTH,
    height: OVERLAY_HEIGHT,
    marginLeft: -OVERLAY_WIDTH / 2,
    marginTop: -OVERLAY_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  caption: {
    position: 'absolute',
    top: 9,
    marginHorizontal: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    backgroundColor: colors.hero,
  },
}));
