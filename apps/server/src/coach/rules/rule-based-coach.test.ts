import { findDrill } from '@golf/domain/drills';
import { validatePracticePlan } from '@golf/domain/practice';
import { COACH_STYLES } from '@golf/domain/profile';
import { finishRound } from '@golf/domain/rounds';
import { createStandardClubs } from '@golf/domain/strategy';
import { applyToRound, buildGroupRound } from '@golf/domain/test/group-builders';
import { describe, expect, it } from 'vitest';

import { askInTurn, buildGolfer, buildHistoryEntry, buildTournament } from '../../../test/sample-golfer.ts';
import { LIBRARY } from '../topics/library.ts';
import { localizeText } from './answer-parts.ts';

const GOLFER = buildGolfer();

function listSkillDrills({ plan }) {
  return plan.items.map((item) => findDrill(item.drillId)).filter((drill) => drill.kind === 'skill');
}

describe('the golfer’s data', () => {
  it.each([
    ['What should I work on?', 'You three-putted 27 of 54 greens'],
    ['Review my last round', 'You shot **90 (+18)** for 18 holes at Pine Hollow on May 10'],
    ['Get me ready for my next round', 'Learn the pace on the practice green'],
    ['how many putts do I average', '**45.0** per 18 holes'],
    ['what does GIR mean', 'You’re at **50%**'],
    ['explain vitality', 'A round adds 5 to every category, up to 79'],
    ['whats my hcp', 'from the best 1 of your last 3 scores'],
    ['where am I losing shots', '**Strokes lost**'],
    ['my putting is awful', 'I rank **putting** number 1'],
    ['why?', '**Your top three**'],
    ['am I improving?', 'I need four rounds'],
  ])('answers "%s"', (text, expectedText) => {
    expect(askInTurn([text]).text).toContain(expectedText);
  });

  it.each([
    ['swing', 'What did my last swing show?'],
    ['voice', 'Go through my last recap'],
    ['lessonNote', 'what did my pro tell me'],
  ])('discusses the latest %s entry', (type, text) => {
    const golfer = buildGolfer({
      historyEntries: [buildHistoryEntry(type, 'Hips slid going back.', ['sway'])],
    });

    expect(askInTurn([text], golfer).text).toMatch(/2 days ago: “?Hips slid going back.*A sway is/s);
  });

  it.each([
    ['Review my last round', { label: 'Greens', value: '9/18', bar: { fraction: 0.5 } }],
    ['explain vitality', { label: 'Putting', value: '15' }],
    ['show my stats', { label: 'Three-putts', value: '9.0' }],
  ])('shows figures for "%s"', (text, expectedFigure) => {
    expect(askInTurn([text]).figures).toContainEqual(expect.objectContaining(expectedFigure));
  });

  it('attaches the strokes lost that it describes', () => {
    expect(askInTurn(['where am I losing shots']).strokesLost).toEqual(GOLFER.diagnosis.strokesLost);
  });

  it('invents no round for a new golfer', () => {
    expect(askInTurn(['Review my last round'], buildGolfer({ rounds: [] })).text).toContain(
      'You haven’t finished a round',
    );
  });

  it('cites the recap that mentioned a fault', () => {
    const golfer = buildGolfer({ historyEntries: [buildHistoryEntry('voice', 'Sliced it.', ['slice'])] });

    expect(askInTurn(['Why do I slice?'], golfer).evidence).toEqual([{ kind: 'note', label: 'Your recap' }]);
  });
});

describe('the bag', () => {
  const clubs = createStandardClubs(150);

  it.each([
    ['how far do i hit my 8i', 'Your 8 iron goes **140 yd**'],
    ['how far do i hit my five wood', 'it would go about **205 yd**'],
    ['what club from 155', 'take your **6 iron**, which goes 160 yd'],
    ['what club from 137m', 'From 150 yd, take your **7 iron**'],
    ['what club do i hit from 280 yards', '280 yd is beyond your **driver**'],
  ])('answers "%s"', (text, expectedText) => {
    expect(askInTurn([text], buildGolfer({ clubs })).text).toContain(expectedText);
  });

  it('reads a bare distance in the golfer’s unit', () => {
    const golfer = buildGolfer({ clubs }, { distanceUnit: 'meters' });

    expect(askInTurn(['what club from 135'], golfer).text).toContain('**7 iron**, which goes 137 m');
  });

  it('invents no distance without a bag', () => {
    expect(askInTurn(['how far do i hit my 7 iron']).text).toContain('I don’t have your club distances');
  });
});

