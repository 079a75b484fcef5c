import { getItemAt } from '@golf/domain/primitives';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, Icon, RADIUS, SCREEN_MARGIN, Text, Touchable } from '../../../ui/index.ts';
import { useMapColors } from '../../hole-map/map-colors.ts';
import { computePathLayout, ROW_HEIGHT, TEE_AREA_HEIGHT } from './path-layout.ts';
import { PathScenery } from './path-scenery.tsx';

const MARKER_SIZE = 46;
const HALO_SIZE = 64;
/** The drawing has fixed rows. Each step's own screen repeats its text at full size. */
const MAX_LABEL_SCALE = 1.2;

export interface PathStep {
  title: string;
  caption: string;
  status: 'complete' | 'next' | 'open' | 'locked';
  route: string;
}

function StepMarker({ status, stepNumber }: Pick<PathStep, 'status'> & { stepNumber: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.halo, status === 'next' && styles.nextHalo]}>
      <View style={[styles.marker, styles[status]]}>
        {status === 'complete' && <Icon icon={Check} size={24} color="onAccent" />}
        {status === 'locked' && <Icon icon={Lock} size={18} color="onHeroMuted" />}
        {(status === 'next' || status === 'open') && (
          <Text variant="heading" color={status === 'next' ? 'onAccent' : 'onHero'} maxFontSizeMultiplier={1}>
            {stepNumber}
          </Text>
        )}
      </View>
    </View>
  );
}

function StepLabel({ title, caption, status }: PathStep): ReactNode {
  const styles = useStyles();
  const mapColors = useMapColors();
  const isNext = status === 'next';
  return (
    <View style={[styles.label, isNext ? styles.nextLabel : { backgroundColor: mapColors.label }]}>
      {isNext && (
        <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1}>
          Up next
        </Text>
      )}
      <Text
        variant="bodyStrong"
        color={isNext ? 'onAccent' : 'onHero'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        color={isNext ? 'onAccent' : 'onHeroMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
}

/** Draws `steps` as shots down a golf hole, from the tee to the flag. */
export function LoopPath({ steps }: { steps: readonly PathStep[] }): ReactNode {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const layout = useMemo(() => computePathLayout(steps.length, width), [steps.length, width]);
  const firstOpenIndex = steps.findIndex(({ status }) => status !== 'complete');
  return (
    <View style={[styles.frame, { height: layout.height }]}>
      <View aria-hidden style={styles.scenery}>
        <PathScenery
          layout={layout}
          reachedPointCount={(firstOpenIndex === -1 ? steps.length : firstOpenIndex) + 1}
        />
      </View>
      {steps.map((step, index) => {
        const { x } = getItemAt(layout.stepPoints, index);
        return (
          <Touchable
            key={step.route}
            style={[
              styles.row,
              x < width / 2
                ? { flexDirection: 'row', paddingLeft: x - HALO_SIZE / 2 }
                : { flexDirection: 'row-reverse', paddingRight: width - x - HALO_SIZE / 2 },
            ]}
            onPress={() => router.push(step.route)}
          >
            <StepMarker status={step.status} stepNumber={index + 1} />
            <StepLabel {...step} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingTop: TEE_AREA_HEIGHT,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  scenery: { position: 'absolute', top: 0, left: 0 },
  row: { height: ROW_HEIGHT, alignItems: 'center', gap: 12, paddingLeft: 10, paddingRight: 10 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextHalo: { backgroundColor: `${colors.onHero}59` },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 3px 6px ${colors.onAccent}66`,
  },
  complete: { backgroundColor: colors.accent },
  next: { backgroundColor: colors.onHero },
  open: { backgroundColor: colors.hero, borderWidth: 2, borderColor: colors.onHero },
  locked: { backgroundColor: colors.hero },
  label: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADIUS.control },
  nextLabel: { backgroundColor: colors.accent },
}));
