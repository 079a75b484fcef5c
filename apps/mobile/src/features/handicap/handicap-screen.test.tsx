import { toCalendarDate } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { buildTotalRound, getInstantDaysAgo } from '@golf/domain/test/progress-builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';

/** Renders one round a day for `scores`, oldest first, ending yesterday. */
function renderHandicap(scores: number[]) {
  const documents = scores.map((totalStrokes, index) => {
    const startedAt = getInstantDaysAgo(scores.length - index);
    return [
      roundType,
      buildTotalRound(totalStrokes, { startedAt, playedOn: toCalendarDate(new Date(startedAt)) }),
    ];
  });
  return renderApp({ url: '/handicap', documents });
}

it('names the differential that drops out next', async () => {
  await renderHandicap([84, ...Array(19).fill(90)]);

  expect(await screen.findByText('11.9 from Apr 24 drops out next')).toBeOnTheScreen();
});

it('converts the highest counting differential to strokes', async () => {
  await renderHandicap([95, 90, 92]);

  expect(await screen.findByText(/^That’s 90 or better at Pine Hollow/)).toBeOnTheScreen();
});
