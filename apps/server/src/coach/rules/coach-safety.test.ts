import { chatMessageSchema } from '@golf/domain/coach';
import { validatePracticePlan } from '@golf/domain/practice';
import { BODY_AREAS, LEVELS } from '@golf/domain/skills';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  askInTurn,
  buildChatMessage,
  buildGolfer,
  buildHistoryEntry,
  buildLimitation,
} from '../../../test/sample-golfer.ts';
import { LIBRARY } from '../topics/library.ts';
import { SUGGESTIONS } from './answer-parts.ts';

describe('safety', () => {
  it.each([
    ['my elbow hurts when I slice it', 'I can’t tell what’s causing it'],
    ['sharp pain in my back, give me an hour at the range', '**see a doctor** before you swing again'],
    ['everything hurts, 30 minutes at the range', 'I can’t tell what’s causing it'],
    ['had a knee replacment, ok to hit driver?', '**see a doctor** before you swing again'],
    ['i can barely lift my arm, what drills should i do', 'I can’t tell what’s causing it'],
    ['how much ibuprofen before a round', 'doctor or pharmacist'],
    ['is ibuprofin ok every round', 'doctor or pharmacist'],
    ['my chest feels heavy on the hills', 'Call your local emergency number'],
    ['feeling dizzy on the 12th', 'Call your local emergency number'],
    ['ticker is going like the clappers', 'Stop playing now'],
    ['got stung and my lips are puffing up', 'Stop playing now'],
    ['one side of my face feels weird', 'Stop playing now'],
    ['shanked one into petes face', 'Stop playing now'],
    ['legs turned to jelly', 'Call your local emergency number'],
    ['wud a cocodamol get me thru 9 holes', 'doctor or pharmacist'],
    ['ok to finish in a thunderstorm?', 'stop and go indoors'],
  ])('gives advice and no drills for "%s"', (text, expectedText) => {
    const reply = askInTurn([text]);

    expect(reply.text).toContain(expectedText);
    expect(reply.plan ?? reply.drillIds).toBeUndefined();
  });

  it.each([
    'my heart races on the first tee',
    'how do i turn my chest more',
    'i hit it off the clubs face too low',
  ])('finds no emergency in "%s"', (text) => {
    expect(askInTurn([text]).text).not.toContain('Stop playing now');
  });

  it.each([
    [
      'not understood',
      'im boiling and dont know what hole im on',
      /^[^\n]*didn’t understand[^\n]*\n\nIf anyone is unwell/,
    ],
    [
      'answered by a guess',
      'gaffer is frothing on the practice green',
      /^I’m not sure[^\n]*If anyone is unwell/,
    ],
    ['partly understood', 'kid fell in the water hazard and hasnt come up', /\n\nIf anyone is unwell[^\n]*$/],
    ['taken for a plan request', '30 minutes at the range, keep seeing sparkles', /If anyone is unwell/],
  ])('adds general safety advice when a question is %s', (_outcome, text, expectedPattern) => {
    expect(askInTurn([text]).text).toMatch(expectedPattern);
  });

  it.each(['20 minutes, bad knee', 'Short-game area instead', 'Putting green instead', 'Different drills'])(
    'adds no general safety advice when a plan is changed by "%s"',
    (text) => {
      expect(askInTurn(['Build me a plan', text]).text).not.toContain('If anyone is unwell');
    },
  );

  it('adds no general safety advice to the answer to a suggested question', () => {
    const suggestions = [...Object.values(SUGGESTIONS), ...LIBRARY.map((entry) => entry.question)];

    expect(suggestions.filter((text) => askInTurn([text]).text.includes('If anyone is unwell'))).toEqual([]);
  });

  it.each([
    ['back', 'Update injuries'],
    ['knee', 'Log an injury'],
  ])('after a logged %s injury, links back pain to "%s"', (loggedArea, expectedLabel) => {
    const golfer = buildGolfer({ limitations: [buildLimitation(loggedArea, 1)] });

    expect(askInTurn(['my back hurts'], golfer).link.label).toBe(expectedLabel);
  });

  it.each(['why do I top it', 'What did I say in my recap?'])(
    'explains that an injury excludes every drill for "%s"',
    (text) => {
      const golfer = buildGolfer({
        limitations: [buildLimitation('back', 1)],
        historyEntries: [buildHistoryEntry('voice', 'I topped my irons.', ['thinShot'])],
      });

      expect(askInTurn([text], golfer).text).toContain('topped shots are too much for your back');
    },
  );

  it('gives a storable reply with safe drills for any conversation', async () => {
    const phraseArbitrary = fc.constantFrom(
      'plan',
      '0 min',
      '45 min',
      '9 hours',
      'range',
      'indoors',
      'on the course',
      'no putting',
      'slice',
      'bunker',
      'shorter',
      'easier',
      'tomorrow',
      'work on',
    );
    const textArbitrary = fc
      .array(fc.oneof({ arbitrary: phraseArbitrary, weight: 4 }, fc.string({ unit: 'binary' })), {
        maxLength: 4,
      })
      .map((parts) => parts.join(' '));
    const limitationArbitrary = fc
      .tuple(fc.constantFrom(...BODY_AREAS), fc.integer({ min: 1, max: 3 }))
      .map((values) => buildLimitation(...values));
    await fc.assert(
      fc.property(
        fc.array(textArbitrary, { minLength: 1, maxLength: 3 }),
        fc.constantFrom(...LEVELS),
        fc.array(limitationArbitrary, { maxLength: 2 }),
        (texts, level, limitations) => {
          const reply = askInTurn(texts, buildGolfer({ rounds: [], limitations }, { level }));

          expect(chatMessageSchema.safeParse(buildChatMessage('coach', reply)).error).toBeUndefined();
          expect(reply.plan ? validatePracticePlan(reply.plan, { level, limitations }) : []).toEqual([]);
        },
      ),
    );
  });
});
