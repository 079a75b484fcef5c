import { createFriendLink, formatFriendCode, friendCodeEndpoint } from '@golf/domain/friends';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Repeat from 'lucide-react-native/icons/repeat';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Share } from 'react-native';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  createThemedStyles,
  IconButton,
  LoadingState,
  RADIUS,
  Row,
  Text,
  useToast,
} from '../../ui/index.ts';

const QUERY_KEY = ['friendCode'];

function createShareMessage(serverUrl: string, code: string): string {
  return `Add me on Golf Improvement. My friend code is ${formatFriendCode(code)}.\n${createFriendLink(serverUrl, code)}`;
}

export function FriendCodeCard(): ReactNode {
  const styles = useStyles();
  const { serverUrl } = useServices();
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

  if (codeQuery.isPending) return <LoadingState label="Loading your code" blockHeights={[204]} />;
  const code = codeQuery.data?.code;
  return (
    <Card variant="hero">
      <Column gap={8}>
        <Text variant="overline" color="accent">
          Your friend code
        </Text>
        {code !== undefined && (
          <Text
            variant="largeTitle"
            color="onHero"
            align="center"
            selectable
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {formatFriendCode(code)}
          </Text>
        )}
        <Text variant="caption" color="onHeroMuted">
          {code === undefined
            ? getErrorMessage(codeQuery.error)
            : 'Friends see only your name and shared rounds.'}
        </Text>
      </Column>
      {code === undefined ? (
        <Button variant="onHero" size="small" label="Try again" onPress={codeQuery.refetch} />
      ) : (
        <Row gap={8}>
          <Button
            variant="accent"
            size="small"
            icon={ShareIcon}
            label="Share link"
            style={{ flexGrow: 1 }}
            onPress={() => Share.share({ message: createShareMessage(serverUrl, code) }).catch(showError)}
          />
          <IconButton variant="onHero" icon={Repeat} label="New code" onPress={() => setIsConfirming(true)} />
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

const useStyles = createThemedStyles((colors) => ({
  code: {
    paddingVertical: 12,
    letterSpacing: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.hero,
  },
}));
