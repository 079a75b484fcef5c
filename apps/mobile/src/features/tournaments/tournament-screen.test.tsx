import { practicePlanType } from '@golf/domain/practice';
import { roundType } from '@golf/domain/rounds';
import { buildPracticePlan } from '@golf/domain/test/practice-builders';
import { buildScoredRound } from '@golf/domain/test/progress-builders';
import { buildTournament } from '@golf/domain/test/tournament-builders';
import { tournamentType } from '@golf/domain/tournaments';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

function renderTournament(tournament, ...documents) {
  return renderApp({
    url: `/tournaments/${tournament.id}`,
    documents: [[tournamentType, tournament], ...documents],
  });
}

describe('Tournament Prep', () => {
  it('schedules the day selected on the calendar', async () => {
    const { services } = await renderTournament(buildTournament());
    await fireEvent.press(await screen.findByRole('radio', { name: 'Wednesday, Jun 10, Taper' }));

    await fireEvent.press(screen.getByRole('button', { name: 'Add to Practice' }));

    expect(openStoredAccount(services).getDocuments(practicePlanType)).toMatchObject([
      { title: 'Light tune-up', scheduledOn: '2026-06-10' },
    ]);
  });

  it('pages a long schedule by five weeks', async () => {
    await renderTournament(buildTournament({ date: '2027-05-14' }));

    await fireEvent.press(await screen.findByRole('button', { name: 'Later weeks' }));

    expect(screen.getByText('Jun 14 to Jul 18')).toBeOnTheScreen();
  });

  it.each([
    ['a past event', '2026-05-10'],
    ['an event finished today', '2026-05-14'],
  ])('shows the score of %s', async (_description, date) => {
    const round = buildScoredRound(() => ({ strokes: 5 }), { playedOn: date });

    await renderTournament(buildTournament({ date, savedOn: '2026-05-01' }), [roundType, round]);

    expect(await screen.findByRole('heading', { name: 'You shot 90 (+18)' })).toBeOnTheScreen();
  });

  it('leaves the event out of the earlier average on a dreaded hole', async () => {
    const courseCardId = crypto.randomUUID();

    await renderTournament(
      buildTournament({ date: '2026-05-10', savedOn: '2026-05-01', courseCardId, dreadedHoles: [1] }),
      [roundType, buildScoredRound(() => ({ strokes: 6 }), { courseCardId, playedOn: '2026-05-03' })],
      [roundType, buildScoredRound(() => ({ strokes: 4 }), { courseCardId, playedOn: '2026-05-10' })],
    );

    expect(await screen.findByText('You averaged 6.0 before')).toBeOnTheScreen();
  });

  it.each([
    ['deletes', 'planned', 0],
    ['keeps', 'inProgress', 1],
    ['keeps', 'done', 1],
  ])('%s a session with status %s when its tournament is deleted', async (_effect, status, expectedCount) => {
    const tournament = buildTournament({ savedOn: '2026-05-01' });
    const plan = buildPracticePlan(['hole-walkthrough'], {
      source: 'tournament',
      sourceId: tournament.id,
      status,
      scheduledOn: '2026-05-12',
    });
    const { services } = await renderTournament(tournament, [practicePlanType, plan]);
    await fireEvent.press(await screen.findByRole('button', { name: 'Delete tournament' }));

    await fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(openStoredAccount(services).getDocuments(practicePlanType)).toHaveLength(expectedCount);
  });
});
