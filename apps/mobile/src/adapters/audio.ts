import { AudioStudioModule, useAudioRecorder, type AudioSessionConfig } from '@siteed/audio-studio';
import { clamp } from 'es-toolkit/math/clamp';
import { Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import type { Audio } from '../services/audio.ts';

const LEVEL_INTERVAL_MS = 100;
/** The meter spans this many decibels below full scale, from a quiet room to a raised voice. */
const METER_RANGE_DB = 50;

/** The session outlasts the recording. Without `DefaultToSpeaker`, iOS then plays through the earpiece. */
const IOS_AUDIO_SESSION: AudioSessionConfig = {
  category: 'PlayAndRecord',
  categoryOptions: ['DefaultToSpeaker', 'AllowBluetooth'],
};

function computeLevel(samples: Float32Array): number {
  const meanSquare =
    samples.reduce((total, sample) => total + sample * sample, 0) / Math.max(1, samples.length);
  return clamp(1 + (10 * Math.log10(meanSquare)) / METER_RANGE_DB, 0, 1);
}

export const nativeAudio: Audio = {
  async isMicrophoneDenied() {
    const { granted, canAskAgain } = await AudioStudioModule.getPermissionsAsync();
    return !granted && !canAskAgain;
  },
  requestMicrophone: async () => (await AudioStudioModule.requestPermissionsAsync()).granted,

  useRecorder() {
    const { startRecording, stopRecording } = useAudioRecorder();
    return {
      stopRecording,
      async startRecording({ maxDurationMs, onLevel, onFinish }) {
        // Three minutes of this WAV format take 5.8 MB, and every transcription endpoint accepts it.
        await startRecording({
          sampleRate: 16000,
          channels: 1,
          encoding: 'pcm_16bit',
          outputDirectory: Paths.cache.uri,
          interval: LEVEL_INTERVAL_MS,
          streamFormat: 'float32',
          maxDurationMs,
          autoStopOnMaxDuration: true,
          autoResumeAfterInterruption: true,
          ios: { audioSession: IOS_AUDIO_SESSION },
          async onAudioStream({ data }) {
            if (data instanceof Float32Array) onLevel(computeLevel(data));
          },
          onRecordingStopped: ({ fileUri }) => onFinish(fileUri),
        });
      },
    };
  },

  // The video player, which swing analysis needs anyway, also plays a file without a picture.
  createPlayer(uri, onChange) {
    const player = createVideoPlayer(uri);
    player.timeUpdateEventInterval = 0.2;
    const reportState = (): void =>
      onChange({
        isPlaying: player.playing,
        positionSeconds: player.currentTime,
        durationSeconds: player.duration,
      });
    const subscriptions = [
      player.addListener('statusChange', reportState),
      player.addListener('playingChange', reportState),
      player.addListener('timeUpdate', reportState),
      player.addListener('playToEnd', () => {
        player.pause();
        player.currentTime = 0;
      }),
    ];
    return {
      startPlayback: () => player.play(),
      pausePlayback: () => player.pause(),
      releasePlayer() {
        for (const subscription of subscriptions) subscription.remove();
        player.release();
      },
    };
  },
};
