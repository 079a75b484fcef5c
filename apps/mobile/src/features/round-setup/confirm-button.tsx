import { useState, type ReactNode } from 'react';

import { Button, Notice } from '../../ui/index.ts';

interface ConfirmButtonProps {
  label: string;
  /** What would be lost. With null the first press acts. */
  warning: string | null;
  onConfirm(): void;
}

/** A destructive button that confirms in place, because a sheet cannot open another. */
export function ConfirmButton({ label, warning, onConfirm }: ConfirmButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isConfirming && warning !== null && <Notice tone="warning" message={warning} />}
      <Button
        variant="danger"
        size="small"
        label={isConfirming ? 'Yes, remove' : label}
        onPress={isConfirming || warning === null ? onConfirm : () => setIsConfirming(true)}
      />
    </>
  );
}
