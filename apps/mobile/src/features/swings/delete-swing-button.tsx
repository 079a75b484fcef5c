import type { SwingAnalysis } from '@golf/domain/swings';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet, IconButton, navigateBack } from '../../ui/index.ts';
import { useDeleteSwing } from './use-swings.ts';

/** `isCompact` shows only the icon, for a header. */
export function DeleteSwingButton({
  swing,
  isCompact,
}: {
  swing: SwingAnalysis;
  isCompact?: boolean;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteSwing = useDeleteSwing();
  const TriggerButton = isCompact ? IconButton : Button;

  function confirmDeletion(): void {
    setIsConfirming(false);
    if (deleteSwing(swing)) navigateBack();
  }

  return (
    <>
      <TriggerButton
        variant="outline"
        icon={Trash}
        label="Delete this swing"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this swing?"
        message="The video and its findings will be removed for good. Plans you built from it stay."
        confirmLabel="Delete swing"
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
