import { MINUTE_MS } from '@golf/domain/primitives';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useToast } from '../../ui/index.ts';

export const MAX_RECORDING_MS = 3 * MINUTE_MS;
export const LEVEL_COUNT = 9;

export interface VoiceRecording {
  isRecording: boolean;
  isMicrophoneDenied: boolean;
  /** The latest loudness readings, newest first. */
  levels: number[];
  elapsedMs: number;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

/** Records until stopped, for at most three minutes, and passes the file to `onFinish`. */
export function useVoiceRecording(onFinish: (uri: string) => void): VoiceRecording {
  const { audio, clock } = useServices();
  const { useRecorder } = audio;
  const recorder = useRecorder();
  const showToast = useToast();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const [meter, setMeter] = useState<Pick<VoiceRecording, 'levels' | 'elapsedMs'>>({
    levels: [],
    elapsedMs: 0,
  });
  const isMountedRef = useRef(false);

  function reportFailure(): void {
    setIsRecording(false);
    showToast({ tone: 'error', message: 'Recording didn’t work. Try again, or type your recap.' });
  }

  async function startRecording(): Promise<void> {
    if (!(await audio.requestMicrophone())) return setIsMicrophoneDenied(true);
    const startedAtMs = clock.getNow().getTime();
    setMeter({ levels: [], elapsedMs: 0 });
    setIsRecording(true);
    await recorder.startRecording({
      maxDurationMs: MAX_RECORDING_MS,
      onLevel(level) {
        const elapsedMs = Math.min(MAX_RECORDING_MS, clock.getNow().getTime() - startedAtMs);
        setMeter(({ levels }) => ({ levels: [level, ...levels].slice(0, LEVEL_COUNT), elapsedMs }));
      },
      onFinish(uri) {
        setIsRecording(false);
        if (isMountedRef.current) onFinish(uri);
      },
    });
  }

  async function stopRecording(): Promise<void> {
    if (isRecording) await recorder.stopRecording().catch(reportFailure);
  }

  const endRecording = useEffectEvent(stopRecording);
  useEffect(() => {
    const checkPermission = (): void => void audio.isMicrophoneDenied().then(setIsMicrophoneDenied);
    isMountedRef.current = true;
    checkPermission();
    // The app cannot record in the background, so it keeps what it has.
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'background' ? void endRecording() : checkPermission(),
    );
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      void endRecording();
    };
  }, [audio]);

  return {
    ...meter,
    isRecording,
    isMicrophoneDenied,
    startRecording: () => startRecording().catch(reportFailure),
    stopRecording,
  };
}
