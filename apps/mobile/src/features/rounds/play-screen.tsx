import { getGameName } from '@golf/domain/formats';
import { getSideName } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../sync/account-context.ts';
import {
  Button,
  Card,
  Column,
  EmptyState,
  HeroLandscape,
  Icon,
  IconButton,
  ListCard,
  Notice,
  Row,
  Screen,
  SectionHeader,
  TabHeader,
  Text,
} from '../../ui/index.ts';
import { useInvites } from '../friends/use-friends.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { LiveRoundCards } from './live-round-cards.tsx';
import { SideAvatars } from './player-avatar.tsx';
import { RoundRow } from './round-row.tsx';
import { ShortcutTiles } from './shortcut-tiles.tsx';
import { useOwnRounds } from './use-own-rounds.ts';
import type { OwnRound } from './use-round.ts';

const RECENT_ROUND_COUNT = 3;
const START_ACTION = { label: 'Start a round', icon: Flag, onPress: () => router.push('/rounds/new') };

const SHORTCUTS = [
  { title: 'Courses', pictureName: 'course', path: '/courses' },
  { title: 'Scan a card', pictureName: 'scorecard', path: '/courses/scan' },
  { title: 'Your bag', pictureName: 'bag', path: '/bag' },
  { title: 'Friends', pictureName: 'friends', path: '/friends' },
  { title: 'Formats', pictureName: 'trophy', path: '/formats' },
  { title: 'Event prep', pictureName: 'calendar', path: '/tournaments' },
] as const;

function InviteNotice(): ReactNode {
  const [invite, ...otherInvites] = useInvites().filter(({ status }) => status === 'invited');
  if (!invite) return null;
  const { organizerName, courseName } = invite.summary;
  const message =
    otherInvites.length === 0
      ? `${organizerName} invited you to ${courseName}.`
      : `You have ${otherInvites.length + 1} invites.`;
  return (
    <Notice
      tone="positive"
      icon={Mail}
      message={message}
      action={{ label: 'View', onPress: () => router.push('/invites') }}
    />
  );
}

function RepeatGroupCard({ round, player }: OwnRound): ReactNode {
  const partnerIds = round.players.filter(({ id }) => id !== player.id).map(({ id }) => id);
  return (
    <Card variant="tint" gap={6} onPress={() => router.push(`/rounds/new?repeatRoundId=${round.id}`)}>
      <Row justify="space-between" canWrap gap={6}>
        <Row gap={8}>
          <Icon icon={Repeat} color="primary" />
          <Text variant="subheading">Same as last time</Text>
        </Row>
        <SideAvatars round={round} playerIds={partnerIds} size={32} />
      </Row>
      <Text variant="caption" color="textMuted">
        {[getSideName(round, partnerIds), round.course.name, ...round.games.map(getGameName)].join(' · ')}
      </Text>
    </Card>
  );
}

function StartSection({ hasHistory }: { hasHistory: boolean }): ReactNode {
  if (useOwnRounds('live').length > 0) {
    return (
      <>
        <LiveRoundCards variant="hero" />
        <Button variant="secondary" {...START_ACTION} />
      </>
    );
  }
  if (!hasHistory) {
    return (
      <EmptyState
        illustration="green"
        title={'Your first round\nstarts the loop'}
        message="Score 9 or 18 holes and your coach turns the card into your next practice plan."
        actions={[
          START_ACTION,
          { label: 'Scan a scorecard', icon: ScanLine, onPress: () => router.push('/courses/scan') },
          {
            label: 'Add past rounds',
            variant: 'link',
            size: 'small',
            onPress: () => router.push('/past-round'),
          },
        ]}
      />
    );
  }
  return (
    <Card variant="hero" gap={78}>
      <Column align="center" style={styles.backdrop}>
        <HeroLandscape style={styles.landscape} />
      </Column>
      <Column gap={4}>
        <Text role="heading" variant="title" color="onHero">
          Where are you playing?
        </Text>
        <Text color="onHeroMuted">Solo or in a group, signal or not.</Text>
      </Column>
      <Button variant="accent" style={{ alignSelf: 'flex-start' }} {...START_ACTION} />
    </Card>
  );
}

export function PlayScreen(): ReactNode {
  const { syncClient } = useAccount();
  const endedRounds = useOwnRounds('ended');
  const lastGroupRound = endedRounds.find(({ round }) => round.players.length > 1);
  return (
    <Screen
      header={
        <TabHeader
          title="Play"
          trailing={<IconButton icon={Mail} label="Invites" onPress={() => router.push('/invites')} />}
        />
      }
      onRefresh={syncClient.syncNow}
    >
      <SyncNotice />
      <InviteNotice />
      <StartSection hasHistory={endedRounds.length > 0} />
      {lastGroupRound && <RepeatGroupCard {...lastGroupRound} />}
      <ShortcutTiles shortcuts={SHORTCUTS} onOpen={(path) => router.push(path)} />
      {endedRounds.length > 0 && (
        <>
          <SectionHeader
            title="Recent rounds"
            action={{ label: 'See all', onPress: () => router.push('/rounds') }}
          />
          <ListCard>
            {endedRounds.slice(0, RECENT_ROUND_COUNT).map((ownRound) => (
              <RoundRow key={ownRound.round.id} {...ownRound} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // A fixed width keeps the horizon above the button on a narrow phone.
  landscape: { width: 400, minWidth: '100%' },
});
