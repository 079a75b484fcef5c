import { readFile } from 'node:fs/promises';

import type { CoachProviderNames, SwingOpinion } from '@golf/domain/coach';
import type { Profile } from '@golf/domain/profile';
import type { Logger } from 'pino';

import { HttpError } from '../http/errors.ts';
import type { SwingAnalyzer, SwingOutcome, SwingRequest } from '../swings/swing-analyzer.ts';
import type { ChatReply, ChatRequest } from './chat-request.ts';
import { parseQuestion } from './language/question.ts';
import { ProviderError } from './providers/provider-call.ts';
import type { CoachProviders } from './providers/provider-config.ts';
import { answerByRules } from './rules/rule-based-coach.ts';
import { answerHazard } from './rules/safety-answers.ts';

type Consent = Pick<Profile, 'hasAiConsent'>;

/** The only path to an outside AI provider. Nothing is sent to one unless `hasAiConsent` is true. */
export interface CoachModel {
  providerNames: CoachProviderNames;
  /** Throws an `HttpError` with a retry message when the provider fails or exceeds its timeout. */
  answerQuestion(request: ChatRequest): Promise<ChatReply>;
  /** `opinion` is null without a provider or consent, and when the provider fails. */
  analyzeSwing(
    request: SwingRequest,
    consent: Consent,
  ): Promise<{ outcome: SwingOutcome; opinion: SwingOpinion | null }>;
  /** Throws an `HttpError` without a provider or consent, and when the provider fails. */
  transcribeRecording(audioPath: string, consent: Consent): Promise<string>;
}

export function createCoachModel(
  { languageCoach, transcriber }: CoachProviders,
  measureSwing: SwingAnalyzer,
  logger: Logger,
): CoachModel {
  function logAndRethrow(error: unknown): never {
    if (error instanceof ProviderError) logger.warn({ reason: error.reason }, 'coach provider failed');
    throw error;
  }

  return {
    providerNames: { chat: languageCoach?.name ?? null, transcription: transcriber?.name ?? null },

    async answerQuestion(request) {
      const question = parseQuestion(request);
      if (!languageCoach || !request.golfer.profile.hasAiConsent) return answerByRules(question);
      return (
        answerHazard(question) ??
        (await languageCoach.answerQuestion(question).catch(logAndRethrow)) ??
        answerByRules(question)
      );
    },

    async analyzeSwing(request, { hasAiConsent }) {
      const outcome = await measureSwing(request);
      if (!languageCoach || !hasAiConsent || outcome.status !== 'done') return { outcome, opinion: null };
      // The measurements stand without the opinion.
      const opinion = await languageCoach
        .readKeyFrames(outcome.keyFrames, request)
        .catch(logAndRethrow)
        .catch(() => null);
      return { outcome, opinion };
    },

    async transcribeRecording(audioPath, { hasAiConsent }) {
      if (!transcriber)
        throw new HttpError(
          409,
          'transcriptionUnavailable',
          'Recordings can’t be transcribed here. Type your recap instead.',
        );
      if (!hasAiConsent)
        throw new HttpError(
          403,
          'consentRequired',
          'Allow the AI coach to hear your recording, or type your recap instead.',
        );
      return transcriber.transcribeAudio(await readFile(audioPath)).catch(logAndRethrow);
    },
  };
}
