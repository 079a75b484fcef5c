import { formatFriendCode, friendCodeEndpoint } from '@golf/domain/friends';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Share } from 'react-native';

import { getErrorMessage } from '../../services/api-client.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button, Card, Column, ConfirmSheet, LoadingState, Row, Text, useToast } from '../../ui/index.ts';

const QUERY_KEY = ['friendCode'];

function createShareMessage(code: string): string {
  const link = createURL('friends', { queryParams: { code } });
  return `Add me on Golf Improvement. My friend code is ${formatFriendCode(code)}, or open ${link}`;
}

export function FriendCodeCard(): ReactNode {
  const { apiClient } = useAccount();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const showError = (error: unknown): void => showToast({ tone: 'error', message: getErrorMessage(error) });
  const codeQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => apiClient.callEndpoint(friendCodeEndpoint, { shouldReplace: false }),
  });
  const replacement = useMutation({
    mutationFn: () => apiClient.callEndpoint(friendCodeEndpoint, { shouldReplace: true }),
    onSuccess: (response) => queryClient.setQueryData(QUERY_KEY, response),
    onError: showError,
    onSettled: () => setIsConfirming(false),
  });

  if (codeQuery.isPending) return <LoadingState label="Loading your code" blockHeights={[186]} />;
  const code = codeQuery.data?.code;
  return (
    <Card variant="hero">
      <Column gap={4}>
        <Text variant="overline" color="accent">
          Your friend code
        </Text>
        {code !== undefined && (
          <Text
            variant="largeTitle"
            color="onHero"
            selectable
            maxFontSizeMultiplier={1.2}
            style={{ letterSpacing: 2 }}
          >
            {formatFriendCode(code)}
          </Text>
        )}
        <Text variant="caption" color="onHeroMuted">
          {code === undefined
            ? getErrorMessage(codeQuery.error)
            : 'Only people with this code can add you. Friends see your name and the rounds you play together.'}
        </Text>
      </Column>
      {code === undefined ? (
        <Button variant="onHero" size="small" label="Try again" onPress={codeQuery.refetch} />
      ) : (
        <Row canWrap gap={8}>
          <Button
            variant="accent"
            size="small"
            icon={ShareIcon}
            label="Share link"
            style={{ flexGrow: 1 }}
            onPress={() => Share.share({ message: createShareMessage(code) }).catch(showError)}
          />
          <Button variant="onHero" size="small" label="New code" onPress={() => setIsConfirming(true)} />
        </Row>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Get a new code?"
        message="Your current code and link stop working. Your friends stay."
        confirmLabel="Replace my code"
        isLoading={replacement.isPending}
        onConfirm={() => replacement.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
