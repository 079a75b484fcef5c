import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildDrillLog } from '../../test/practice-builders.ts';
import { buildTotalRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { validatePracticePlan } from '../practice/index.ts';
import { BODY_AREAS, PRACTICE_LOCATIONS } from '../skills/index.ts';
import { findGlossaryEntries, parseLessonText } from './glossary.ts';
import { confirmMilestone, isLoopActive, setLoopActive } from './loop.ts';
import { findMilestone, MILESTONES } from './milestones.ts';
import { buildMilestonePlan, computeStarterProgress, findNextMilestone } from './starter-progress.ts';

const context = { userId: USER_ID, occurredAt: '2026-05-10T09:00:00.000Z' };
const beginnerRequest = {
  level: 'beginner',
  limitations: [],
  location: 'course',
  minutes: 20,
  priorities: [],
};

function computeProgress(activity) {
  return computeStarterProgress({
    loops: [],
    drillLogs: [],
    finishedRounds: [],
    limitations: [],
    ...activity,
  });
}

function listCompletedIds(activity) {
  return computeProgress(activity)
    .filter(({ isComplete }) => isComplete)
    .map(({ milestone }) => milestone.id);
}

describe('completion', () => {
  it.each([
    ['one of two drills', [{ drillId: 'grip-builder' }], []],
    ['both drills', [{ drillId: 'grip-builder' }, { drillId: 'face-check' }], ['grip']],
    ['a skipped drill', [{ drillId: 'grip-builder' }, { drillId: 'face-check', isSkipped: true }], []],
  ])('follows from logs of %s', (_name, logs, expectedIds) => {
    expect(listCompletedIds({ drillLogs: logs.map(buildDrillLog) })).toEqual(expectedIds);
  });

  it('completes the first nine from a finished round', () => {
    expect(listCompletedIds({ finishedRounds: toFinishedRounds(buildTotalRound(120)) })).toEqual([
      'first-nine',
    ]);
  });

  it('does not count a scramble as the first nine', () => {
    const [round] = toFinishedRounds(buildTotalRound(80));

    expect(listCompletedIds({ finishedRounds: [{ ...round, isScramble: true }] })).toEqual([]);
  });

  it('stores a repeated confirmation once', () => {
    const loop = ['pace', 'grip', 'pace'].reduce(
      (document, milestoneId) => confirmMilestone.applyChange(document, { milestoneId }, context),
      null,
    );

    expect(loop.confirmedMilestoneIds).toEqual(['pace', 'grip']);
  });

  it.each([
    ['first-nine', 'Score nine holes'],
    ['unknown', 'isn’t in the Starter Loop'],
  ])('rejects a confirmation of %s', (milestoneId, expectedMessage) => {
    expect(() => confirmMilestone.applyChange(null, { milestoneId }, context)).toThrow(expectedMessage);
  });
});

describe('with a mildly sore back', () => {
  const limitations = [{ area: 'back', severity: 1 }];

  it.each(['grip', 'first-putts', 'long-putts', 'first-chips', 'stance'])(
    'completes %s from its own plan',
    (milestoneId) => {
      const { items } = buildMilestonePlan(findMilestone(milestoneId), { ...beginnerRequest, limitations });
      const drillLogs = items.map(({ drillId }) => buildDrillLog({ drillId }));

      expect(listCompletedIds({ drillLogs, limitations })).toEqual([milestoneId]);
    },
  );

  it('keeps a completion from substitute drills after recovery', () => {
    const drillLogs = ['tension-dial', 'stand-up-putts'].map((drillId) => buildDrillLog({ drillId }));

    expect(listCompletedIds({ drillLogs })).toEqual(['first-putts']);
  });

  it('holds the milestones that need a swing', () => {
    const heldEntries = computeProgress({ limitations }).filter(({ conflicts }) => conflicts.length > 0);

    expect(heldEntries.map(({ milestone }) => milestone.id)).toEqual([
      'half-swings',
      'tee-shots',
      'sand',
      'first-nine',
    ]);
  });

  it('selects the next milestone that is not on hold', () => {
    const loops = [{ confirmedMilestoneIds: ['grip', 'first-putts', 'long-putts', 'first-chips', 'stance'] }];

    expect(findNextMilestone(computeProgress({ loops, limitations })).milestone.id).toBe('etiquette');
  });
});

describe('activation', () => {
  it.each([
    ['beginner', true],
    ['casual', false],
  ])('defaults for a %s to %s', (level, expected) => {
    expect(isLoopActive([], 'starter', level)).toBe(expected);
  });

  it('follows a beginner’s choice to hide the loop', () => {
    const loop = setLoopActive.applyChange(null, { kind: 'starter', isActive: false }, context);

    expect(isLoopActive([loop], 'starter', 'beginner')).toBe(false);
  });
});

describe('plans', () => {
  it.each(MILESTONES)('give a healthy beginner every drill of $id', (milestone) => {
    const { items } = buildMilestonePlan(milestone, beginnerRequest);

    expect(items.map(({ drillId }) => drillId)).toEqual([milestone.warmUpId, ...milestone.drillIds]);
  });

  it('are valid for any location and injuries', async () => {
    const limitationArbitrary = fc.record({
      area: fc.constantFrom(...BODY_AREAS),
      severity: fc.integer({ min: 1, max: 3 }),
    });
    await fc.assert(
      fc.property(
        fc.constantFrom(...MILESTONES),
        fc.constantFrom(...PRACTICE_LOCATIONS),
        fc.array(limitationArbitrary, { maxLength: 3 }),
        (milestone, location, limitations) => {
          const request = { ...beginnerRequest, location, limitations };

          expect(validatePracticePlan(buildMilestonePlan(milestone, request), request)).toEqual([]);
        },
      ),
    );
  });
});

it.each([
  ['Set two tees outside your lead foot.', ['lead', 'tee']],
  ['Then drop a ball on the line.', []],
  ['Make a steep, partial swing.', []],
])('finds the glossary terms of “%s”', (drillText, expectedTerms) => {
  expect(findGlossaryEntries(drillText).map(({ term }) => term)).toEqual(expectedTerms);
});

describe('lesson text', () => {
  it.each(MILESTONES)('defines every bracketed term of $id', ({ lesson }) => {
    const lessonText = lesson.map(({ text }) => text).join(' ');

    const definedTerms = parseLessonText(lessonText)
      .filter(({ entry }) => entry)
      .map(({ text }) => `[${text}]`);

    expect(definedTerms).toEqual(lessonText.match(/\[.+?]/g));
  });

  it('loses nothing except brackets', async () => {
    const removeBrackets = (text) => text.replace(/[[\]]/g, '');
    await fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('[', ']', 'par', 's', ' ') }), (lessonText) => {
        const parsedText = parseLessonText(lessonText)
          .map(({ text }) => text)
          .join('');

        expect(removeBrackets(parsedText)).toBe(removeBrackets(lessonText));
      }),
    );
  });
});
