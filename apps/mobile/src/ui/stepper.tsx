import { clamp } from 'es-toolkit/math/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useServices } from '../services/services.ts';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

interface StepperProps {
  /** The counted noun in lower case. The buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** A `value` between two multiples of `step` moves to the adjacent multiple. */
  step?: number;
  /** `large` fills its row, with a numeral above `caption`. */
  size?: 'regular' | 'large';
  caption?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  size = 'regular',
  caption,
  onChange,
}: StepperProps): ReactNode {
  const { haptics } = useServices();
  const buttonProps = size === 'large' ? ({ variant: 'secondary', size: 64 } as const) : {};

  function changeValue(stepCount: number): void {
    haptics.playSelection();
    onChange(clamp(stepCount * step, minimum, maximum));
  }

  return (
    <Row justify="space-between" gap={6}>
      <IconButton
        {...buttonProps}
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(Math.ceil(value / step) - 1)}
      />
      <Column align="center" style={{ minWidth: 32, flexShrink: 1 }}>
        <Text variant={size === 'large' ? 'numeral' : 'title'} aria-live="polite" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
        {caption !== undefined && (
          <Text variant="captionStrong" color="textMuted" align="center">
            {caption}
          </Text>
        )}
      </Column>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(Math.floor(value / step) + 1)}
      />
    </Row>
  );
}
