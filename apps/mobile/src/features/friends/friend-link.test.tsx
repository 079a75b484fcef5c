import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';

const FRIEND_PATH = 'friends?code=ABCD2345';

function receiveLink(path) {
  let latestUrl: string | null = `golfimprovement://${path}`;
  const linking = jest.requireMock('expo-linking');
  jest.spyOn(linking, 'getLinkingURL').mockImplementation(() => latestUrl);
  jest.spyOn(linking, 'clearInitialURL').mockImplementation(() => (latestUrl = null));
}

async function signInAfterLink(path) {
  const services = createTestServices();
  services.sessionStorage.writeSession(null);
  receiveLink(path);
  const app = await renderApp({ services, url: `/${path}` });
  await fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  await fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
  return app;
}

it('opens a friend link after sign-in', async () => {
  await signInAfterLink(FRIEND_PATH);

  expect(await screen.findByLabelText('A friend’s code')).toHaveDisplayValue('ABCD2345');
});

it('opens a friend link once for a signed-in member', async () => {
  receiveLink(FRIEND_PATH);
  const { getPathname } = await renderApp({ url: `/${FRIEND_PATH}` });

  await act(() => router.back());

  expect(getPathname()).toBe('/');
});

it('does not reopen a friend link on return from Settings', async () => {
  receiveLink(FRIEND_PATH);
  const { getPathname } = await renderApp({ url: `/${FRIEND_PATH}` });
  await act(() => router.back());
  await act(() => router.push('/settings'));

  await act(() => router.back());

  expect(getPathname()).toBe('/');
});
