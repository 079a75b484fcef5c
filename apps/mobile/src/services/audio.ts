interface RecordingOptions {
  maxDurationMs: number;
  /** Called about ten times a second with the loudness, from 0 to 1. */
  onLevel(level: number): void;
  /** Called with the file after `stopRecording`, or when `maxDurationMs` is reached. */
  onFinish(uri: string): void;
}

export interface Recorder {
  startRecording(options: RecordingOptions): Promise<void>;
  stopRecording(): Promise<unknown>;
}

export interface PlaybackState {
  isPlaying: boolean;
  positionSeconds: number;
  /** 0 until the file has loaded. */
  durationSeconds: number;
}

export interface AudioPlayer {
  /** Starts again from the beginning after the end. */
  startPlayback(): void;
  pausePlayback(): void;
  releasePlayer(): void;
}

export interface Audio {
  /** Shows no prompt. True when only the system's settings can grant access. */
  isMicrophoneDenied(): Promise<boolean>;
  /** Returns whether access is granted. */
  requestMicrophone(): Promise<boolean>;
  /** A hook, because the recording library offers its recorder only as one. */
  useRecorder(): Recorder;
  createPlayer(uri: string, onChange: (state: PlaybackState) => void): AudioPlayer;
}
