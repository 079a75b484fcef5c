import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { Button, Column, Row, Sheet } from '../../ui/index.ts';
import { ScoreKey } from './score-key.tsx';

interface NumberSheetProps<Value> {
  title: string;
  options: readonly Value[];
  columnCount?: number;
  value: Value | null;
  /** Other answers, such as Clear. */
  actions?: { label: string; onPress(): void }[];
  formatOption?(option: Value): string;
  onSelect(value: NoInfer<Value>): void;
  onClose(): void;
}

/** Picks one of `options`, each a number or a numeric range, in a single tap. */
export function NumberSheet<Value extends string | number>({
  title,
  options,
  columnCount = 5,
  value,
  actions = [],
  formatOption = String,
  onSelect,
  onClose,
}: NumberSheetProps<Value>): ReactNode {
  function closeAndRun(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title} gap={8}>
        {chunk(options, columnCount).map((rowOptions) => (
          <Row key={rowOptions[0]} gap={8}>
            {rowOptions.map((option) => (
              <ScoreKey
                key={option}
                text={formatOption(option)}
                label={formatOption(option)}
                isSelected={option === value}
                onPress={() => closeAndRun(() => onSelect(option))}
              />
            ))}
            {range(columnCount - rowOptions.length).map((index) => (
              <Column key={index} flex={1} />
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