describe('tournaments', () => {
  it('counts down to the soonest one', () => {
    const tournaments = [buildTournament({ name: 'Fall Cup', date: '2026-09-01' }), buildTournament()];

    expect(askInTurn(['when is my tournament'], buildGolfer({ tournaments })).text).toContain(
      '**Club Championship** is on May 30, in about',
    );
  });

  it('ignores one that has passed', () => {
    const golfer = buildGolfer({ tournaments: [buildTournament({ date: '2026-05-10' })] });

    expect(askInTurn(['when is my tournament'], golfer).text).toContain('no upcoming tournament');
  });
});

describe('plans', () => {
  it('builds one from a sentence', () => {
    const { plan } = askInTurn(['half an hour indoors, bad knee']);

    expect(plan).toMatchObject({ minutes: 30, location: 'indoor' });
    expect(
      validatePracticePlan(plan, { level: 'regular', limitations: [{ area: 'knee', severity: 1 }] }),
    ).toEqual([]);
  });

  it.each([
    ['make it shorter', { minutes: 20, location: 'indoor' }],
    ['Make it longer', { minutes: 40, location: 'indoor' }],
    ['actually I only have 15 min', { minutes: 15, location: 'indoor' }],
    ['backyard instead', { minutes: 30, location: 'backyard' }],
  ])('revises one with "%s"', (text, expectedPlan) => {
    expect(askInTurn(['half an hour indoors', text]).plan).toMatchObject(expectedPlan);
  });

  it('keeps a mentioned injury in a revision', () => {
    expect(askInTurn(['an hour at the range, bad knee', 'make it shorter']).text).toContain(
      'loads your knee',
    );
  });

  it('drops an excluded category', () => {
    const reply = askInTurn(['half an hour indoors', 'no putting']);

    expect(listSkillDrills(reply).map((drill) => drill.category)).not.toContain('putting');
  });

  it.each(['Build a plan for that', 'yes'])('builds one for the previous topic after "%s"', (text) => {
    const reply = askInTurn(['Why do I slice?', text]);

    expect(listSkillDrills(reply)[0].faultCodes).toContain('slice');
  });

  it('follows a new recap', () => {
    const golfer = buildGolfer({
      rounds: [],
      historyEntries: [buildHistoryEntry('voice', 'Shanked it.', ['shank'])],
    });

    expect(listSkillDrills(askInTurn(['20 minutes at the range'], golfer))[0].faultCodes).toContain('shank');
  });

  it('explains the limit on minutes', () => {
    expect(askInTurn(['5 hours at the range']).text).toContain('A plan runs from 10 to 120 minutes');
  });
});

describe('topics', () => {
  it('answers the question of every library entry with that entry', () => {
    const missedEntries = LIBRARY.filter(
      (entry) =>
        !askInTurn([entry.question]).text.includes(localizeText(entry.summary ?? entry.text, GOLFER.profile)),
    );

    expect(missedEntries.map((entry) => entry.question)).toEqual([]);
  });

  it('mirrors directions for a left-hander', () => {
    expect(askInTurn(['Why do I slice?'], buildGolfer({}, { handedness: 'left' })).text).toContain(
      'A slice curves left',
    );
  });

  it('uses the golfer’s distance unit', () => {
    expect(askInTurn(['bunkers'], buildGolfer({}, { distanceUnit: 'meters' })).text).toMatch(
      /enter 5\scm behind/,
    );
  });

  it('admits what it does not understand', () => {
    expect(askInTurn(['who won the election']).text).toMatch(/I didn’t understand.*Build a plan/s);
  });
});

