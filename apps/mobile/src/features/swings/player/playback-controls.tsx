import { getTrackBounds, SWING_EVENTS, type SwingResult } from '@golf/domain/swings';
import { clamp } from 'es-toolkit/math/clamp';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { COLORS, IconButton, MIN_TARGET_SIZE, RADIUS, Row, Text, Touchable } from '../../../ui/index.ts';
import type { Playback } from './use-playback.ts';

const THUMB_SIZE = 18;
const SCREEN_READER_STEP = 0.05;

interface PlaybackControlsProps {
  result: SwingResult;
  playback: Playback;
}

function Scrubber({ result, playback }: PlaybackControlsProps): ReactNode {
  const { startMs, endMs } = getTrackBounds(result.track);
  const [width, setWidth] = useState(1);
  const toFraction = (timeMs: number): number => clamp((timeMs - startMs) / (endMs - startMs), 0, 1);
  const fraction = toFraction(playback.timeMs);

  function seekToFraction(targetFraction: number): void {
    playback.seekTo(startMs + clamp(targetFraction, 0, 1) * (endMs - startMs));
  }

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x }) => seekToFraction(x / width),
    onUpdate: ({ x }) => seekToFraction(x / width),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label="Position in the swing"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        style={styles.scrubber}
        onAccessibilityAction={({ nativeEvent }) =>
          seekToFraction(fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: fraction * width }]} />
        </View>
        {SWING_EVENTS.map((event) => (
          <View
            key={event}
            style={[styles.tick, { left: toFraction(result.eventTimesMs[event]) * width - 1 }]}
          />
        ))}
        <View style={[styles.thumb, { left: fraction * width - THUMB_SIZE / 2 }]} />
      </View>
    </GestureDetector>
  );
}

/** Play, scrub and speed controls, for the stage's dark ground. */
export function PlaybackControls({ result, playback }: PlaybackControlsProps): ReactNode {
  const { isPlaying, rate } = playback;
  return (
    <Row gap={18} style={styles.controls}>
      <IconButton
        variant="accent"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlaying}
      />
      <View style={styles.scrubberSlot}>
        <Scrubber result={result} playback={playback} />
      </View>
      <Touchable aria-label={`Speed ${rate}×`} hasHaptic style={styles.rate} onPress={playback.cycleRate}>
        <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.2}>
          {rate}×
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { padding: 8 },
  scrubberSlot: { flex: 1 },
  scrubber: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: COLORS.dark.borderStrong },
  fill: { height: 4, borderRadius: 2, backgroundColor: COLORS.dark.accent },
  tick: {
    position: 'absolute',
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: COLORS.dark.onHeroMuted,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.onHero,
  },
  rate: {
    width: 58,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.heroControl,
  },
});
