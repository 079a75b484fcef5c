import { practicePlanType } from '@golf/domain/practice';
import { roundType } from '@golf/domain/rounds';
import { buildFinishedRound } from '@golf/domain/test/builders';
import { buildPracticePlan } from '@golf/domain/test/practice-builders';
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

  it('shows the score of a past event', async () => {
    const scores = Array.from({ length: 18 }, () => ({ strokes: 5 }));
    const round = { ...buildFinishedRound(scores), playedOn: '2026-05-10' };

    await renderTournament(buildTournament({ date: '2026-05-10', savedOn: '2026-05-01' }), [
      roundType,
      round,
    ]);

    expect(await screen.findByRole('heading', { name: 'You shot 90' })).toBeOnTheScreen();
  });

  it('deletes an overdue session with its tournament', async () => {
    const tournament = buildTournament({ savedOn: '2026-05-01' });
    const plan = buildPracticePlan(['hole-walkthrough'], {
      source: 'tournament',
      sourceId: tournament.id,
      status: 'planned',
      scheduledOn: '2026-05-12',
    });
    const { services } = await renderTournament(tournament, [practicePlanType, plan]);
    await fireEvent.press(await screen.findByRole('button', { name: 'Delete tournament' }));

    await fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(openStoredAccount(services).getDocuments(practicePlanType)).toEqual([]);
  });
});
