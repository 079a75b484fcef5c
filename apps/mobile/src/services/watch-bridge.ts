/** `installed`: the watch app is closed or out of range. `connected`: it is open and in range. */
export type WatchStatus = 'notPaired' | 'notInstalled' | 'installed' | 'connected';

/** Carries the JSON messages of `@golf/domain/watch`. A message can arrive late, twice or out of order. */
export interface WatchBridge {
  getStatus(): Promise<WatchStatus>;
  /** Replaces the context that the watch receives when it is next in range. */
  publishContext(json: string): void;
  subscribeToMessages(listener: (json: string) => void): () => void;
  subscribeToStatusChanges(listener: () => void): () => void;
}
