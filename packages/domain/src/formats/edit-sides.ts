import { without } from 'es-toolkit/array/without';

/** Moves `playerId` to the end of the side at `sideIndex`. A null `sideIndex` removes them from `sides`. */
export function movePlayer(sides: string[][], playerId: string, sideIndex: number | null): string[][] {
  return sides.map((side, index) => [...without(side, playerId), ...(index === sideIndex ? [playerId] : [])]);
}

/** Exchanges the positions of `firstId` and `secondId`. One who is not in `sides` replaces the other. */
export function swapPlayers(sides: string[][], firstId: string, secondId: string): string[][] {
  const replacementsById = { [firstId]: secondId, [secondId]: firstId };
  return sides.map((side) => side.map((id) => replacementsById[id] ?? id));
}
