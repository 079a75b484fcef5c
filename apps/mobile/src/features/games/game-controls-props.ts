import type { Game, Round } from '@golf/domain/rounds';

export interface GameControlsProps<ShownGame extends Game = Game> {
  /** The round without its scores. */
  blankRound: Round;
  game: ShownGame;
  playOrderIndex: number;
}
