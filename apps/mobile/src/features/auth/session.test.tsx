import { roundType } from '@golf/domain/rounds';
import { buildLiveRound } from '@golf/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';
import { ConnectionError } from '../../services/api-client.ts';

async function respondUnauthorized() {
  return { status: 401, json: async () => ({ code: 'unauthorized', message: 'Sign in again to continue.' }) };
}

async function submitEmail(services, email) {
  services.sessionStorage.writeSession(null);
  await renderApp({ services });
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

it('keeps the cached session when the server is unreachable', async () => {
  await renderApp();

  expect(await screen.findByText('No signal. You’re still signed in.')).toBeOnTheScreen();
});

it('forces sign-in after a 401', async () => {
  await renderApp({ fetch: respondUnauthorized });

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('defers sign-in after a 401 while a round is live', async () => {
  await renderApp({ fetch: respondUnauthorized, documents: [[roundType, buildLiveRound()]] });

  expect(await screen.findByText(/Keep playing/)).toBeOnTheScreen();
});

it('explains an invalid email', async () => {
  await submitEmail(createTestServices(), 'sam@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('explains a code request that found no connection', async () => {
  const services = createTestServices();
  services.authClient.requestCode.mockRejectedValue(new ConnectionError(null));

  await submitEmail(services, 'sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/);
});

it('verifies a code pasted with spaces', async () => {
  const services = createTestServices();
  services.authClient.verifyCode.mockRejectedValue(new ConnectionError(null));
  await submitEmail(services, 'sam@example.com');

  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), ' 123 456 ');
  await screen.findByRole('alert');

  expect(services.authClient.verifyCode).toHaveBeenCalledWith('sam@example.com', '123456');
});

it('explains an incomplete code', async () => {
  await submitEmail(createTestServices(), 'sam@example.com');
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123');

  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the six digits from the email.');
});
