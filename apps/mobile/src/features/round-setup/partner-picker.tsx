import { getRecentPartners, roundType, type Partner, type Round } from '@golf/domain/rounds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { useAccount } from '../../sync/account-context.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { Hills, OBJECT_COLORS, Picture, PictureTile, Row } from '../../ui/index.ts';
import { useFriends } from '../friends/use-friends.ts';
import { BLUE, Golfer, RED, Token } from '../games/diagram-shapes.tsx';
import { AvatarTile, TILE_AVATAR_SIZE, TILE_ROW_PROPS } from '../games/player-tile.tsx';
import { Avatar } from '../rounds/player-avatar.tsx';
import { describeHandicap } from './player-lineup.tsx';

const MAX_RECENT_GUEST_COUNT = 6;
const { lime, forest, gold } = OBJECT_COLORS;
const PHONE_PROPS = { y: 20, width: 38, height: 62, rx: 8, fill: lime, stroke: forest, strokeWidth: 3 };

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

export function PartnerPicker({
  round,
  onSelect,
}: {
  round: Round;
  onSelect(partner: Partner): void;
}): ReactNode {
  const partners = useAvailablePartners(round);
  return (
    <>
      {partners.length > 0 && (
        <Row {...TILE_ROW_PROPS}>
          {partners.map((partner, index) => (
            <AvatarTile
              key={partner.userId ?? partner.name}
              avatar={<Avatar name={partner.name} colorIndex={index + 1} size={TILE_AVATAR_SIZE} />}
              name={partner.name}
              captions={[describeHandicap(partner.handicapIndex)]}
              tag={partner.userId === null ? 'Guest' : 'Friend'}
              width="33.3%"
              onPress={() => onSelect(partner)}
            />
          ))}
        </Row>
      )}
      <Row align="stretch">
        <PictureTile
          role="button"
          title="New guest"
          description="No app needed. You keep their score."
          picture={
            <Picture>
              <Hills />
              <Golfer x={56} y={62} capColor={gold} />
              <Token x={102} y={42} width={62} text="4 · 5 · 3" />
            </Picture>
          }
          onPress={() => onSelect({ userId: null, name: '', handicapIndex: null, teeName: null })}
        />
        <PictureTile
          role="button"
          title="New friend"
          description="They score on their own phone."
          picture={
            <Picture>
              <Hills />
              <Rect x={35} {...PHONE_PROPS} />
              <Golfer x={53} y={52} capColor={RED} />
              <Rect x={87} {...PHONE_PROPS} />
              <Golfer x={105} y={52} capColor={BLUE} />
            </Picture>
          }
          onPress={() => router.push('/friends')}
        />
      </Row>
    </>
  );
}
