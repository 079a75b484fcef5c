import { historyEntryType } from '@golf/domain/history';
import { drillLogType } from '@golf/domain/practice';
import { roundType } from '@golf/domain/rounds';
import {
  buildDatedEntry,
  buildDatedLog,
  buildPuttingRound,
  buildScoredRound,
} from '@golf/domain/test/progress-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';

function renderStats(getScore) {
  return renderApp({ url: '/progress?section=stats', documents: [[roundType, buildScoredRound(getScore)]] });
}

it.each([
  [2, /36.0Cut to 31.2/],
  [1, /18.0Beats 31.2/],
])('compares %d putts a hole with the baseline', async (putts, expected) => {
  await renderStats((par) => ({ strokes: par + 1, putts }));

  expect(await screen.findByRole('button', { name: /^Putts/ })).toHaveTextContent(expected);
});

it('names the side of most missed fairways', async () => {
  await renderStats((par) => ({ strokes: par + 1, fairway: par === 3 ? null : 'left' }));

  expect(await screen.findByText('14 recent drives. Most misses go left.')).toBeOnTheScreen();
});

it('shows the matching stat on each side of a drill', async () => {
  await renderApp({
    url: '/progress',
    documents: [
      [roundType, buildPuttingRound(25, 5)],
      [drillLogType, buildDatedLog(20)],
      [roundType, buildPuttingRound(15, 2)],
    ],
  });

  expect(await screen.findByText('Putts went from 41.0 to 38.0')).toBeOnTheScreen();
});

it('opens a recap from the timeline', async () => {
  const entry = buildDatedEntry(1, { type: 'voice', text: 'Sliced every drive' });
  await renderApp({ url: '/progress?section=history', documents: [[historyEntryType, entry]] });

  await fireEvent.press(await screen.findByRole('button', { name: /Sliced every drive/ }));

  expect(await screen.findByRole('button', { name: 'Delete recap' })).toBeOnTheScreen();
});