describe('a recap', () => {
  function askAboutRecap(recapText: string) {
    const golfer = buildGolfer({ historyEntries: [buildHistoryEntry('voice', recapText, ['slice'])] });
    return askInTurn(['What did I say in my recap?'], golfer);
  }

  it('that reports pain links to the injury log', () => {
    expect(askAboutRecap('Sliced it all day. My back was sore by the end.').link.label).toBe('Log an injury');
  });

  it('that reports pain gets only drills that do not load the painful area', () => {
    const { drillIds } = askAboutRecap('Sliced it all day. My back was sore by the end.');

    expect(drillIds).toEqual(['face-check', 'grip-builder']);
  });

  it.each([
    'Putting was great today, but I kept slicing the driver on the back nine.',
    'Missed from three feet twice. The slice hurt my score.',
    'My hips were sliding and I sliced it.',
  ])('reports no pain in "%s"', (recapText) => {
    expect(askAboutRecap(recapText).link).toBeUndefined();
  });
});

describe('games', () => {
  function buildSkinsGolfer(firstHoleStrokes: number[]) {
    const round = buildGroupRound({
      game: { format: 'skins' },
      holes: [firstHoleStrokes, ...Array(17).fill(firstHoleStrokes.map(() => 4))],
    });
    return buildGolfer({ rounds: [applyToRound(round, finishRound, { status: 'finished' })] });
  }

  it.each([
    [[3, 4], 'Skins: you won, with 1 skin'],
    [[4, 3], 'Skins: you lost, with 0 skins'],
    [[4, 3, 4], 'Skins: you tied for 2nd of 3, with 0 skins'],
  ])('reports the result after a deciding hole of %j', (firstHoleStrokes, expectedText) => {
    const reply = askInTurn(['How many skins did I win?'], buildSkinsGolfer(firstHoleStrokes));

    expect(reply.text).toContain(expectedText);
  });

  it('omits the name of a friend who won', () => {
    expect(askInTurn(['Review my last round'], buildSkinsGolfer([4, 3])).text).not.toContain('Bob');
  });
});

describe('follow-ups', () => {
  it('builds a plan for the swing fault after "how do i fix that"', () => {
    const golfer = buildGolfer({ historyEntries: [buildHistoryEntry('swing', 'Sway.', ['sway'])] });

    const reply = askInTurn(['what did my swing show', 'how do i fix that'], golfer);

    expect(listSkillDrills(reply)[0].faultCodes).toContain('sway');
  });

  it.each(['dumb it down', 'eh? simpler pls'])('shortens the previous lesson after "%s"', (text) => {
    expect(askInTurn(['Why do I slice?', text]).text).toContain('**In short**\nA slice curves right');
  });

  it('keeps the subject of the question that it continues', () => {
    expect(askInTurn(['Why do I slice?', 'even on sundays']).text).toContain('A slice curves right');
  });
});

describe('styles', () => {
  const askInEachStyle = (text: string) =>
    COACH_STYLES.map((coachStyle) => askInTurn([text], buildGolfer({}, { coachStyle })));

  it.each(['Build me a plan', 'show my stats', 'How does Stableford work?'])(
    'change the answer to "%s"',
    (text) => {
      expect(new Set(askInEachStyle(text).map((reply) => reply.text)).size).toBe(4);
    },
  );

  it('share no paragraph of a lesson', () => {
    const paragraphs = askInEachStyle('Why do I slice?').flatMap((reply) => reply.text.split('\n\n'));

    expect(new Set(paragraphs).size).toBe(16);
  });

  it('leave the advice of a lesson unchanged', () => {
    for (const reply of askInEachStyle('Why do I slice?'))
      expect(reply.text).toContain('Fix the face first.');
  });

  it('leave the plan unchanged', () => {
    expect(new Set(askInEachStyle('Build me a plan').map((reply) => JSON.stringify(reply.plan))).size).toBe(
      1,
    );
  });

  it('leave safety advice unchanged', () => {
    expect(new Set(askInEachStyle('my wrist hurts').map((reply) => reply.text)).size).toBe(1);
  });
});
