import { formatDate } from '@golf/domain/primitives';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/device.ts';
import { Button } from '../ui/button.tsx';
import { useTheme } from '../ui/theme.ts';

/** iOS has a compact inline control. Android has only a dialog, so a button opens it. */
export function NativeDateTimePicker({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const onValueChange = (_event: unknown, value: Date): void => onChange(value);
  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        onValueChange={onValueChange}
      />
    );
  }
  const valueText = formatDate(pickerProps.value, pickerProps.mode === 'date' ? 'shortWithYear' : 'time');
  return (
    <Button
      variant="secondary"
      size="small"
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onValueChange })}
    />
  );
}
