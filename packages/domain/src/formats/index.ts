export * from './catalog.ts';
export * from './edit-sides.ts';
export { buildGameCard } from './game-card.ts';
export * from './handicap-strokes.ts';
export * from './head-to-head.ts';
export * from './leaderboard.ts';
export { computeNassauBets, describeBet, findPressingSide } from './nassau.ts';
export * from './rule-set.ts';
export { getScoringSides } from './scramble.ts';
export {
  formatRank,
  getLeaders,
  sumValues,
  type Leaderboard,
  type Standing,
  type StandingUnit,
} from './standings.ts';
export { findUnpickedWolfGame, findWolfChoice, getWolfTeeOrder } from './wolf.ts';
