import { formatDistance, type DistanceUnit } from '@golf/domain/primitives';
import { getPlayerTeeSet, getSideName, getSidePlayers, type Player, type Round } from '@golf/domain/rounds';
import { STATS, type RoundStats, type StatKey } from '@golf/domain/stats';
import type { HolePlan } from '@golf/domain/strategy';

import { formatDay } from '../practice/format-day.ts';

/** Formats what the card says about `hole`, such as "Par 4 · 372 yd · SI 3". An assumed length is omitted. */
export function describeCardFacts(
  hole: Pick<HolePlan, 'par' | 'lengthYards' | 'isLengthAssumed' | 'strokeIndex'>,
  unit: DistanceUnit,
): string {
  const facts = [
    `Par ${hole.par}`,
    !hole.isLengthAssumed && formatDistance(hole.lengthYards, unit),
    hole.strokeIndex && `SI\u00a0${hole.strokeIndex}`,
  ];
  return facts.filter(Boolean).join(' · ');
}

export function describeLiveStatus(round: Round, hasStarted: boolean, today: string): string {
  return `${hasStarted ? 'In progress' : 'Up next'} · ${formatDay(round.playedOn, today)}`;
}

/** Formats the stat `key` as "9/14" or "36", or as an empty string when it is untracked. */
export function formatStatTotal(key: StatKey, stats: RoundStats): string {
  const { count, holeCount } = stats[key];
  if (holeCount === 0) return '';
  return STATS[key].unit === 'percent' ? `${count}/${holeCount}` : String(count);
}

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
