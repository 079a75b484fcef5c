import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from './sheet.tsx';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it after saving and before navigating away. */
  disableGuard(): void;
}

/** Asks before Back, a swipe or Android's back button leaves a screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isDisabled, setBlockedNavigation);

  function disableGuard(): void {
    setIsDisabled(true);
    disablePrevention();
  }

  const discardSheet = (
    <ConfirmSheet
      isOpen={blockedNavigation !== null && !isDisabled}
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedNavigation(null)}
      onConfirm={() => {
        disableGuard();
        blockedNavigation?.repeat();
      }}
    />
  );
  return { discardSheet, disableGuard };
}
