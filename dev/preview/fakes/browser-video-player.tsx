import type { VideoPlayerProps } from '@golf/mobile/src/services/video-player.ts';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

/** Pausing before playback has started rejects `play` with an AbortError, which is no failure. */
function rethrowUnlessAborted(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

export function BrowserVideoPlayer({
  ref,
  uri,
  pausedPositionMs,
  playbackRate,
  onReady,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ getPositionMs: () => (videoRef.current?.currentTime ?? 0) * 1000 }), []);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    if (pausedPositionMs === null) {
      video.playbackRate = playbackRate;
      video.play().catch(rethrowUnlessAborted);
    } else {
      video.pause();
      video.currentTime = pausedPositionMs / 1000;
    }
  }, [pausedPositionMs, playbackRate]);

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-hidden
      loop
      muted
      playsInline
      preload="auto"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onLoadedMetadata={({ currentTarget }) => {
        currentTarget.currentTime = (pausedPositionMs ?? 0) / 1000;
      }}
      onSeeked={onReady}
      onError={onError}
    />
  );
}
