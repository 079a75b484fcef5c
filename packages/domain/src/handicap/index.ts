export * from './handicap-estimate.ts';
export * from './handicap-index.ts';
export * from './maximum-hole-score.ts';
export * from './next-round-outlook.ts';
export * from './played-rating.ts';
export * from './playing-handicap.ts';
export * from './score-differential.ts';
