import { AudioStudioModule, useAudioRecorder } from '@siteed/audio-studio';
import { renderHook } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { nativeAudio } from './audio.ts';
import { nativeMediaFiles } from './media-files.ts';
import { nativeMediaPicker } from './media-picker.ts';

jest.mock('@siteed/audio-studio', () => ({
  AudioStudioModule: { getPermissionsAsync: jest.fn() },
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(() => ({ create: jest.fn() })),
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({
        saveAsync: async () => ({ uri: 'file:///upright.jpg', width: 30, height: 40 }),
      }),
    }),
  },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

describe('media picker', () => {
  it.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'others' }, { status: 'unavailable' }],
    [
      { assets: [{ uri: 'a.mov', duration: 8.4 }] },
      { status: 'picked', file: { uri: 'a.mov', durationSeconds: 8.4 } },
    ],
  ])('maps the response %j', async (response, expectedResult) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await nativeMediaPicker.pickVideo('library', 15)).toEqual(expectedResult);
  });

  it('does not open a denied camera', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativeMediaPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('returns an upright JPEG copy of a photo', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', width: 40, height: 30 }] });

    expect((await nativeMediaPicker.pickPhoto('library')).file).toEqual({
      uri: 'file:///upright.jpg',
      width: 30,
      height: 40,
    });
  });
});

describe('media files', () => {
  it('keeps the extension of a copied file', async () => {
    File.mockImplementation(() => ({ extension: '.mov', size: 500, copy: jest.fn() }));

    expect(await nativeMediaFiles.copyFile('file:///clip.mov', 'user', 'key')).toEqual({
      fileName: 'key.mov',
      byteCount: 500,
    });
  });

  it('reports the bytes sent', async () => {
    File.mockImplementation(() => ({
      upload: async (_url, options) => options.onProgress({ bytesSent: 20, totalBytes: 500 }),
    }));
    const onProgress = jest.fn();

    await nativeMediaFiles.uploadFile({ userId: 'user', fileName: 'key.mov' }, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(20);
  });
});

describe('audio', () => {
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
});

describe('audio player', () => {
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
