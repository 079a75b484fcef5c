import { getPlayerTeeSet, getSideName, getSidePlayers, type Player, type Round } from '@golf/domain/rounds';

export function describeTees(round: Round, player: Player): string {
  const { name } = getPlayerTeeSet(round, player);
  return /\btees?\b/i.test(name) ? name : `${name} tees`;
}

/** Names the side `playerIds` for `viewer`, who is "You" when alone on it. */
export function getSideLabel(round: Round, playerIds: readonly string[], viewer: Player): string {
  return playerIds.length === 1 && playerIds[0] === viewer.id ? 'You' : getSideName(round, playerIds);
}

/** Like `getSideLabel`, with initials for a team, to fit the first column of a card. */
export function getShortSideLabel(round: Round, playerIds: readonly string[], viewer: Player): string {
  if (playerIds.length === 1) return getSideLabel(round, playerIds, viewer);
  return getSidePlayers(round, playerIds)
    .map(({ name }) => getInitial(name))
    .join(playerIds.length === 2 ? ' & ' : '');
}

export function getInitial(name: string): string {
  return [...name][0]?.toUpperCase() ?? '';
}
