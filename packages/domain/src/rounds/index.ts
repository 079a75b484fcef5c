export * from './game.ts';
export * from './hole-score.ts';
export * from './hole-stats.ts';
export * from './merge-hole-score.ts';
export * from './mutations.ts';
export * from './player-card.ts';
export * from './round.ts';
