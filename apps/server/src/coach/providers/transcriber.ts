import { transcribe, type TranscriptionModel } from 'ai';

import { callProvider, type ProviderOptions } from './provider-call.ts';

export interface Transcriber {
  name: string;
  /** Returns an empty string for silence. Throws `ProviderError`. */
  transcribeAudio(audio: Uint8Array): Promise<string>;
}

export function createTranscriber({
  name,
  model,
  timeoutMs,
}: ProviderOptions<TranscriptionModel>): Transcriber {
  return {
    name,
    transcribeAudio: (audio) =>
      callProvider(timeoutMs, async (abortSignal) => {
        const { text } = await transcribe({ model, audio, abortSignal, maxRetries: 0 });
        return text.trim();
      }),
  };
}
