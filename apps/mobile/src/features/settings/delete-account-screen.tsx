import { deleteAccountEndpoint } from '@golf/domain/account';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useAccount } from '../../sync/account-context.ts';
import {
  Button,
  ConfirmSheet,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  useToast,
} from '../../ui/index.ts';
import { useMembership } from '../membership/use-membership.ts';
import { useEraseAccount } from './use-erase-account.ts';

export function DeleteAccountScreen(): ReactNode {
  const { apiClient, email } = useAccount();
  const renewalStatus = useMembership()?.renewalStatus;
  const eraseAccount = useEraseAccount();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => apiClient.callEndpoint(deleteAccountEndpoint, {}),
    onError: () => setIsConfirming(false),
    async onSuccess() {
      showToast({ message: 'Your account has been deleted.' });
      await eraseAccount();
    },
  });

  const footer = (
    <>
      {deletion.isError && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      <Button variant="danger" icon={Trash} label="Delete my account" onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <Text role="heading" variant="largeTitle">
        This can’t be undone
      </Text>
      <Text color="textMuted">
        You’re signed out everywhere at once. Erasing our copy usually takes minutes, and never more than 30
        days.
      </Text>
      {(renewalStatus === 'renewing' || renewalStatus === 'billingIssue') && (
        <Notice
          tone="warning"
          icon={CreditCard}
          message="The store keeps billing you until you cancel there."
          action={{ label: 'Manage', onPress: () => router.push('/settings/membership') }}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon={Trash} color="danger" backgroundColor="dangerSurface" />}
          title="Everything of yours goes"
          subtitle="Rounds, plans, injuries, chats, videos, recordings and photos."
        />
        <ListRow
          leading={<IconTile icon={Users} />}
          title="Friends keep their cards"
          subtitle="Scores from your rounds together stay, without your name."
        />
        <ListRow
          leading={<IconTile icon={LandPlot} />}
          title="Approved courses stay"
          subtitle="They remain in the library, with no link to you."
        />
      </ListCard>
      <Button
        variant="outline"
        icon={Download}
        label="Export my data first"
        onPress={() => router.push('/settings/export')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete for good?"
        message={`The account for ${email} and everything in it will be erased.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
