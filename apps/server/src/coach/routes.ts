import {
  askCoachEndpoint,
  clearChatEndpoint,
  coachProvidersEndpoint,
  transcribeRecapEndpoint,
} from '@golf/domain/coach';
import { MAX_HISTORY_TEXT_LENGTH } from '@golf/domain/history';
import { HOUR_MS } from '@golf/domain/primitives';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { enforceRateLimit } from '../http/rate-limit.ts';
import { requireFilePath } from '../media/send-media-file.ts';
import { requireMember } from '../membership/require-member.ts';
import { askCoach, deleteMessages } from './chat.ts';
import { requireProfile } from './golfer-context.ts';

const TRANSCRIPTION_LIMIT = { name: 'transcription', maxCount: 15, windowMs: HOUR_MS };

export function registerCoachRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, coachModel, documentStore, mediaStore } = context;

  addEndpoint(app, askCoachEndpoint, async (question, request) => {
    const { userId } = await requireMember(context, request);
    await askCoach(context, userId, question);
    return {};
  });

  addEndpoint(app, clearChatEndpoint, async (_body, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    await documentStore.runTransaction((transaction) => deleteMessages(transaction, userId, 0));
    return {};
  });

  addEndpoint(app, coachProvidersEndpoint, async (_body, request) => {
    await authenticator.authenticateRequest(request);
    return coachModel.providerNames;
  });

  addEndpoint(app, transcribeRecapEndpoint, async ({ mediaKey }, request) => {
    const { userId } = await requireMember(context, request);
    const audioPath = requireFilePath(mediaStore, { userId, mediaKey });
    await enforceRateLimit(context, TRANSCRIPTION_LIMIT, userId);
    const text = await coachModel.transcribeRecording(audioPath, await requireProfile(documentStore, userId));
    return { text: text.slice(0, MAX_HISTORY_TEXT_LENGTH) };
  });
}
