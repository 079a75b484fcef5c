import { formatDrillText, type DrillDiagram, type SheetPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { createThemedStyles, Icon, RADIUS, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { listSceneLayers } from './scene-layers.ts';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type Point } from './shapes.tsx';

const HANDED_SHEET_PARTS: SheetPart[] = ['ironFace', 'driverFace', 'windows'];
const THUMBNAIL_WIDTH = 96;
const OVERLAY_WIDTH = 200;
const OVERLAY_HEIGHT = 40;
/** The drawing does not grow with the text size, and the steps repeat what the labels say. */
const MAX_LABEL_SCALE = 1.1;

/** Routines, charts and notes read from left to right for every golfer. */
function dependsOnHandedness({ scene, parts }: DrillDiagram): boolean {
  return scene === 'sheet' ? parts.some((part) => HANDED_SHEET_PARTS.includes(part)) : scene !== 'sequence';
}

/** Centers `children` on the canvas position `point`. */
function Overlay({
  point: [x, y],
  isMirrored,
  children,
}: {
  point: Point;
  isMirrored: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const leftPercent = (100 * (isMirrored ? CANVAS_WIDTH - x : x)) / CANVAS_WIDTH;
  return (
    <View style={[styles.overlay, { left: `${leftPercent}%`, top: `${(100 * y) / CANVAS_HEIGHT}%` }]}>
      {children}
    </View>
  );
}

/** A drill's set-up, mirrored for a left-hander and labelled in the golfer's unit. A thumbnail has no text. */
export function SetupDiagram({
  diagram,
  isThumbnail = false,
}: {
  diagram: DrillDiagram;
  isThumbnail?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { handedness, distanceUnit } = useProfile();
  const isMirrored = handedness === 'left' && dependsOnHandedness(diagram);
  const layers = listSceneLayers(diagram);
  const picture = (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={isMirrored ? `translate(${CANVAS_WIDTH} 0) scale(-1 1)` : undefined}>
          {layers.map(({ drawing }, index) => (
            <G key={index}>{drawing}</G>
          ))}
        </G>
      </Svg>
      {layers.map(
        ({ icon }, index) =>
          icon && (
            <Overlay key={index} point={icon.point} isMirrored={isMirrored}>
              <Icon icon={icon.glyph} size={isThumbnail ? 10 : 26} color="primary" />
            </Overlay>
          ),
      )}
    </>
  );
  if (isThumbnail)
    return (
      <View aria-hidden style={[styles.frame, styles.thumbnail]}>
        {picture}
      </View>
    );

  const labels = diagram.labels.map((label) => formatDrillText(label, distanceUnit));
  return (
    <View
      accessible
      role="img"
      aria-label={`Set-up: ${diagram.caption}. ${labels.join(', ')}`}
      style={styles.frame}
    >
      {picture}
      {layers
        .flatMap((layer) => layer.labelPoints ?? [])
        .map((point, index) => (
          <Overlay key={index} point={point} isMirrored={isMirrored}>
            <View style={styles.label}>
              <Text variant="micro" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {labels[index]}
              </Text>
            </View>
          </Overlay>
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
  thumbnail: { width: THUMBNAIL_WIDTH, borderRadius: RADIUS.small },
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
