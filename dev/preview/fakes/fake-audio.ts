import type { Audio, Recorder } from '@golf/mobile/src/services/audio.ts';
import { useState } from 'react';

import { isPermissionDenied } from './browser-permissions.ts';

const SAMPLE_RATE = 8000;
const LEVEL_INTERVAL_MS = 100;

/** Returns the address of a silent WAV file: 8-bit PCM, one channel. */
function createSilence(durationMs: number): string {
  const samples = new Uint8Array((SAMPLE_RATE * durationMs) / 1000).fill(128);
  const header = [
    ...['RIFF', Uint32Array.of(36 + samples.length), 'WAVE'],
    ...[
      'fmt ',
      Uint32Array.of(16),
      Uint16Array.of(1, 1),
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE),
      Uint16Array.of(1, 8),
    ],
    ...['data', Uint32Array.of(samples.length)],
  ];
  return URL.createObjectURL(new Blob([...header, samples], { type: 'audio/wav' }));
}

function createFakeRecorder(): Recorder {
  let finishRecording: (() => void) | undefined;
  return {
    async startRecording({ maxDurationMs, onLevel, onFinish }) {
      let elapsedMs = 0;
      const timer = setInterval(() => {
        elapsedMs += LEVEL_INTERVAL_MS;
        onLevel(0.12 + 0.85 * Math.abs(Math.sin(elapsedMs / 130) * Math.sin(elapsedMs / 470)));
        if (elapsedMs >= maxDurationMs) finishRecording?.();
      }, LEVEL_INTERVAL_MS);
      finishRecording = () => {
        clearInterval(timer);
        onFinish(createSilence(elapsedMs));
      };
    },
    stopRecording: async () => finishRecording?.(),
  };
}

/** Needs no microphone: it records silence and shows invented levels. Playback is real. */
export const fakeAudio: Audio = {
  isMicrophoneDenied: async () => isPermissionDenied('microphone'),
  requestMicrophone: async () => !isPermissionDenied('microphone'),
  useRecorder: () => useState(createFakeRecorder)[0],
  createPlayer(uri, onChange) {
    const element = new window.Audio(uri);
    element.onloadedmetadata =
      element.onplay =
      element.onpause =
      element.ontimeupdate =
        () =>
          onChange({
            isPlaying: !element.paused,
            positionSeconds: element.currentTime,
            durationSeconds: element.duration || 0,
          });
    return {
      startPlayback: () => void element.play(),
      pausePlayback: () => element.pause(),
      releasePlayer: () => element.pause(),
    };
  },
};
