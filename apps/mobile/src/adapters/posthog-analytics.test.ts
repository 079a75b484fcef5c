import { PostHog } from 'posthog-react-native';

import { createPostHogAnalytics } from './posthog-analytics.ts';

const sendRequest = jest
  .spyOn(PostHog.prototype, 'fetch')
  .mockResolvedValue({ status: 200, text: async () => '{}', json: async () => ({}) });

async function readSentText() {
  await jest.advanceTimersByTimeAsync(60_000);
  return sendRequest.mock.calls.map(([, { body }]) => body).join('');
}

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest.mockClear();
  // Hermes has no CompressionStream, so a phone sends plain JSON.
  delete globalThis.CompressionStream;
});

it('sends nothing without a key', async () => {
  createPostHogAnalytics(undefined, 'http://127.0.0.1').captureEvent('screen_viewed', { screenName: 'home' });

  expect(await readSentText()).toBe('');
});

it('sends an exception without its message', async () => {
  createPostHogAnalytics('test-key', 'http://127.0.0.1').captureException(new RangeError('my knee hurts'));

  const sentText = await readSentText();
  expect(sentText).toContain('RangeError');
  expect(sentText).not.toContain('knee');
});
