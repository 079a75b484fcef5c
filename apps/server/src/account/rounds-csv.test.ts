import { buildCourse, buildLiveRound, USER_ID } from '@golf/domain/test/builders';
import { expect, it } from 'vitest';

import { CSV_HEADER, formatRoundsCsv } from './rounds-csv.ts';

function formatDataLines(round) {
  return formatRoundsCsv([round], USER_ID, 1).trimEnd().split('\r\n');
}

it('writes a hole with its inferred stats', () => {
  expect(formatDataLines(buildLiveRound([{ strokes: 4, putts: 1, fairway: 'left' }]))[0]).toBe(
    '1,"2026-05-14","Pine Hollow","White","live",1,4,362,"yards",9,4,no,1,,"left",no,yes,,',
  );
});

it('writes one row for a round entered as a total', () => {
  const round = buildLiveRound();

  expect(
    formatDataLines({ ...round, players: [{ ...round.players[0], status: 'finished', totalStrokes: 91 }] }),
  ).toEqual(['1,"2026-05-14","Pine Hollow","White","finished",,72,,,,91,,,,,,,,']);
});

it('keeps the distances of a card in meters', () => {
  const round = buildLiveRound([], { course: buildCourse({ distanceUnit: 'meters' }) });

  expect(formatDataLines(round)[0]).toContain(',362,"meters",');
});

it.each([
  ['yards', 'medium', '"6–12 ft"'],
  ['meters', 'medium', '"2–4 m"'],
  ['meters', 'lag', '"9+ m"'],
])('writes, for a card in %s, a %s first putt as %s', (distanceUnit, firstPuttLength, expectedCell) => {
  const round = buildLiveRound([{ putts: 2, firstPuttLength }], { course: buildCourse({ distanceUnit }) });

  expect(formatDataLines(round)[0].split(',').at(-1)).toBe(expectedCell);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['\t=1', `"'\t=1"`],
  ['＝1', `"'＝1"`],
  ['The "Old", Course', '"The ""Old"", Course"'],
])('keeps the course name %j as text', (name, expectedCell) => {
  expect(formatDataLines(buildLiveRound([], { course: buildCourse({ name }) }))[0]).toContain(
    `,${expectedCell},`,
  );
});

it('starts the headings with a byte order mark', () => {
  expect(CSV_HEADER).toMatch(/^\uFEFF"Round","Date"/);
});
