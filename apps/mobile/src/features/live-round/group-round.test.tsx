import { finishRound, roundType } from '@golf/domain/rounds';
import { applyToRound, buildGroupRound, enterScore, FRIEND_USER_ID } from '@golf/domain/test/group-builders';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

const withFriend = { players: [{}, { userId: FRIEND_USER_ID }] };

function openRound(round, path = '') {
  return renderApp({ url: `/rounds/${round.id}${path}`, documents: [[roundType, round]] });
}

async function pressControls(...labels) {
  for (const label of labels)
    await fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
}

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

  it('removes a press on a second tap', async () => {
    const { services } = await openRound(buildGroupRound({ game: { format: 'nassau' }, holes: [[5, 4]] }));

    await pressControls('Press', 'Pressed. Undo press');

    expect(openStoredAccount(services).getDocuments(roundType)[0].games).toMatchObject([
      { pressIndexes: [] },
    ]);
  });

  it('offers the Wolf’s pick once', async () => {
    await openRound(buildGroupRound({ playerCount: 3, game: { format: 'wolf' } }));

    expect(screen.getAllByLabelText('Ann picks')).toHaveLength(1);
  });

  it('scores the Wolf’s pick', async () => {
    await openRound(buildGroupRound({ game: { format: 'wolf' }, holes: [[3, 4, 4]] }));

    await pressControls(/^Hole 1:/);
    await pressControls('Ann picks', 'Lone Wolf ×2');

    expect(screen.getByText('Ann leads by 6')).toBeOnTheScreen();
  });

  it('offers the next hole once the Wolf has picked', async () => {
    await openRound(buildGroupRound({ playerCount: 3, game: { format: 'wolf' } }));

    await pressControls('Ann picks', 'With Bob');

    expect(screen.getByLabelText('Next hole')).toBeOnTheScreen();
  });

  it('adds an award to the leaderboard', async () => {
    await openRound(buildGroupRound({ playerCount: 2, game: { format: 'custom' }, holes: [[4, 4]] }));
    await pressControls('Awards and penalties');

    await fireEvent.press(within(screen.getByLabelText('Sandy')).getByLabelText('Bob'));

    await pressControls('Done');
    expect(screen.getByText('Bob leads by 1')).toBeOnTheScreen();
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
