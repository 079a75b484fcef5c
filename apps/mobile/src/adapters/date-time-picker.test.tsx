import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../../test/test-services.ts';
import { ServicesContext } from '../services/services.ts';
import { NativeDateTimePicker } from './date-time-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date(2026, 4, 20);

async function renderPicker(platform) {
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  await render(
    <ServicesContext value={createTestServices()}>
      <NativeDateTimePicker
        mode="date"
        label="Start date"
        value={new Date(2026, 4, 14)}
        onChange={onChange}
      />
    </ServicesContext>,
  );
  return onChange;
}

it('reports the date picked in the inline control on iOS', async () => {
  const onChange = await renderPicker('ios');

  SystemPicker.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

it('reports the date picked in the dialog on Android', async () => {
  const onChange = await renderPicker('android');
  await fireEvent.press(screen.getByRole('button', { name: 'Start date, May 14, 2026' }));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
