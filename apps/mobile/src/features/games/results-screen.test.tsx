import { roundType } from '@golf/domain/rounds';
import { buildGroupRound } from '@golf/domain/test/group-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';

function openResults(options = { game: { format: 'matchPlay' }, holes: [[4, 6]] }) {
  const round = buildGroupRound(options);
  return renderApp({ url: `/rounds/${round.id}/results`, documents: [[roundType, round]] });
}

it('shares the results as an image', async () => {
  const { services } = await openResults();

  await fireEvent.press(screen.getByRole('button', { name: 'Share picture' }));

  expect(services.imageSharer.shareView).toHaveBeenCalledWith(
    expect.anything(),
    'Match Play · Gross: Pine Hollow',
  );
});

it('adds the gross result to a round that has no such game', async () => {
  await openResults();

  expect(screen.getByText('Gross: Ann leads by 2')).toBeOnTheScreen();
});

it('lists the last of six players', async () => {
  await openResults({ holes: [[3, 4, 5, 6, 7, 8]] });

  expect(screen.getByText('6 · Flo')).toBeOnTheScreen();
});
