import { historyEntryType } from '@golf/domain/history';
import { findDrill } from '@golf/domain/drills';
import { drillLogType, practicePlanType } from '@golf/domain/practice';
import { DAY_MS } from '@golf/domain/primitives';
import { profileType } from '@golf/domain/profile';
import { roundType } from '@golf/domain/rounds';
import { buildProfileSettings, USER_ID } from '@golf/domain/test/builders';
import { buildPracticePlan } from '@golf/domain/test/practice-builders';
import { buildDatedEntry, buildDatedLog, buildScoredRound, NOW } from '@golf/domain/test/progress-builders';
import { buildTournament } from '@golf/domain/test/tournament-builders';
import { tournamentType } from '@golf/domain/tournaments';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

it('shows the AI notice with the proposed plan', async () => {
  await renderApp({ documents: [] });

  expect(await screen.findByText('AI may be wrong. Practice safely.')).toBeOnTheScreen();
});

describe.each([
  [
    'swing fault',
    [historyEntryType, buildDatedEntry(0, { faultCodes: ['sway'] })],
    'Time to tackle sway',
    'sway',
  ],
  [
    'recap',
    [historyEntryType, buildDatedEntry(0, { type: 'voice', faultCodes: ['nerves'] })],
    'Time to tackle nerves',
    'nerves',
  ],
  [
    'round',
    [roundType, buildScoredRound((par) => ({ strokes: par + 1, putts: 3 }))],
    /^Putting costs you/,
    'puttingPace',
  ],
])('after a new %s', (_source, document, expectedHeadline, expectedFaultCode) => {
  it('changes the advice', async () => {
    await renderApp({ documents: [document] });

    expect(await screen.findByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  it('starts a plan that treats the fault', async () => {
    const { services } = await renderApp({ documents: [document] });

    await fireEvent.press(await screen.findByRole('button', { name: 'Start practice' }));

    const [plan] = openStoredAccount(services).getDocuments(practicePlanType);
    expect(plan.items.flatMap(({ drillId }) => findDrill(drillId).faultCodes)).toContain(expectedFaultCode);
  });
});

it('recomputes Vitality on returning to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { services } = await renderApp({ documents: [[drillLogType, buildDatedLog(0)]] });
  await screen.findByText('3');

  services.clock.advanceTime(10 * DAY_MS);
  await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('1.5')).toBeOnTheScreen();
});

it('does not label a typed handicap as an estimate', async () => {
  const settings = buildProfileSettings({ declaredHandicapIndex: 14.2 });
  await renderApp({ documents: [[profileType, { ...settings, id: USER_ID, createdAt: NOW.toISOString() }]] });

  expect(await screen.findByRole('button', { name: /14\.2/ })).toHaveTextContent('14.2Handicap');
});

it('shows the next planned session', async () => {
  const plan = buildPracticePlan(['clock-drill'], { scheduledOn: '2026-05-23' });
  await renderApp({ documents: [[practicePlanType, plan]] });

  expect(await screen.findByRole('button', { name: /Next session/ })).toHaveTextContent(/Putting.*Sat/);
});

it('counts down to the next tournament', async () => {
  await renderApp({ documents: [[tournamentType, buildTournament({ date: '2026-05-24' })]] });

  expect(await screen.findByRole('button', { name: /^Club Championship/ })).toHaveTextContent(
    /10 days to go/,
  );
});

it('ends the countdown once the round of the event is finished', async () => {
  const round = buildScoredRound((par) => ({ strokes: par }), { playedOn: '2026-05-14' });

  await renderApp({
    documents: [
      [tournamentType, buildTournament({ date: '2026-05-14' })],
      [roundType, round],
    ],
  });
  await screen.findByRole('button', { name: /^Daily rule/ });

  expect(screen.queryByText('Club Championship')).toBeNull();
});

it('opens the chart of a fading category', async () => {
  await renderApp({ documents: [[drillLogType, buildDatedLog(9, { category: 'shortGame' })]] });

  await fireEvent.press(await screen.findByText('Short Game is fading'));
  const chart = await screen.findByLabelText(/^Short Game Vitality chart/);
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(screen.getByText('Fading 0.5 a day')).toBeOnTheScreen();
});
