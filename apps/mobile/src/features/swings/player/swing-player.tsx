import { type AnalyzedSwing, SWING_EVENTS } from '@golf/domain/swings';
import { type ReactNode, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { VideoPlayerHandle } from '../../../services/video-player.ts';
import {
  COLORS,
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  Text,
  Touchable,
  useIsShortWindow,
} from '../../../ui/index.ts';
import { EVENT_LABELS, MEASUREMENT_TEXTS } from '../swing-texts.ts';
import { KeyFrame } from './key-frame.tsx';
import { PlaybackControls } from './playback-controls.tsx';
import { listVisibleFaults } from './reference-lines.tsx';
import { STAGE_COLOR, SwingStage } from './swing-stage.tsx';
import { usePlayback } from './use-playback.ts';

export const PLAYER_STYLE = {
  borderRadius: RADIUS.hero,
  overflow: 'hidden',
  backgroundColor: STAGE_COLOR,
} as const;

export function SwingPlayer({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // In a short window the key frames lose their pictures, to keep the main fault in view.
  const isShortWindow = useIsShortWindow();
  const videoRef = useRef<VideoPlayerHandle>(null);
  const playback = usePlayback(swing.result, videoRef);

  return (
    <>
      <View style={PLAYER_STYLE}>
        <SwingStage
          swing={swing}
          size={Math.min(width - 2 * SCREEN_MARGIN, 0.42 * height)}
          timeMs={playback.timeMs}
          isPlaying={playback.isPlaying}
          playbackRate={playback.rate}
          videoRef={videoRef}
        />
        <View style={styles.callouts}>
          {listVisibleFaults(swing.result, playback.timeMs).map((code) => (
            <View key={code} style={styles.callout}>
              <Text variant="micro" color="onAccent" maxFontSizeMultiplier={1.2}>
                {MEASUREMENT_TEXTS[code].callout}
              </Text>
            </View>
          ))}
        </View>
        <PlaybackControls result={swing.result} playback={playback} />
      </View>
      <Row role="radiogroup" aria-label="Key frames" gap={6}>
        {SWING_EVENTS.map((event) => {
          const eventMs = swing.result.eventTimesMs[event];
          const isSelected = playback.timeMs === eventMs;
          return (
            <Touchable
              key={event}
              role="radio"
              aria-label={EVENT_LABELS[event]}
              aria-checked={isSelected}
              hasHaptic
              style={[styles.keyFrame, isSelected && styles.selectedKeyFrame]}
              onPress={() => playback.seekTo(eventMs)}
            >
              {!isShortWindow && <KeyFrame swing={swing} event={event} />}
              <Text
                variant="micro"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {EVENT_LABELS[event]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callouts: { position: 'absolute', top: 14, left: 14, gap: 4, alignItems: 'flex-start' },
  callout: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.danger,
  },
  keyFrame: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    flex: 1,
    gap: 2,
    padding: 3,
    borderRadius: RADIUS.small + 3,
    backgroundColor: colors.surfaceMuted,
  },
  selectedKeyFrame: { backgroundColor: colors.primary },
}));
