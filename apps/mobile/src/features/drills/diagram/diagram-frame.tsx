import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Text } from '../../../ui/index.ts';
import { toPercentage } from './diagram-canvas.tsx';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes.tsx';

const OVERLAY_WIDTH = 200;
const OVERLAY_HEIGHT = 40;
/** The drawing does not grow with the text size, and the steps repeat what the labels say. */
export const MAX_LABEL_SCALE = 1.1;

export function DiagramFrame({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={useStyles().frame}>
      {children}
    </View>
  );
}

/** Centers a label on the canvas position `x`, `y`. */
export function DiagramLabel({ x, y, children }: { x: number; y: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.overlay, { left: toPercentage(x, CANVAS_WIDTH), top: toPercentage(y, CANVAS_HEIGHT) }]}
    >
      <View style={styles.label}>
        <Text variant="micro" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {children}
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
}));
