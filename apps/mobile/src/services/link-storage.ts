/** Keeps the URL of the last link that opened the app, across restarts, until it is cleared. */
export interface LinkStorage {
  readLatestLink(): string | null;
  clearLatestLink(): void;
}
