import { AudioStudioModule, useAudioRecorder } from '@siteed/audio-studio';
import { renderHook } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';

import { nativeAudio } from './audio.ts';

jest.mock('@siteed/audio-studio', () => ({
  AudioStudioModule: { getPermissionsAsync: jest.fn() },
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

describe('recorder', () => {
  it.each([
    [{ granted: false, canAskAgain: true }, false],
    [{ granted: false, canAskAgain: false }, true],
  ])('reads the permission %j as denied: %s', async (permission, expectedDenial) => {
    AudioStudioModule.getPermissionsAsync.mockResolvedValue(permission);

    expect(await nativeAudio.isMicrophoneDenied()).toBe(expectedDenial);
  });

  it.each([
    [0, 0],
    [0.1, 0.6],
    [1, 1],
  ])('meters amplitude %d as level %d', async (amplitude, expectedLevel) => {
    useAudioRecorder.mockReturnValue({
      startRecording: (config) => config.onAudioStream({ data: Float32Array.of(amplitude, -amplitude) }),
    });
    const { result } = await renderHook(nativeAudio.useRecorder);
    const onLevel = jest.fn();

    await result.current.startRecording({ onLevel });

    expect(onLevel).toHaveBeenCalledWith(expect.closeTo(expectedLevel));
  });

  it('routes the iOS audio session to the speaker', async () => {
    const startRecording = jest.fn();
    useAudioRecorder.mockReturnValue({ startRecording });
    const { result } = await renderHook(nativeAudio.useRecorder);

    await result.current.startRecording({});

    const [{ ios }] = startRecording.mock.lastCall;
    expect(ios.audioSession.categoryOptions).toContain('DefaultToSpeaker');
  });
});

describe('player', () => {
  function createPlayingPlayer() {
    const listeners = {};
    const player = {
      playing: true,
      currentTime: 12,
      duration: 30,
      pause: jest.fn(),
      addListener: (eventName, listener) => (listeners[eventName] = listener),
    };
    const onChange = jest.fn();
    createVideoPlayer.mockReturnValue(player);
    nativeAudio.createPlayer('file:///recap.wav', onChange);
    return { player, listeners, onChange };
  }

  it('reports the position during playback', () => {
    const { listeners, onChange } = createPlayingPlayer();

    listeners.timeUpdate();

    expect(onChange).toHaveBeenCalledWith({ isPlaying: true, positionSeconds: 12, durationSeconds: 30 });
  });

  it('rewinds at the end', () => {
    const { player, listeners } = createPlayingPlayer();

    listeners.playToEnd();

    expect(player.currentTime).toBe(0);
  });
});
