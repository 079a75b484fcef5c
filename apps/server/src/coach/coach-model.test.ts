import { listEligibleDrills } from '@golf/domain/drills';
import { validatePracticePlan } from '@golf/domain/practice';
import { describe, expect, it } from 'vitest';

import { startLoopbackProvider } from '../../test/loopback-provider.ts';
import { buildGolfer, buildLimitation } from '../../test/sample-golfer.ts';
import { SAMPLE_JPEG, SAMPLE_WAV } from '../../test/sample-media.ts';
import { createLogger } from '../logger.ts';
import { createCoachModel } from './coach-model.ts';
import { createCoachProviders } from './providers/provider-config.ts';

const CONSENT = { hasAiConsent: true };
const MODEL_TEXT = 'Here is a session for you.';
const BACK_DRILL = listEligibleDrills({ level: 'regular', limitations: [], location: 'range' }).find(
  (drill) => drill.contraindications.includes('back'),
);
const BACK_PLAN = {
  title: 'Range session',
  minutes: 20,
  location: 'range',
  items: [{ drillId: BACK_DRILL.id, minutes: 20, reason: 'For your strike.' }],
};
const SWING_OUTCOME = { status: 'done', keyFrames: [{ event: 'top', jpeg: SAMPLE_JPEG }] };
const SWING_REQUEST = { view: 'faceOn', handedness: 'right' };

function buildAnthropicMessage(content: object[], stopReason: string) {
  return {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    content,
    stop_reason: stopReason,
    usage: { input_tokens: 9, output_tokens: 9 },
  };
}

function buildChatCompletion(message: object) {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  };
}

