import { acceptInvite, declineInvite, type RoundInvite } from '@golf/domain/friends';
import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { Redirect, router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation, useStoreValue } from '../../sync/hooks.ts';
import {
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  Illustration,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { formatDay } from '../practice/format-day.ts';
import { Avatar } from '../rounds/player-avatar.tsx';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { useInvites } from './use-friends.ts';
import { useOfferPushes } from './use-offer-pushes.ts';

function InviteCard({
  invite: { summary, status },
  onAccept,
  onDecline,
}: {
  invite: RoundInvite;
  onAccept(): void;
  onDecline(): void;
}): ReactNode {
  const date = formatDay(summary.playedOn, toCalendarDate(useNow()));
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <Illustration name="green" style={StyleSheet.absoluteFill} />
      </View>
      <Column align="center" gap={2} style={styles.heading}>
        <Avatar name={summary.organizerName} colorIndex={1} size={60} />
        <Text variant="captionStrong" color="positive" align="center">
          {summary.organizerName} invited you
        </Text>
        <Text role="heading" variant="title" align="center">
          {summary.courseName}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {summary.holeCount} holes · {formatCount(summary.playerCount, 'player')}
        </Text>
      </Column>
      <Row canWrap gap={6} justify="center">
        <Badge tone="accent" icon={CalendarDays} label={date} />
        {summary.gameNames.map((name, index) => (
          <Badge key={index} icon={Trophy} label={name} />
        ))}
      </Row>
      {status === 'accepted' ? (
        <Notice
          tone="positive"
          icon={Clock}
          message="You’re in. The scorecard arrives when this phone syncs."
        />
      ) : (
        <Row gap={8}>
          <Button variant="secondary" label="Decline" onPress={onDecline} />
          <Button label="Accept" style={{ flex: 1 }} onPress={onAccept} />
        </Row>
      )}
    </Card>
  );
}

export function InvitesScreen(): ReactNode {
  const { syncClient } = useAccount();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const offerPushes = useOfferPushes();
  const handicapIndex = useHandicapIndex();
  const invites = useInvites();
  const [acceptedRoundId, setAcceptedRoundId] = useState<string | null>(null);
  const [inviteToDecline, setInviteToDecline] = useState<RoundInvite | null>(null);
  const hasRoundArrived = useStoreValue(
    (store) => acceptedRoundId !== null && store.getDocument(roundType, acceptedRoundId) !== null,
  );

  function joinRound({ id, roundId }: RoundInvite): void {
    if (!enqueueMutation(acceptInvite, { id, handicapIndex })) return;
    setAcceptedRoundId(roundId);
    offerPushes();
  }

  function declineRound({ id }: RoundInvite): void {
    setInviteToDecline(null);
    enqueueMutation(declineInvite, { id });
  }

  if (hasRoundArrived) return <Redirect href={`/rounds/${acceptedRoundId}`} />;
  return (
    <Screen header={<ScreenHeader title="Invites" />} onRefresh={syncClient.syncNow}>
      <SyncNotice />
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          onAccept={() => requireMembership(() => joinRound(invite))}
          onDecline={() => setInviteToDecline(invite)}
        />
      ))}
      {invites.length === 0 ? (
        <EmptyState
          illustration="friends"
          title="No invites right now"
          message="When a friend adds you to a round, it shows up here."
          actions={[{ label: 'Add a friend', onPress: () => router.dismissTo('/friends') }]}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          The group sees your name, your handicap and your card for that round. Nothing else.
        </Text>
      )}
      {inviteToDecline && (
        <ConfirmSheet
          isOpen
          title="Decline this invite?"
          message={`${inviteToDecline.summary.organizerName} will see that you declined, and can still keep your score.`}
          confirmLabel="Decline invite"
          onConfirm={() => declineRound(inviteToDecline)}
          onClose={() => setInviteToDecline(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 130, marginTop: -16, marginHorizontal: -16 },
  heading: { marginTop: -42 },
});
