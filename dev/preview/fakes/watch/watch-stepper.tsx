import type { ReactNode } from 'react';

interface WatchStepperProps {
  name: string;
  caption: string;
  value: number | null;
  /** Shown dimmed while `value` is null, and recorded by a tap on it. */
  defaultValue: number;
  range: [minValue: number, maxValue: number];
  isDisabled?: boolean;
  onChange(value: number): void;
}

export function WatchStepper({
  name,
  caption,
  value,
  defaultValue,
  range: [minValue, maxValue],
  isDisabled = false,
  onChange,
}: WatchStepperProps): ReactNode {
  const shownValue = value ?? defaultValue;
  return (
    <fieldset className="watch-stepper" disabled={isDisabled}>
      <button
        aria-label={`Decrease ${name}`}
        disabled={shownValue <= minValue}
        onClick={() => onChange(shownValue - 1)}
      >
        −
      </button>
      <button className="watch-value" onClick={() => value === null && onChange(defaultValue)}>
        <strong className={value === null ? 'watch-unset' : undefined}>{shownValue}</strong>
        {caption}
      </button>
      <button
        aria-label={`Increase ${name}`}
        disabled={shownValue >= maxValue}
        onClick={() => onChange(shownValue + 1)}
      >
        +
      </button>
    </fieldset>
  );
}
