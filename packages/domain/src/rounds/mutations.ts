import type { Mutation } from '../sync/index.ts';
import { addPastRound, setTotalStrokes } from './add-past-round.ts';
import { removeGame, saveGame, setCustomEvent, setPress, setWolfChoice } from './game-mutations.ts';
import { removePlayer, savePlayer, setPlayerWithdrawn } from './player-mutations.ts';
import { createRound, deleteRound, finishRound, setRoundDate } from './round-mutations.ts';
import { setHoleScore } from './set-hole-score.ts';

export const roundMutations: Mutation[] = [
  createRound,
  finishRound,
  setRoundDate,
  deleteRound,
  addPastRound,
  setTotalStrokes,
  setHoleScore,
  savePlayer,
  removePlayer,
  setPlayerWithdrawn,
  saveGame,
  removeGame,
  setPress,
  setWolfChoice,
  setCustomEvent,
];
