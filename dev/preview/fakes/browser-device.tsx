import type {
  DateTimePickerProps,
  Haptics,
  ImageSharer,
  NetworkMonitor,
} from '@golf/mobile/src/services/device.ts';
import { FONT_FAMILIES, MIN_TARGET_SIZE, RADIUS, useTheme } from '@golf/mobile/src/ui/index.ts';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

export const silentHaptics: Haptics = { playSelection: () => undefined, playSuccess: () => undefined };

export const browserNetworkMonitor: NetworkMonitor = {
  subscribeToReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();

  function changeValue(text: string): void {
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: text,
    };
    if (text) onChange(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, INPUT_FORMATS[mode])}
      min={minimumDate && format(minimumDate, INPUT_FORMATS[mode])}
      max={maximumDate && format(maximumDate, INPUT_FORMATS[mode])}
      style={{
        colorScheme,
        height: MIN_TARGET_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: RADIUS.small,
        background: colors.surfaceMuted,
        color: colors.text,
        font: `15px ${FONT_FAMILIES.semibold}`,
      }}
      onChange={(event) => changeValue(event.target.value)}
    />
  );
}

export const fakeImageSharer: ImageSharer = {
  shareView: async (_view, title) =>
    window.alert(`On a phone, the share sheet opens with the picture “${title}”.`),
};
