import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { createMemoryLinkStorage } from '../../../test/memory-storage.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';

const FRIEND_PATH = '/friends?code=ABCD2345';

function createServicesWithLink() {
  return { ...createTestServices(), linkStorage: createMemoryLinkStorage(`golfimprovement:/${FRIEND_PATH}`) };
}

it.each([
  ['in the same launch', FRIEND_PATH],
  ['in a later launch', '/'],
])('opens a friend link after sign-in %s', async (_description, url) => {
  const services = createServicesWithLink();
  services.sessionStorage.writeSession(null);
  await renderApp({ services, url });

  await fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  await fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByLabelText('A friend’s code')).toHaveDisplayValue('ABCD2345');
});

it('opens a friend link once for a signed-in member', async () => {
  const { getPathname } = await renderApp({ services: createServicesWithLink(), url: FRIEND_PATH });

  await act(() => router.back());

  expect(getPathname()).toBe('/');
});

it('does not reopen a friend link on return from Settings', async () => {
  const { getPathname } = await renderApp({ services: createServicesWithLink(), url: FRIEND_PATH });
  await act(() => router.back());
  await act(() => router.push('/settings'));

  await act(() => router.back());

  expect(getPathname()).toBe('/');
});

it('shares a link to the page on the server', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const respondToRequest = (url) =>
    url.endsWith('/v1/friends/code')
      ? Promise.resolve(new Response('{"code":"ABCD2345"}'))
      : Promise.reject(new TypeError('Network request failed'));
  await renderApp({
    services: { ...createTestServices(), serverUrl: 'https://golf.example' },
    url: '/friends',
    fetch: respondToRequest,
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));

  expect(shareContent.mock.calls[0][0].message).toContain('https://golf.example/add-friend?code=ABCD2345');
});
