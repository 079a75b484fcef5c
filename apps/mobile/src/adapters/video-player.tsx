import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../services/video-player.ts';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

function applyPlayback(player: VideoPlayer, pausedPositionMs: number | null, playbackRate: number): void {
  if (pausedPositionMs === null) {
    // On iOS, setting the rate also starts playback, so it is not set while paused.
    player.playbackRate = playbackRate;
    player.play();
  } else {
    player.pause();
    // Scrubbing mode stays off: on iOS it ignores a seek to the previous target, even after playback.
    player.currentTime = pausedPositionMs / 1000;
  }
}

export function NativeVideoPlayer({
  ref,
  uri,
  pausedPositionMs,
  playbackRate,
  onReady,
  onError,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri, contentType: 'progressive' }, configurePlayer);
  // A seek can be lost while the source loads, so the playback state is applied again afterward.
  const [hasLoaded, setHasLoaded] = useState(false);
  useImperativeHandle(ref, () => ({ getPositionMs: () => player.currentTime * 1000 }), [player]);
  useEffect(() => {
    applyPlayback(player, pausedPositionMs, playbackRate);
    // The library pauses in the background, and does not resume in the foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') applyPlayback(player, pausedPositionMs, playbackRate);
    });
    return () => subscription.remove();
  }, [player, pausedPositionMs, playbackRate, hasLoaded]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status !== 'readyToPlay') return;
    setHasLoaded(true);
    onReady();
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // A SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
