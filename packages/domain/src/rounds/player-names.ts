import type { Player, Round } from './round.ts';

function getFirstName({ name }: Player): string {
  return name.replace(/\s.*/s, '');
}

/** Returns the first name of `player`, or the full name when another of `players` shares it. */
export function getShortName(players: readonly Player[], player: Player): string {
  const firstName = getFirstName(player);
  return players.some((other) => other.id !== player.id && getFirstName(other) === firstName)
    ? player.name
    : firstName;
}

export function getSidePlayers({ players }: Round, playerIds: readonly string[]): Player[] {
  return playerIds.flatMap((playerId) => players.find(({ id }) => id === playerId) ?? []);
}

/** Names the players `playerIds`, such as "Alex & Sam". */
export function getSideName(round: Round, playerIds: readonly string[]): string {
  const names = getSidePlayers(round, playerIds).map((player) => getShortName(round.players, player));
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} & ${names.at(-1)}` : (names[0] ?? '');
}
