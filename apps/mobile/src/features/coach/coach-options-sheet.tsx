import { clearChatEndpoint } from '@golf/domain/coach';
import { updateProfile } from '@golf/domain/profile';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Notice, Sheet, Text } from '../../ui/index.ts';
import { CoachStylePicker } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { unansweredQuestionsValue } from './use-chat.ts';

/** Changes the coaching style, or clears the chat after a confirmation. */
export function CoachOptionsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { apiClient, syncClient, store } = useAccount();
  const { coachStyle } = useProfile();
  const enqueueMutation = useEnqueueMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMutation({
    async mutationFn() {
      await apiClient.callEndpoint(clearChatEndpoint, {});
      store.setLocalValue(unansweredQuestionsValue, []);
      await syncClient.syncNow();
    },
    onSuccess: onClose,
  });

  if (isConfirming)
    return (
      <Sheet isOpen title="Clear this chat?" onClose={onClose}>
        <Text color="textMuted">
          Every message is deleted for good. Plans that you accepted stay in Practice.
        </Text>
        {clearing.error && <Notice tone="error" message={getErrorMessage(clearing.error)} />}
        <Button
          variant="danger"
          label="Delete messages"
          isLoading={clearing.isPending}
          onPress={clearing.mutate}
        />
        <Button variant="secondary" label="Cancel" onPress={onClose} />
      </Sheet>
    );
  return (
    <Sheet isOpen title="Coaching style" onClose={onClose}>
      <CoachStylePicker
        value={coachStyle}
        onChange={(style) => enqueueMutation(updateProfile, { coachStyle: style })}
      />
      <Button variant="link" size="small" label="Clear chat" onPress={() => setIsConfirming(true)} />
    </Sheet>
  );
}
