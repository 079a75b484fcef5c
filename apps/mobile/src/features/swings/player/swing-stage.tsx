import {
  type AnalyzedSwing,
  getCenter,
  getSkeletonAt,
  getTrackBounds,
  VIEWPORT_SIZE,
} from '@golf/domain/swings';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, type Ref, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { useServices } from '../../../services/services.ts';
import type { VideoPlayerHandle } from '../../../services/video-player.ts';
import { useMediaUri } from '../../../sync/upload-hooks.tsx';
import { Badge, COLORS } from '../../../ui/index.ts';
import { ReferenceLines } from './reference-lines.tsx';
import { Silhouette, SkeletonFigure } from './skeleton-figure.tsx';

/** The color with which the server pads a narrow video, in both themes. */
export const STAGE_COLOR = COLORS.light.hero;
export const STAGE_VIEW_BOX = `0 0 ${VIEWPORT_SIZE} ${VIEWPORT_SIZE}`;
// Timestamps are rounded, so a seek to exactly one could show the frame before it.
const SEEK_OFFSET_MS = 2;

interface SwingStageProps {
  swing: AnalyzedSwing;
  size: number;
  timeMs: number;
  isPlaying?: boolean;
  playbackRate?: number;
  /** Set once the video can play. */
  videoRef?: Ref<VideoPlayerHandle>;
}

/** The video with the skeleton and reference lines at `timeMs`. Without the video it draws a silhouette. */
export function SwingStage({
  swing,
  size,
  timeMs,
  isPlaying = false,
  playbackRate = 1,
  videoRef,
}: SwingStageProps): ReactNode {
  const { VideoPlayer } = useServices();
  const { result, playback } = swing;
  const { uri, error } = useMediaUri(playback?.videoKey ?? null);
  const [videoStatus, setVideoStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const isVideoReady = videoStatus === 'ready';
  const hasVideoFailed = videoStatus === 'failed' || error !== null;
  const skeleton = getSkeletonAt(result.track, timeMs);
  const ground = getCenter(getSkeletonAt(result.track, result.eventTimesMs.address), 'Toe');
  const positionMs = timeMs - getTrackBounds(result.track).startMs + SEEK_OFFSET_MS;

  return (
    <View style={[styles.stage, { width: size, height: size }]}>
      {uri !== null && !hasVideoFailed && (
        <VideoPlayer
          ref={isVideoReady ? videoRef : null}
          uri={uri}
          pausedPositionMs={isPlaying && isVideoReady ? null : positionMs}
          playbackRate={playbackRate}
          onReady={() => setVideoStatus('ready')}
          onError={() => setVideoStatus('failed')}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={
          isVideoReady ? 'Your swing video with a skeleton drawn on it' : 'A skeleton of your swing'
        }
      >
        <Svg width={size} height={size} viewBox={STAGE_VIEW_BOX}>
          {!isVideoReady && (
            <>
              <Rect width={VIEWPORT_SIZE} height={VIEWPORT_SIZE} fill={STAGE_COLOR} />
              <Ellipse cx={ground.x} cy={ground.y + 8} rx={380} ry={58} fill={COLORS.dark.hero} />
              <Silhouette skeleton={skeleton} />
            </>
          )}
          <ReferenceLines swing={swing} timeMs={timeMs} />
          <SkeletonFigure skeleton={skeleton} lineWidth={8} />
        </Svg>
      </View>
      {playback && !isVideoReady && (
        <View style={styles.videoStatus}>
          {hasVideoFailed ? (
            <Badge tone="onHero" icon={VideoOff} label="No video" />
          ) : (
            <ActivityIndicator aria-label="Loading the video" color={COLORS.dark.onHero} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', backgroundColor: STAGE_COLOR },
  videoStatus: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
