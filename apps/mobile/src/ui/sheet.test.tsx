import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { createTestServices } from '../../test/test-services.ts';
import { ServicesContext } from '../services/services.ts';
import { Button } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { ToastProvider, useToast } from './toast.tsx';

function ScreenWithSheet() {
  const showToast = useToast();
  return (
    <Sheet isOpen title="Edit club" onClose={jest.fn()}>
      <Button label="Save" onPress={() => showToast({ tone: 'error', message: 'Storage is full.' })} />
    </Sheet>
  );
}

async function renderSheet() {
  await renderRouter({
    _layout: () => (
      <ServicesContext value={createTestServices()}>
        <ToastProvider>
          <Stack />
        </ToastProvider>
      </ServicesContext>
    ),
    index: ScreenWithSheet,
    invites: () => null,
  });
}

it('shows a toast above the sheet that raised it', async () => {
  await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(within(screen.getByLabelText('Edit club')).getByText('Storage is full.')).toBeOnTheScreen();
});

it('hides while another screen is on top', async () => {
  await renderSheet();

  await act(() => router.push('/invites'));

  expect(screen.queryByText('Edit club', { includeHiddenElements: true })).toBeNull();
});
