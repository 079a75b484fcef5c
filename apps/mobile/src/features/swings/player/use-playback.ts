import { getTrackBounds, type SwingResult } from '@golf/domain/swings';
import { useIsFocused } from 'expo-router';
import { type RefObject, useCallback, useEffect, useState } from 'react';

import type { VideoPlayerHandle } from '../../../services/video-player.ts';

const SLOWEST_RATE = 0.25;

export interface Playback {
  timeMs: number;
  isPlaying: boolean;
  rate: number;
  /** Pauses at `timeMs`. */
  seekTo(timeMs: number): void;
  togglePlaying(): void;
  /** Steps through normal, half and quarter speed. */
  cycleRate(): void;
}

/** Loops over the swing, starting paused at its main fault. The video in `videoRef`, when there is one, is the clock. */
export function usePlayback(result: SwingResult, videoRef?: RefObject<VideoPlayerHandle | null>): Playback {
  const { startMs, endMs } = getTrackBounds(result.track);
  const [timeMs, setTimeMs] = useState(result.faults[0]?.frameMs ?? result.eventTimesMs.impact);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [rate, setRate] = useState(0.5);
  const isPlaying = useIsFocused() && isPlayRequested;

  useEffect(() => {
    if (!isPlaying) return;
    let previousTimestamp: number | undefined;
    let frameId = requestAnimationFrame(advanceTime);

    function advanceTime(timestamp: number): void {
      const elapsedMs = (timestamp - (previousTimestamp ?? timestamp)) * rate;
      const videoPositionMs = videoRef?.current?.getPositionMs();
      setTimeMs(
        (previousMs) => startMs + (videoPositionMs ?? (previousMs - startMs + elapsedMs) % (endMs - startMs)),
      );
      previousTimestamp = timestamp;
      frameId = requestAnimationFrame(advanceTime);
    }
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, rate, startMs, endMs, videoRef]);

  const seekTo = useCallback((targetMs: number) => {
    setIsPlayRequested(false);
    setTimeMs(targetMs);
  }, []);

  return {
    timeMs,
    isPlaying,
    rate,
    seekTo,
    togglePlaying: () => setIsPlayRequested(!isPlayRequested),
    cycleRate: () => setRate(rate === SLOWEST_RATE ? 1 : rate / 2),
  };
}
