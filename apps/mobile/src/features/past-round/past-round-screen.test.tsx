import { courseCardType } from '@golf/domain/courses';
import { roundType } from '@golf/domain/rounds';
import { buildCourse, buildTeeSet } from '@golf/domain/test/builders';
import { buildCourseCard } from '@golf/domain/test/course-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

async function openScreen(card = buildCourseCard(), url = '/past-round') {
  const { services } = await renderApp({
    url,
    documents: [[courseCardType, card]],
  });
  return { listStoredRounds: () => openStoredAccount(services).getDocuments(roundType) };
}

async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await fireEvent.press(await screen.findByLabelText(label));
}

async function submitTotal(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Total strokes'), text);
  await pressControls('Save round');
}

it('saves a total typed with surrounding spaces', async () => {
  const { listStoredRounds } = await openScreen();

  await submitTotal(' 91 ');

  await screen.findByLabelText('Done');
  expect(listStoredRounds()).toMatchObject([{ players: [{ totalStrokes: 91 }] }]);
});

it('saves the round on the playedOn parameter', async () => {
  const { listStoredRounds } = await openScreen(buildCourseCard(), '/past-round?playedOn=2026-05-09');

  await submitTotal('91');

  await screen.findByLabelText('Done');
  expect(listStoredRounds()).toMatchObject([{ playedOn: '2026-05-09' }]);
});

it.each([
  ['45', 'For 18 holes, enter 58 to 270.'],
  ['90.5', 'Enter your total strokes, like 90.'],
  ['', 'Enter your total strokes, like 90.'],
])('explains why a total of "%s" is refused', async (text, expectedMessage) => {
  await openScreen();

  await submitTotal(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('removes the round on Undo', async () => {
  const { listStoredRounds } = await openScreen();
  await submitTotal('91');

  await pressControls('Undo');

  expect(listStoredRounds()).toEqual([]);
});

it('saves a back nine entered by hole', async () => {
  const { listStoredRounds } = await openScreen();

  await pressControls('Back 9', 'Enter hole by hole', ...Array(7).fill(/^5,/));
  await pressControls('11+, More', /^12,/, 'X, Pickup', 'Save round');

  expect(listStoredRounds()).toMatchObject([
    {
      playOrder: [10, 11, 12, 13, 14, 15, 16, 17, 18],
      scores: [...Array(7).fill({ strokes: 5 }), { strokes: 12 }, { isPickedUp: true }],
    },
  ]);
});

it('shows a typed total against par', async () => {
  await openScreen();

  await fireEvent.changeText(await screen.findByLabelText('Total strokes'), '91');

  expect(screen.getByText('+19 to par')).toBeOnTheScreen();
});

it('counts a pickup in the running total as par + 5 without a handicap', async () => {
  await openScreen();

  await pressControls('Enter hole by hole', 'X, Pickup', '5, Par');

  expect(screen.getByText('14 strokes · +5')).toBeOnTheScreen();
});

it('defaults to the middle tees on a course without a round', async () => {
  const teeSets = ['Blue', 'White', 'Red'].map((name) => buildTeeSet({ name }));

  await openScreen(buildCourseCard({ course: buildCourse({ teeSets }) }));

  expect(await screen.findByRole('radio', { name: /White/ })).toBeChecked();
});
