import { updateProfile } from '@golf/domain/profile';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, IconTile, ListCard, ListRow, Sheet, Text } from '../../ui/index.ts';
import { useCoachProviders } from './use-coach-providers.ts';

interface ConsentSheetProps {
  isOpen: boolean;
  /** Names what the golfer gets without consent. */
  declineLabel: string;
  /** Called after the choice is saved on this phone. */
  onDecide(hasAiConsent: boolean): void;
  onClose(): void;
}

/** Asks before any personal data goes to an outside AI provider. */
export function ConsentSheet({ isOpen, declineLabel, onDecide, onClose }: ConsentSheetProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const providerNames = uniq(compact(Object.values(useCoachProviders())));

  function saveConsent(hasAiConsent: boolean): void {
    onClose();
    if (enqueueMutation(updateProfile, { hasAiConsent })) onDecide(hasAiConsent);
  }

  const footer = (
    <>
      <Button label="Allow" onPress={() => saveConsent(true)} />
      <Button variant="secondary" label={declineLabel} onPress={() => saveConsent(false)} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title="Use outside AI?" footer={footer} onClose={onClose}>
      <Text color="textMuted">
        For fuller answers and transcripts, your coach can use {providerNames.join(' and ')}.
      </Text>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Send} size={36} />}
          title="What is sent"
          subtitle="Your questions, scores, injuries, notes, voice recaps and still frames of your swing"
        />
        <ListRow
          leading={<IconTile icon={EyeOff} size={36} />}
          title="What is not"
          subtitle="Your account’s name and email, and your friends’ scores"
        />
        <ListRow
          leading={<IconTile icon={Settings} size={36} />}
          title="Your choice"
          subtitle="Change it any time in Settings"
        />
      </ListCard>
    </Sheet>
  );
}
