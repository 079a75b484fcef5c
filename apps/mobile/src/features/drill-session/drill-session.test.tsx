import { drillLogType, practicePlanType } from '@golf/domain/practice';
import { limitationType } from '@golf/domain/profile';
import { buildDrillLog, buildLimitation, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

async function renderSession({ planOverrides = {}, documents = [] } = {}) {
  const plan = buildPracticePlan(['lag-ladder', 'clock-drill'], planOverrides);
  const { services } = await renderApp({
    url: `/plans/${plan.id}/session`,
    documents: [[practicePlanType, plan], ...documents],
  });
  return {
    services,
    readDocuments: (documentType) => openStoredAccount(services).getDocuments(documentType),
  };
}

async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
}

it('requires a rating before the next drill', async () => {
  await renderSession();

  expect(screen.getByRole('button', { name: 'Next drill' })).toBeDisabled();
});

it('logs a skipped drill without its rating', async () => {
  const { readDocuments } = await renderSession();
  await pressControl('4', 'radio');

  await pressControl('Skip');

  expect(readDocuments(drillLogType)).toMatchObject([{ isSkipped: true, quality: null }]);
});

it('counts the time that passes while the app is suspended', async () => {
  const { services } = await renderSession();
  await pressControl('Start timer, 8:00 left');

  services.clock.advanceTime(150_000);

  expect(await screen.findByText('5:30')).toBeOnTheScreen();
});

it('announces a personal best', async () => {
  await renderSession({ documents: [[drillLogType, buildDrillLog({ drillId: 'lag-ladder', result: 0 })]] });

  await pressControl('Increase result');

  expect(screen.getByText('New best! It was 0')).toBeOnTheScreen();
});

it('keeps the rating of the current drill when finishing early', async () => {
  const { readDocuments } = await renderSession();
  await pressControl('4', 'radio');
  await pressControl('All drills');

  await pressControl('Finish early');

  expect(readDocuments(drillLogType)).toMatchObject([{ drillId: 'lag-ladder', quality: 4 }]);
});

it('returns to a drill that was skipped by mistake', async () => {
  await renderSession();
  await pressControl('Skip');
  await pressControl('All drills');

  await pressControl('Redo Lag ladder');

  expect(screen.getByText('Drill 1 of 2')).toBeOnTheScreen();
});

it('replaces a drill that an injury logged since planning excludes', async () => {
  await renderSession({ documents: [[limitationType, buildLimitation()]] });

  expect(screen.getByText('Replaces Lag ladder, to spare your back.')).toBeOnTheScreen();
});

it('shows a caution when the injury switch was off', async () => {
  await renderSession({
    planOverrides: { ignoresLimitations: true },
    documents: [[limitationType, buildLimitation()]],
  });

  expect(screen.getByText('Caution: this could aggravate your back.')).toBeOnTheScreen();
});
