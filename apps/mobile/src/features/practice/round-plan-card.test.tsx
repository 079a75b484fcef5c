import { practicePlanType } from '@golf/domain/practice';
import { limitationType } from '@golf/domain/profile';
import { roundType } from '@golf/domain/rounds';
import { buildFinishedRound, buildTeeSet } from '@golf/domain/test/builders';
import { buildLimitation } from '@golf/domain/test/practice-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

function renderThreePuttSummary(documents = []) {
  const round = buildFinishedRound(buildTeeSet().holes.map(({ par }) => ({ strokes: par + 1, putts: 3 })));
  return renderApp({ url: `/rounds/${round.id}/summary`, documents: [[roundType, round], ...documents] });
}

it('saves a putting plan after a round of three-putts', async () => {
  const { services } = await renderThreePuttSummary();

  await fireEvent.press(screen.getByRole('button', { name: 'See my plan' }));

  expect(openStoredAccount(services).getDocuments(practicePlanType)).toMatchObject([
    { source: 'round', title: 'Putting', location: 'indoor' },
  ]);
});

it('works around an injury', async () => {
  await renderThreePuttSummary([[limitationType, buildLimitation()]]);

  expect(screen.getByText(/^Leaves out drills that load your back/)).toBeOnTheScreen();
});
