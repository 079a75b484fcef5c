import { formatHandicapIndex } from '@golf/domain/profile';
import {
  canOrganizeRound,
  getPlayerTeeSet,
  getShortName,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Row } from '../../ui/index.ts';
import { EmptySlotTile, PlayerTile, TILE_ROW_PROPS } from '../games/player-tile.tsx';

const FOURSOME_SIZE = 4;

export function describeHandicap(handicapIndex: number | null): string {
  return handicapIndex === null ? 'No Hcp' : `Hcp ${formatHandicapIndex(handicapIndex)}`;
}

function describeStatus({ status, userId, inviteStatus }: Player): string | null {
  if (status === 'abandoned') return 'Left';
  if (userId === null) return 'Guest';
  return { accepted: null, invited: 'Invited', declined: 'Declined' }[inviteStatus];
}

/** The players of `round` side by side, with the empty slots of a foursome. `onSelect` gets null for a slot. */
export function PlayerLineup({
  round,
  onSelect,
}: {
  round: Round;
  onSelect(player: Player | null): void;
}): ReactNode {
  const { userId } = useAccount();
  const isOrganizer = canOrganizeRound(round, userId);
  return (
    <Row {...TILE_ROW_PROPS}>
      {round.players.map((player) => (
        <PlayerTile
          key={player.id}
          round={round}
          playerId={player.id}
          name={player.userId === userId ? 'You' : getShortName(round.players, player)}
          captions={[describeHandicap(player.handicapIndex), getPlayerTeeSet(round, player).name]}
          tag={describeStatus(player)}
          onPress={isOrganizer || player.userId === userId ? () => onSelect(player) : undefined}
        />
      ))}
      {isOrganizer &&
        range(round.players.length, FOURSOME_SIZE).map((index) => (
          <EmptySlotTile
            key={index}
            accessibilityLabel={`Add player ${index + 1}`}
            onPress={() => onSelect(null)}
          />
        ))}
    </Row>
  );
}
