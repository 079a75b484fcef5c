export const MAX_CLIP_SECONDS = 15;

/** Compares whole seconds, because Android truncates durations and cameras overshoot their limit slightly. */
export function isClipTooLong(durationSeconds: number): boolean {
  return Math.floor(durationSeconds) > MAX_CLIP_SECONDS;
}

export const SWING_VIEWS = ['faceOn', 'downTheLine'] as const;
export type SwingView = (typeof SWING_VIEWS)[number];

export const SWING_VIEW_LABELS: Record<SwingView, string> = {
  faceOn: 'Face on',
  downTheLine: 'Down the line',
};

export const SWING_CLUBS = ['driver', 'wood', 'hybrid', 'longIron', 'midIron', 'shortIron', 'wedge'] as const;
export type SwingClub = (typeof SWING_CLUBS)[number];

export const SWING_CLUB_LABELS: Record<SwingClub, string> = {
  driver: 'Driver',
  wood: 'Wood',
  hybrid: 'Hybrid',
  longIron: 'Long iron',
  midIron: 'Mid iron',
  shortIron: 'Short iron',
  wedge: 'Wedge',
};
