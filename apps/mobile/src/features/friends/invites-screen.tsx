import { acceptInvite, declineInvite, type RoundInvite } from '@golf/domain/friends';
import { formatCount } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { Redirect, router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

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
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { CourseThumbnail } from '../courses/course-thumbnail.tsx';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { formatRoundDate } from '../rounds/round-text.ts';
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
  const date = formatRoundDate(summary.playedOn, useNow());
  return (
    <Card>
      <Row gap={12}>
        <CourseThumbnail courseName={summary.courseName} size={60} />
        <Column flex={1}>
          <Text variant="captionStrong" color="positive">
            {summary.organizerName} invited you
          </Text>
          <Text variant="subheading">{summary.courseName}</Text>
          <Text variant="caption" color="textMuted">
            {date} · {summary.holeCount} holes · {formatCount(summary.playerCount, 'player')}
          </Text>
        </Column>
      </Row>
      {summary.gameNames.length > 0 && (
        <Row canWrap gap={6}>
          {summary.gameNames.map((name, index) => (
            <Badge key={index} label={name} />
          ))}
        </Row>
      )}
      {status === 'accepted' ? (
        <Notice
          tone="positive"
          icon={Clock}
          message="You’re in. The scorecard arrives when this phone syncs."
        />
      ) : (
        <Row gap={8}>
          <Button variant="secondary" size="small" label="Decline" onPress={onDecline} />
          <Button size="small" label="Accept" style={{ flex: 1 }} onPress={onAccept} />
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
