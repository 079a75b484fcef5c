import { formatHandicapIndex } from '@golf/domain/profile';
import {
  canOrganizeRound,
  getPlayerTeeSet,
  getShortName,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../sync/account-context.ts';
import { createThemedStyles, Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';

const FOURSOME_SIZE = 4;
const AVATAR_SIZE = 58;
const TEXT_PROPS = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.25 } as const;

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
  const styles = useStyles();
  const { userId } = useAccount();
  const isOrganizer = canOrganizeRound(round, userId);

  function renderPlayer(player: Player): ReactNode {
    const status = describeStatus(player);
    const content = (
      <>
        <SideAvatars round={round} playerIds={[player.id]} size={AVATAR_SIZE} />
        <Text variant="bodyStrong" {...TEXT_PROPS} style={styles.name}>
          {player.userId === userId ? 'You' : getShortName(round.players, player)}
        </Text>
        <Text variant="caption" color="textMuted" {...TEXT_PROPS}>
          {player.handicapIndex === null ? 'No Hcp' : `Hcp ${formatHandicapIndex(player.handicapIndex)}`}
        </Text>
        <Text variant="caption" color="textMuted" {...TEXT_PROPS} numberOfLines={2}>
          {getPlayerTeeSet(round, player).name}
        </Text>
        {status !== null && (
          <View style={styles.status}>
            <Text variant="micro" maxFontSizeMultiplier={1.1}>
              {status}
            </Text>
          </View>
        )}
      </>
    );
    return isOrganizer || player.userId === userId ? (
      <Touchable key={player.id} style={styles.slot} onPress={() => onSelect(player)}>
        {content}
      </Touchable>
    ) : (
      <View key={player.id} accessible style={styles.slot}>
        {content}
      </View>
    );
  }

  return (
    <Row canWrap gap={0} align="flex-start" style={styles.lineup}>
      {round.players.map(renderPlayer)}
      {isOrganizer &&
        range(round.players.length, FOURSOME_SIZE).map((index) => (
          <Touchable
            key={index}
            aria-label={`Add player ${index + 1}`}
            style={styles.slot}
            onPress={() => onSelect(null)}
          >
            <View style={styles.emptyAvatar}>
              <Icon icon={Plus} color="textMuted" />
            </View>
          </Touchable>
        ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lineup: { rowGap: 12 },
  slot: { width: '25%', alignItems: 'center' },
  name: { marginTop: 8, maxWidth: '100%' },
  status: {
    position: 'absolute',
    top: AVATAR_SIZE - 12,
    paddingHorizontal: 7,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
