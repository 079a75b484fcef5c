import { computeHeadToHeadResults } from '@golf/domain/formats';
import { deleteFriendship } from '@golf/domain/friends';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useMemo, useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { ConfirmSheet, EmptyState, IconButton, Screen, ScreenHeader, SectionHeader } from '../../ui/index.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { AddFriendForm } from './add-friend-form.tsx';
import { FriendCard } from './friend-card.tsx';
import { FriendCodeCard } from './friend-code-card.tsx';
import { useFriends, type ListedFriend } from './use-friends.ts';

export function FriendsScreen(): ReactNode {
  const { syncClient } = useAccount();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const enqueueMutation = useEnqueueMutation();
  const friends = useFriends();
  const finishedRounds = useFinishedRounds();
  const resultsByUserId = useMemo(() => computeHeadToHeadResults(finishedRounds), [finishedRounds]);
  const [friendToRemove, setFriendToRemove] = useState<ListedFriend | null>(null);

  function removeFriend({ friendshipId }: ListedFriend): void {
    setFriendToRemove(null);
    enqueueMutation(deleteFriendship, { id: friendshipId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Friends"
          trailing={<IconButton icon={Mail} label="Invites" onPress={() => router.navigate('/invites')} />}
        />
      }
      onRefresh={syncClient.syncNow}
    >
      <FriendCodeCard />
      <AddFriendForm key={code} initialCode={code} />
      {friends.length === 0 ? (
        <EmptyState
          illustration="friends"
          title="No friends yet"
          message="Swap codes once, then invite each other to any round."
        />
      ) : (
        <>
          <SectionHeader title="Head to head" />
          {friends.map((friend, index) => (
            <FriendCard
              key={friend.friendshipId}
              friend={friend}
              colorIndex={index + 1}
              results={resultsByUserId.get(friend.userId) ?? []}
              onRemove={() => setFriendToRemove(friend)}
            />
          ))}
        </>
      )}
      {friendToRemove && (
        <ConfirmSheet
          isOpen
          title={`Remove ${friendToRemove.name}?`}
          message="You can no longer invite each other. Rounds you played together stay. Get a new code to stop them adding you again."
          confirmLabel="Remove friend"
          onConfirm={() => removeFriend(friendToRemove)}
          onClose={() => setFriendToRemove(null)}
        />
      )}
    </Screen>
  );
}
