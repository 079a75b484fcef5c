import { drillLogType, practicePlanType } from '@golf/domain/practice';
import { buildDrillLog, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

async function openCorrection(logOverrides) {
  const plan = buildPracticePlan(['clock-drill'], {
    status: 'done',
    completedAt: '2026-05-10T09:00:00.000Z',
  });
  const log = buildDrillLog({ planId: plan.id, ...logOverrides });
  const { services } = await renderApp({
    url: `/plans/${plan.id}`,
    documents: [
      [practicePlanType, plan],
      [drillLogType, log],
    ],
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Correct Clock drill' }));
  return { log, readLogs: () => openStoredAccount(services).getDocuments(drillLogType) };
}

async function saveRating(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));
}

it('corrects only the rating of a drill in a finished plan', async () => {
  const { log, readLogs } = await openCorrection({ quality: 2 });

  await saveRating('5');

  expect(readLogs()).toEqual([{ ...log, quality: 5 }]);
});

it('completes a skipped drill when it is rated', async () => {
  const { readLogs } = await openCorrection({ isSkipped: true, quality: null, result: null });

  await saveRating('3');

  expect(readLogs()).toMatchObject([{ isSkipped: false, quality: 3 }]);
});

it('does not compare a corrected count with itself', async () => {
  await openCorrection({ result: 4 });

  await fireEvent.press(screen.getByRole('button', { name: 'Increase result' }));

  expect(screen.getByText(/^Target \d+$/)).toBeOnTheScreen();
});
