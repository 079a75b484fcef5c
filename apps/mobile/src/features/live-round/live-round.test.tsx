import { roundType } from '@golf/domain/rounds';
import { buildFinishedRound, buildLiveRound } from '@golf/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { HoleHero } from '../rounds/hole-hero.tsx';

// The real components, wrapped so that a test can see which of them rendered.
jest.mock('../../ui/touchable.tsx', () => ({
  Touchable: jest.fn(jest.requireActual('../../ui/touchable.tsx').Touchable),
}));
jest.mock('../rounds/hole-hero.tsx', () => ({
  HoleHero: jest.fn(jest.requireActual('../rounds/hole-hero.tsx').HoleHero),
}));

function openRound(round, path = '') {
  return renderApp({ url: `/rounds/${round.id}${path}`, documents: [[roundType, round]] });
}

async function pressControls(...labels) {
  for (const label of labels)
    await fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
}

describe('a solo round', () => {
  it('renders no other hole after a score tap', async () => {
    await openRound(buildLiveRound([{ strokes: 5 }]));
    Touchable.mockClear();

    await pressControls('5, Par');

    const renderedLabels = Touchable.mock.calls.map(([props]) => props['aria-label']);
    expect(renderedLabels.filter((label) => /^Hole |^\d+, |Next hole|Round menu/.test(label))).toEqual([
      'Hole 2: 5, par',
      '5, Par',
    ]);
  });

  it('does not render the hole hero after a score tap', async () => {
    await openRound(buildLiveRound());
    HoleHero.mockClear();

    await pressControls('4, Par');

    expect(HoleHero).not.toHaveBeenCalled();
  });

  it.each([
    [240, 1],
    [70, 0],
  ])('at a hero height of %i shows the past scores %i times', async (height, expectedCount) => {
    const round = buildLiveRound([], { startedAt: '2026-05-20T09:00:00.000Z' });
    const pastRounds = [4, 7].map((strokes) => buildFinishedRound(Array(18).fill({ strokes })));
    await renderApp({
      url: `/rounds/${round.id}`,
      documents: [round, ...pastRounds].map((document) => [roundType, document]),
    });

    await fireEvent(screen.getByTestId('hole-hero'), 'layout', {
      nativeEvent: { layout: { width: 390, height } },
    });

    expect(screen.queryAllByText('Last 2 here · avg 5.5')).toHaveLength(expectedCount);
  });

  it('records nothing for a hole that is only passed', async () => {
    const { services } = await openRound(buildLiveRound());

    await pressControls('Next hole');

    expect(openStoredAccount(services).getOutbox()).toEqual([]);
  });

  it('says when putts no longer fit the strokes', async () => {
    await openRound(buildLiveRound([{ putts: 3 }]));

    await pressControls('3, Birdie');

    expect(
      screen.getByText('Your putts on hole 1 don’t fit 3 strokes, so they were cleared.'),
    ).toBeOnTheScreen();
  });

  it('lets a toggle override the inferred green', async () => {
    await openRound(buildLiveRound([{ putts: 2 }]));

    await pressControls('4, Par', 'Green: Hit');

    expect(screen.getByLabelText('Green: Missed')).toBeOnTheScreen();
  });

  it('records the length of the first putt in one tap', async () => {
    const { services } = await openRound(buildLiveRound());

    await pressControls('6–12 ft');

    expect(openStoredAccount(services).getDocuments(roundType)[0].scores).toMatchObject([
      { firstPuttLength: 'medium' },
    ]);
  });

  it('offers no first putt length after a chip-in', async () => {
    await openRound(buildLiveRound([{ putts: 0 }]));

    expect(screen.getByLabelText('6–12 ft')).toBeDisabled();
  });

  it('disables a penalty count that does not fit the strokes', async () => {
    await openRound(buildLiveRound([{ putts: 2 }]));

    await pressControls('4, Par', 'Penalties: not tracked');

    expect(screen.getAllByLabelText('2').at(-1)).toBeDisabled();
  });

  it('lists the quick stats of a hole on the scorecard', async () => {
    await openRound(buildLiveRound([{ strokes: 5, putts: 2, fairway: 'left' }]), '/scorecard');

    expect(screen.getByLabelText(/^Hole 1\..*Putts 2\. Fairway left\. Green missed$/)).toBeOnTheScreen();
  });

  it('shows its next hole on the Play tab', async () => {
    await renderApp({ url: '/play', documents: [[roundType, buildLiveRound([{ strokes: 5 }])]] });

    expect(screen.getByText(/^Hole 2 · Par 5 · 498\syd$/)).toBeOnTheScreen();
  });

  it('keeps a nine from a round stopped after eleven holes', async () => {
    await openRound(buildLiveRound(Array(11).fill({ strokes: 5 })));

    await pressControls('Round menu', 'Finish or leave', 'Keep the nine');

    expect(screen.getByText(/· 9 holes ·/)).toBeOnTheScreen();
  });

  it('corrects a finished round from its scorecard', async () => {
    await openRound(buildFinishedRound(Array(18).fill({ strokes: 5 })), '/summary');

    await pressControls('Change a score', '3', '4, Bogey', 'Done');

    expect(screen.getByText('89')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { services } = await openRound(buildLiveRound());

    await pressControls('Round menu', 'Delete round', 'Delete for good');

    expect(openStoredAccount(services).getDocuments(roundType)).toEqual([]);
  });
});
