import type { ReactNode, Ref } from 'react';

export interface VideoPlayerHandle {
  getPositionMs(): number;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  /** Pauses at this position. Null plays on from the current one, in a loop. */
  pausedPositionMs: number | null;
  playbackRate: number;
  onReady(): void;
  onError(): void;
}

/** A silent video without controls, which fills its parent. */
export type VideoPlayer = (props: VideoPlayerProps) => ReactNode;
