export type MediaSource = 'camera' | 'library';

/** An upright image: its pixels need no rotation. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PickedVideo {
  uri: string;
  /** Null when the phone cannot read it. */
  durationSeconds: number | null;
}

/** `unavailable` covers a phone without a camera, and a file that cannot be opened. */
export type PickResult<File> =
  { status: 'picked'; file: File } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface MediaPicker {
  /** Whether only the system's settings can still allow the camera. It shows no prompt. */
  isCameraDenied(): Promise<boolean>;
  pickPhoto(source: MediaSource): Promise<PickResult<PickedPhoto>>;
  /** `maxDurationSeconds` only stops the camera. The caller must still check the duration. */
  pickVideo(source: MediaSource, maxDurationSeconds: number): Promise<PickResult<PickedVideo>>;
}

/** A file in the app's own storage. It has no stored URI, because iOS moves that storage on an update. */
export interface LocalFile {
  userId: string;
  fileName: string;
}

export interface FileUploadOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentByteCount: number): void;
}

/** Keeps files that wait for upload, where the system does not evict them. */
export interface MediaFiles {
  /** Copies `sourceUri`. The returned `fileName` is `baseName` with the source's extension, which players need. */
  copyFile(
    sourceUri: string,
    userId: string,
    baseName: string,
  ): Promise<{ fileName: string; byteCount: number }>;
  hasFile(file: LocalFile): Promise<boolean>;
  getFileUri(file: LocalFile): Promise<string>;
  /** Sends a PUT request. Resolves with any HTTP response, and rejects when there is none. */
  uploadFile(file: LocalFile, options: FileUploadOptions): Promise<{ status: number; body: string }>;
  deleteFile(file: LocalFile): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
}
