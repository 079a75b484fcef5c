export * from './baseline.ts';
export * from './hole-distributions.ts';
export * from './round-score.ts';
export * from './round-stats.ts';
export * from './strokes-lost.ts';
