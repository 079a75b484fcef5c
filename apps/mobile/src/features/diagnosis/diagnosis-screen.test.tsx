import { roundType } from '@golf/domain/rounds';
import { buildPuttingRound } from '@golf/domain/test/progress-builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';

it('compares the putts of a putting priority with the baseline', async () => {
  await renderApp({ url: '/diagnosis', documents: [[roundType, buildPuttingRound(1, 6)]] });

  expect((await screen.findByText('Putts')).parent).toHaveTextContent('PuttsYou42.010 handicap31.2');
});

it('offers to add a round when none has stats', async () => {
  await renderApp({ url: '/diagnosis' });

  expect(await screen.findByRole('button', { name: 'Add a past round' })).toBeOnTheScreen();
});
