export * from './catalog.ts';
export { buildGameCard } from './game-card.ts';
export * from './handicap-strokes.ts';
export * from './leaderboard.ts';
export { computeNassauBets, describeBet, findPressingSide } from './nassau.ts';
export * from './rule-set.ts';
export { getScoringSides } from './scramble.ts';
export { sumValues, type Leaderboard, type Standing, type StandingUnit } from './standings.ts';
export { findWolfChoice, getWolfTeeOrder } from './wolf.ts';
