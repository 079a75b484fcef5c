import type { Handedness } from '@golf/domain/profile';
import type {
  AnalysisStage,
  SwingEvent,
  SwingFailureCode,
  SwingResult,
  SwingView,
} from '@golf/domain/swings';

export interface SwingRequest {
  videoPath: string;
  view: SwingView;
  handedness: Handedness;
  /** Called at the start of each stage. */
  onStage(stage: AnalysisStage): void;
}

export interface KeyFrame {
  event: SwingEvent;
  jpeg: Uint8Array;
}

export interface RenderedPlayback {
  playbackVideo: Uint8Array;
  keyFrames: KeyFrame[];
}

export type SwingOutcome =
  | ({ status: 'done'; result: SwingResult } & RenderedPlayback)
  | { status: 'failed'; failureCode: SwingFailureCode };

/** Resolves with `failed` for a clip that cannot be analyzed, and rejects only on a fault of the server. */
export type SwingAnalyzer = (request: SwingRequest) => Promise<SwingOutcome>;
