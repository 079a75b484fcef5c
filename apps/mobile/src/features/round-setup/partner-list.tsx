import { formatHandicapIndex } from '@golf/domain/profile';
import { getRecentPartners, roundType, type Partner, type Round } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { useFriends } from '../friends/use-friends.ts';
import { Avatar } from '../rounds/player-avatar.tsx';

const MAX_RECENT_GUEST_COUNT = 6;

/** Returns friends and recent guests who are not in `round`, with the tees and handicap that they last played off. */
function useAvailablePartners(round: Round): Partner[] {
  const recentPartners = getRecentPartners(useDocuments(roundType), useAccount().userId);
  const friends = useFriends().map(({ userId, name }) => ({
    handicapIndex: null,
    teeName: null,
    ...recentPartners.find((partner) => partner.userId === userId),
    userId,
    name,
  }));
  const guests = recentPartners.filter(({ userId }) => userId === null).slice(0, MAX_RECENT_GUEST_COUNT);
  return [...friends, ...guests].filter(
    (partner) =>
      !round.players.some(({ userId, name }) => (userId ?? name) === (partner.userId ?? partner.name)),
  );
}

export function PartnerList({
  round,
  onSelect,
}: {
  round: Round;
  onSelect(partner: Partner): void;
}): ReactNode {
  const partners = useAvailablePartners(round);
  return (
    <>
      <ListCard>
        <ListRow
          title="New guest"
          subtitle="No app needed. The group keeps their score."
          leading={<IconTile icon={Pencil} size={40} />}
          onPress={() => onSelect({ userId: null, name: '', handicapIndex: null, teeName: null })}
        />
        <ListRow
          title="New friend"
          subtitle="They score and follow on their own phone."
          leading={<IconTile icon={UserPlus} size={40} />}
          onPress={() => router.push('/friends')}
        />
      </ListCard>
      {partners.length > 0 && (
        <ListCard>
          {partners.map((partner, index) => (
            <ListRow
              key={partner.userId ?? partner.name}
              title={partner.name}
              subtitle={
                (partner.userId === null ? 'Recent guest' : 'Friend') +
                (partner.handicapIndex === null
                  ? ''
                  : ` · last played off ${formatHandicapIndex(partner.handicapIndex)}`)
              }
              leading={<Avatar name={partner.name} colorIndex={index + 1} size={40} />}
              onPress={() => onSelect(partner)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
