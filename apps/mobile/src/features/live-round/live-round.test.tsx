import { ruleSetType } from '@golf/domain/formats';
import { finishRound, roundType } from '@golf/domain/rounds';
import { buildFinishedRound, buildLiveRound } from '@golf/domain/test/builders';
import { applyToRound, buildGroupRound, enterScore, FRIEND_USER_ID } from '@golf/domain/test/group-builders';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { Touchable } from '../../ui/touchable.tsx';

// The real component, wrapped so that a test can see which controls rendered.
jest.mock('../../ui/touchable.tsx', () => ({
  Touchable: jest.fn(jest.requireActual('../../ui/touchable.tsx').Touchable),
}));

const withFriend = { players: [{}, { userId: FRIEND_USER_ID }] };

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

  it('records the length of the first putt', async () => {
    await openRound(buildLiveRound([{ putts: 2, firstPuttLength: 'lag' }]));

    await pressControls('Putts: 30+ ft first putt', '6–12 ft');

    expect(screen.getByLabelText('Putts: 6–12 ft first putt')).toBeOnTheScreen();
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

describe('a group round', () => {
  it('locks a score that the player entered', async () => {
    await openRound(enterScore(buildGroupRound(withFriend), 1, 0, 5, FRIEND_USER_ID));

    expect(within(screen.getByLabelText('Score for Bob')).getByLabelText('4, Par')).toBeDisabled();
  });

  it('sends the confirmed value with a confirmation', async () => {
    const { services } = await openRound(enterScore(buildGroupRound(withFriend), 0, 0, 6, FRIEND_USER_ID));

    await pressControls('My stats', /^Hole 1:/, 'Confirm');

    expect(openStoredAccount(services).getOutbox()).toMatchObject([
      { mutation: { args: { changes: { strokes: 6 } } } },
    ]);
  });

  it('keeps a typed guest when their sheet is closed', async () => {
    await openRound(buildGroupRound(), '/group');
    await pressControls('Add a player', 'New guest');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Dee');

    await pressControls('Close');

    expect(await screen.findByText('Dee')).toBeOnTheScreen();
  });

  it('corrects a handicap after the first score', async () => {
    await openRound(buildGroupRound({ players: [{}, { handicapIndex: 12.3 }], holes: [[4, 5]] }), '/group');
    await pressControls('Hcp 12.3');
    await fireEvent.changeText(screen.getByLabelText('Handicap index (optional)'), '21.3');

    await pressControls('Save');

    expect(await screen.findByText('Hcp 21.3')).toBeOnTheScreen();
  });

  it('lists a press on the leaderboard', async () => {
    await openRound(buildGroupRound({ game: { format: 'nassau' }, holes: [[5, 4]] }));

    await pressControls('Press', 'Leaderboard');

    expect(screen.getByText('Press from 2')).toBeOnTheScreen();
  });

  it('scores the Wolf’s pick', async () => {
    await openRound(buildGroupRound({ game: { format: 'wolf' }, holes: [[3, 4, 4]] }));

    await pressControls(/^Hole 1:/);
    await fireEvent.press(screen.getAllByLabelText('Ann picks').at(-1));
    await pressControls('Lone Wolf ×2');

    expect(screen.getByText('Ann leads by 6')).toBeOnTheScreen();
  });

  it('offers the next hole once the Wolf has picked', async () => {
    await openRound(buildGroupRound({ playerCount: 3, game: { format: 'wolf' } }));

    await fireEvent.press(screen.getAllByLabelText('Ann picks').at(-1));
    await pressControls('With Bob');

    expect(screen.getByLabelText('Next hole')).toBeOnTheScreen();
  });

  it('adds an award to the leaderboard', async () => {
    await openRound(buildGroupRound({ playerCount: 2, game: { format: 'custom' }, holes: [[4, 4]] }));
    await pressControls('Awards and penalties');

    await fireEvent.press(within(screen.getByLabelText('Sandy')).getByLabelText('Bob'));

    await pressControls('Done');
    expect(screen.getByText('Bob leads by 1')).toBeOnTheScreen();
  });

  it('shares the results as an image', async () => {
    const { services } = await openRound(buildGroupRound({ holes: [[4, 5]] }), '/results');

    await pressControls('Share as a picture');

    expect(services.imageSharer.shareView).toHaveBeenCalledWith(expect.anything(), 'Round results');
  });

  it('starts again with the same group in three taps', async () => {
    const pastRound = buildGroupRound({ game: { format: 'skins' }, holes: Array(9).fill([4, 5]) });
    await renderApp({
      documents: [[roundType, applyToRound(pastRound, finishRound, { status: 'finished' })]],
    });

    await fireEvent.press(screen.getByRole('tab', { name: 'Play' }));
    await pressControls('Same as last time', 'Start round');

    expect(screen.getByText('Hole 1 is worth 1 skin')).toBeOnTheScreen();
  });
});

it('saves a custom format built from a starter item', async () => {
  const { services } = await renderApp({ url: '/formats/new' });
  await fireEvent.changeText(screen.getByLabelText('Format name'), ' Sunday ');

  await pressControls('Three-putt', 'Increase Three-putt points', 'Save format');

  expect(openStoredAccount(services).getDocuments(ruleSetType)).toMatchObject([
    { name: 'Sunday', items: [{ label: 'Three-putt', points: -2 }] },
  ]);
});