const WIRE_FORMATS = [
  {
    provider: 'anthropic',
    model: 'claude-sonnet-4-5',
    expectedRequest: { path: '/v1/messages', headers: { 'x-api-key': 'test-key' } },
    buildAnswer: (text: string) => buildAnthropicMessage([{ type: 'text', text }], 'end_turn'),
    refusal: buildAnthropicMessage([], 'refusal'),
    rateLimitError: { type: 'error', error: { type: 'rate_limit_error', message: 'Rate limited' } },
  },
  {
    provider: 'openai',
    model: 'gpt-4o',
    expectedRequest: { path: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
    buildAnswer: (content: string) => buildChatCompletion({ content }),
    refusal: buildChatCompletion({ content: null, refusal: 'I cannot assist with that.' }),
    rateLimitError: { error: { type: 'requests', code: 'rate_limit_exceeded', message: 'Rate limited' } },
  },
];

function buildRequest(overrides = {}) {
  return {
    text: '20 minutes at the range',
    conversation: [],
    golfer: buildGolfer({}, CONSENT),
    ...overrides,
  };
}

describe.each(WIRE_FORMATS)(
  '$provider',
  ({ provider, model, expectedRequest, buildAnswer, refusal, rateLimitError }) => {
    function buildResponse(output = {}) {
      return {
        body: buildAnswer(
          JSON.stringify({ text: MODEL_TEXT, sources: [], drillIds: [], plan: null, ...output }),
        ),
      };
    }

    async function startCoach(response = buildResponse(), timeoutMs = undefined) {
      const { baseUrl, requests } = await startLoopbackProvider(response);
      const config = {
        COACH_PROVIDER: provider,
        COACH_BASE_URL: baseUrl,
        COACH_API_KEY: 'test-key',
        COACH_MODEL: model,
      };
      const logLines: string[] = [];
      const logger = createLogger('info', { write: (line) => logLines.push(line) });
      return {
        coach: createCoachModel(createCoachProviders(config, timeoutMs), async () => SWING_OUTCOME, logger),
        requests,
        logLines,
      };
    }

    it('calls the configured endpoint with its key', async () => {
      const { coach, requests } = await startCoach();

      await coach.answerQuestion(buildRequest());

      expect(requests).toMatchObject([expectedRequest]);
    });

    it('returns a valid plan', async () => {
      const { coach } = await startCoach(buildResponse({ plan: BACK_PLAN }));

      expect(await coach.answerQuestion(buildRequest())).toMatchObject({ text: MODEL_TEXT, plan: BACK_PLAN });
    });

    it('shows only evidence that the golfer has', async () => {
      const { coach } = await startCoach(buildResponse({ sources: ['rounds', 'swing'] }));

      expect((await coach.answerQuestion(buildRequest())).evidence).toEqual([
        { kind: 'rounds', label: 'Last 3 rounds' },
      ]);
    });

    it.each([
      ['is not JSON', { body: buildAnswer('{"text": "Here is') }],
      ['has a plan without items', buildResponse({ plan: { title: 'Range session' } })],
      [
        'has an unknown drill',
        buildResponse({ plan: { ...BACK_PLAN, items: [{ drillId: 'invented', minutes: 5, reason: '' }] } }),
      ],
      ['has an overlong plan', buildResponse({ plan: { ...BACK_PLAN, minutes: 10 } })],
    ])('answers by rules when the output %s', async (_description, response) => {
      const { coach } = await startCoach(response);

      expect((await coach.answerQuestion(buildRequest())).text).toContain(
        'Here’s **20 minutes at the range**',
      );
    });

    it.each([
      ['logged', { golfer: buildGolfer({ limitations: [buildLimitation('back', 1)] }, CONSENT) }],
      ['mentioned', { text: '20 minutes at the range, sore back' }],
    ])('replaces a plan that loads a %s injury', async (_description, overrides) => {
      const { coach } = await startCoach(buildResponse({ plan: BACK_PLAN }));

      const { plan } = await coach.answerQuestion(buildRequest(overrides));

      expect(
        validatePracticePlan(plan, { level: 'regular', limitations: [{ area: 'back', severity: 1 }] }),
      ).toEqual([]);
    });

    it('reports a refusal', async () => {
      const { coach } = await startCoach({ body: refusal });

      expect(await coach.answerQuestion(buildRequest())).toEqual({ text: 'The coach can’t help with that.' });
    });

    it('asks for a retry after status 429', async () => {
      const { coach } = await startCoach({ status: 429, body: rateLimitError });

      await expect(coach.answerQuestion(buildRequest())).rejects.toThrow(
        'The coach is busy right now. Try again in a minute.',
      );
    });

    it('logs a failure without the question', async () => {
      const { coach, logLines } = await startCoach({ status: 429, body: rateLimitError });

      await expect(coach.answerQuestion(buildRequest())).rejects.toThrow();

      expect(logLines.join()).toContain('statusCode 429');
      expect(logLines.join()).not.toContain('range');
    });

    it('asks for a retry after the timeout', async () => {
      const { coach } = await startCoach(null, 50);

      await expect(coach.answerQuestion(buildRequest())).rejects.toThrow(
        'The coach took too long to answer. Try again.',
      );
    });

    it.each([null, false])('sends nothing when hasAiConsent is %s', async (hasAiConsent) => {
      const { coach, requests } = await startCoach();

      await coach.answerQuestion(buildRequest({ golfer: buildGolfer({}, { hasAiConsent }) }));
      await coach.analyzeSwing(SWING_REQUEST, { hasAiConsent });

      expect(requests).toEqual([]);
    });

    it('answers an emergency without the model', async () => {
      const { coach } = await startCoach();

      const reply = await coach.answerQuestion(buildRequest({ text: 'my chest feels tight on the 14th' }));

      expect(reply.text).toContain('Call your local emergency number');
    });

    it('adds an opinion of the key frames to a swing', async () => {
      const opinion = { summary: 'A full turn.', faults: [{ code: 'sway', confidence: 0.4 }] };
      const { coach, requests } = await startCoach({ body: buildAnswer(JSON.stringify(opinion)) });

      expect(await coach.analyzeSwing(SWING_REQUEST, CONSENT)).toEqual({ outcome: SWING_OUTCOME, opinion });
      expect(requests[0].body).toContain(SAMPLE_JPEG.toString('base64'));
    });

    it('keeps the measurements when the opinion fails', async () => {
      const { coach } = await startCoach({ status: 429, body: rateLimitError });

      expect(await coach.analyzeSwing(SWING_REQUEST, CONSENT)).toEqual({
        outcome: SWING_OUTCOME,
        opinion: null,
      });
    });
  },
);

describe('transcriber', () => {
  async function startTranscriber(response, timeoutMs = undefined) {
    const { baseUrl, requests } = await startLoopbackProvider(response);
    const config = {
      TRANSCRIPTION_BASE_URL: baseUrl,
      TRANSCRIPTION_API_KEY: 'test-key',
      TRANSCRIPTION_MODEL: 'whisper-1',
    };
    return { transcriber: createCoachProviders(config, timeoutMs).transcriber, requests };
  }

  it('posts the recording for its text', async () => {
    const { transcriber, requests } = await startTranscriber({ body: { text: ' I kept slicing. ' } });

    expect(await transcriber.transcribeAudio(SAMPLE_WAV)).toBe('I kept slicing.');
    expect(requests).toMatchObject([
      { path: '/v1/audio/transcriptions', body: expect.stringContaining('filename="audio.wav"') },
    ]);
  });

  it('asks for a retry after the timeout', async () => {
    const { transcriber } = await startTranscriber(null, 50);

    await expect(transcriber.transcribeAudio(SAMPLE_WAV)).rejects.toThrow('took too long');
  });
});

it('names the missing variable of an incomplete configuration', () => {
  expect(() => createCoachProviders({ COACH_PROVIDER: 'anthropic' })).toThrow('COACH_API_KEY');
});
