import { act, render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { NativeVideoPlayer } from './video-player.tsx';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

async function renderPlayer(pausedPositionMs: number | null) {
  const player = {
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  jest.mocked(useVideoPlayer).mockReturnValue(player);
  await render(
    <NativeVideoPlayer
      uri="http://127.0.0.1/swing"
      pausedPositionMs={pausedPositionMs}
      playbackRate={0.25}
      {...callbacks}
    />,
  );
  return { player, callbacks };
}

it('seeks in seconds when paused', async () => {
  const { player } = await renderPlayer(1250);

  expect(player.currentTime).toBe(1.25);
});

it('leaves the rate unset when paused, since setting it starts playback on iOS', async () => {
  const { player } = await renderPlayer(1250);

  expect(player.playbackRate).toBe(1);
});

it('plays at the requested rate', async () => {
  const { player } = await renderPlayer(null);

  expect([player.playbackRate, player.play.mock.calls.length]).toEqual([0.25, 1]);
});

it('resumes playback when the app returns to the foreground', async () => {
  const { player } = await renderPlayer(null);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('active');

  expect(player.play).toHaveBeenCalledTimes(2);
});

it.each([
  ['readyToPlay', 'onReady'],
  ['error', 'onError'],
])('reports the status %s through %s', async (status, callbackName) => {
  const { player, callbacks } = await renderPlayer(0);
  const [[, emitStatusChange]] = player.addListener.mock.calls;

  await act(() => emitStatusChange({ status }));

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});
