import { addFriendEndpoint } from '@golf/domain/friends';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../services/api-client.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button, Column, createFormResolver, FormTextField, Row, Text, useToast } from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useOfferPushes } from './use-offer-pushes.ts';

/** `initialCode` comes from a link. It fills the field, and the golfer still decides to add. */
export function AddFriendForm({ initialCode }: { initialCode: string }): ReactNode {
  const { apiClient, syncClient } = useAccount();
  const requireMembership = useRequireMembership();
  const offerPushes = useOfferPushes();
  const showToast = useToast();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: createFormResolver(addFriendEndpoint.requestSchema),
    defaultValues: { code: initialCode },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (request: { code: string }) => apiClient.callEndpoint(addFriendEndpoint, request),
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
    onSuccess({ name }) {
      reset({ code: '' });
      Keyboard.dismiss();
      showToast({ message: `You and ${name} are now friends.` });
      offerPushes();
      return syncClient.syncNow();
    },
  });
  const addFriend = handleSubmit((request) => requireMembership(() => mutate(request)));

  return (
    <Column gap={6}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        A friend’s code
      </Text>
      <Row gap={8} align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name="code"
            label="A friend’s code"
            isLabelHidden
            placeholder="ABCD-2345"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => addFriend()}
          />
        </Column>
        <Button label="Add" accessibilityLabel="Add friend" isLoading={isPending} onPress={addFriend} />
      </Row>
    </Column>
  );
}
