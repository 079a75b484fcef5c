import { stageAttemptType } from '@golf/domain/loops';
import { practicePlanType } from '@golf/domain/practice';
import { limitationType } from '@golf/domain/profile';
import { buildAttempt } from '@golf/domain/test/loop-builders';
import { buildLimitation } from '@golf/domain/test/practice-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

const SCORING_URL = '/loops/break90/short-putts/scoring';

async function pressControls(...labels) {
  for (const label of labels) await fireEvent.press(screen.getByLabelText(label));
}

it('explains a golf term on a tap', async () => {
  await renderApp({ url: '/loops/starter/sand' });

  await fireEvent.press(screen.getByRole('link', { name: 'bunker' }));

  expect(screen.getByText('A hollow filled with sand.')).toBeOnTheScreen();
});

it('undoes a ball of the previous test', async () => {
  await renderApp({ url: SCORING_URL });

  await pressControls(...Array(10).fill('Holed'), 'Next: Par savers', 'Undo last ball');

  expect(screen.getByLabelText('9 made, 0 missed, of 10')).toBeOnTheScreen();
});

it('keeps an attempt that ends early', async () => {
  const { services } = await renderApp({ url: SCORING_URL });

  await pressControls('Holed', 'Missed', 'End early', 'End attempt');

  expect(openStoredAccount(services).getDocuments(stageAttemptType)).toMatchObject([
    { results: [{ outcomes: [true, false] }, { outcomes: [] }] },
  ]);
});

it('replaces the scoring buttons when an injury rules the stage out', async () => {
  await renderApp({ url: SCORING_URL, documents: [[limitationType, buildLimitation({ area: 'neck' })]] });

  expect(screen.getByText(/could aggravate your neck/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Holed')).toBeNull();
});

it('offers upright putting for a sore back', async () => {
  await renderApp({ url: SCORING_URL, documents: [[limitationType, buildLimitation()]] });

  expect(screen.getByText(/^Spare your back. Stand tall/)).toBeOnTheScreen();
});

it('opens the next stage from the list of loops', async () => {
  await renderApp({ url: '/loops' });

  await fireEvent.press(screen.getByText('Hole the short ones'));

  expect(screen.getByRole('button', { name: 'Start the test' })).toBeOnTheScreen();
});

it('saves a plan for a test that fell short', async () => {
  const attempt = buildAttempt(3, [-2]);
  const { services } = await renderApp({
    url: `/loops/attempts/${attempt.id}`,
    documents: [[stageAttemptType, attempt]],
  });

  await pressControls('See my plan');

  const [plan] = openStoredAccount(services).getDocuments(practicePlanType);
  expect(plan.items.map(({ reason }) => reason)).toContainEqual(
    expect.stringContaining('Chip and putt: you made 2 and needed 4.'),
  );
});

it('has no share card for a failed attempt', async () => {
  const attempt = buildAttempt(1, [-1]);

  await renderApp({ url: `/share/stage/${attempt.id}`, documents: [[stageAttemptType, attempt]] });

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
