import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';

import { Button, Column, Row, Sheet, Text } from '../../ui/index.ts';
import { ScoreKey } from './score-key.tsx';

interface NumberSheetProps {
  title: string;
  hint?: string;
  /** A multiple of `columnCount` fills every row. */
  options: readonly number[];
  columnCount?: number;
  value: number | null;
  /** Other answers, such as Clear. */
  actions?: { label: string; onPress(): void }[];
  formatOption?(option: number): string;
  isOptionDisabled?(option: number): boolean;
  onSelect(value: number): void;
  onClose(): void;
}

/** Picks one of `options` in a single tap. */
export function NumberSheet({
  title,
  hint,
  options,
  columnCount = 5,
  value,
  actions = [],
  formatOption = String,
  isOptionDisabled,
  onSelect,
  onClose,
}: NumberSheetProps): ReactNode {
  function closeAndRun(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {hint !== undefined && <Text color="textMuted">{hint}</Text>}
      <Column role="radiogroup" aria-label={title} gap={8}>
        {chunk(options, columnCount).map((rowOptions) => (
          <Row key={rowOptions[0]} gap={8}>
            {rowOptions.map((option) => (
              <ScoreKey
                key={option}
                text={formatOption(option)}
                label={formatOption(option)}
                isSelected={option === value}
                isDisabled={isOptionDisabled?.(option)}
                onPress={() => closeAndRun(() => onSelect(option))}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row gap={8}>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            style={{ flex: 1 }}
            onPress={() => closeAndRun(onPress)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
