import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAI } from '@ai-sdk/openai';
import type { LanguageModel } from 'ai';
import { z } from 'zod';

import { parseConfigGroup } from '../../config-group.ts';
import { createLanguageCoach, type LanguageCoach } from './language-coach.ts';
import { createTranscriber, type Transcriber } from './transcriber.ts';

const PROVIDER_TIMEOUT_MS = 30_000;

const baseUrlSchema = z.url({ protocol: /^https?$/ });

const languageModelSchema = z.object({
  /** `openai` is any endpoint that speaks the Chat Completions format. */
  COACH_PROVIDER: z.enum(['anthropic', 'openai']),
  COACH_BASE_URL: baseUrlSchema,
  COACH_API_KEY: z.string().min(1),
  COACH_MODEL: z.string().min(1),
});

const transcriptionSchema = z.object({
  TRANSCRIPTION_BASE_URL: baseUrlSchema,
  TRANSCRIPTION_API_KEY: z.string().min(1),
  TRANSCRIPTION_MODEL: z.string().min(1),
});

export const coachConfigSchema = languageModelSchema.extend(transcriptionSchema.shape).partial();
type CoachConfig = z.infer<typeof coachConfigSchema>;

/** Null means that none is configured. */
export interface CoachProviders {
  languageCoach: LanguageCoach | null;
  transcriber: Transcriber | null;
}

function createLanguageModel(config: z.infer<typeof languageModelSchema>): LanguageModel {
  const settings = { baseURL: config.COACH_BASE_URL, apiKey: config.COACH_API_KEY };
  return config.COACH_PROVIDER === 'anthropic'
    ? createAnthropic(settings).messages(config.COACH_MODEL)
    : createOpenAI(settings).chat(config.COACH_MODEL);
}

/** Creates the clients that `config` describes. The consent prompt names each by its host. */
export function createCoachProviders(config: CoachConfig, timeoutMs = PROVIDER_TIMEOUT_MS): CoachProviders {
  const chat = parseConfigGroup(languageModelSchema, config);
  const speech = parseConfigGroup(transcriptionSchema, config);
  return {
    languageCoach:
      chat &&
      createLanguageCoach({
        name: new URL(chat.COACH_BASE_URL).hostname,
        model: createLanguageModel(chat),
        timeoutMs,
      }),
    transcriber:
      speech &&
      createTranscriber({
        name: new URL(speech.TRANSCRIPTION_BASE_URL).hostname,
        model: createOpenAI({
          baseURL: speech.TRANSCRIPTION_BASE_URL,
          apiKey: speech.TRANSCRIPTION_API_KEY,
        }).transcription(speech.TRANSCRIPTION_MODEL),
        timeoutMs,
      }),
  };
}
