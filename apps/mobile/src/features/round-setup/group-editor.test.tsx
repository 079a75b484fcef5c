import { getSideName, roundType } from '@golf/domain/rounds';
import { buildGroupRound } from '@golf/domain/test/group-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

async function openGroup(roundOptions) {
  const round = buildGroupRound(roundOptions);
  return (await renderApp({ url: `/rounds/${round.id}/group`, documents: [[roundType, round]] })).services;
}

async function pressControls(role, ...names) {
  for (const name of names) await fireEvent.press(screen.getByRole(role, { name }));
}

function getStoredSideNames(services) {
  const [round] = openStoredAccount(services).getDocuments(roundType);
  return round.games[0].sides.map((side) => getSideName(round, side));
}

describe('the sides of a match', () => {
  it('swaps two players', async () => {
    const services = await openGroup({ playerCount: 4, game: { format: 'nassau' } });
    await pressControls('button', /^Nassau/);

    await pressControls('radio', /Bob/, /Cy/);
    await pressControls('button', 'Save');

    expect(getStoredSideNames(services)).toEqual(['Ann & Cy', 'Bob & Di']);
  });

  it('moves a player who sits out to an empty slot', async () => {
    const services = await openGroup({ playerCount: 3, game: { format: 'nassau' } });
    await pressControls('button', /^Nassau/);

    await pressControls('radio', /Cy/);
    await pressControls('button', 'Move to side 2', 'Save');

    expect(getStoredSideNames(services)).toEqual(['Ann', 'Bob & Cy']);
  });

  it('removes a player who is to sit out', async () => {
    const services = await openGroup({ playerCount: 4, game: { format: 'nassau' } });
    await pressControls('button', /^Nassau/);

    await pressControls('radio', /Di/);
    await pressControls('button', 'Sit out', 'Save');

    expect(getStoredSideNames(services)).toEqual(['Ann & Bob', 'Cy']);
  });
});

it('says how many more players a format needs', async () => {
  await openGroup({ playerCount: 2 });

  await pressControls('button', /^Add a game/, /^Wolf/);

  expect(screen.getByText('Wolf needs 3 players. Add 1 more first.')).toBeOnTheScreen();
});

it('lists the holes on which a player gets strokes', async () => {
  await openGroup({ players: [{ handicapIndex: 10 }, { handicapIndex: 12 }], game: { format: 'matchPlay' } });

  expect(screen.getByLabelText('Holes with strokes: 4, 11')).toBeOnTheScreen();
});

it('shows the course handicap of a typed index', async () => {
  await openGroup({ playerCount: 1 });
  await pressControls('button', 'Add a player', /^New guest/);

  await fireEvent.changeText(screen.getByLabelText('Handicap index (optional)'), '22');

  // 22 × 125 / 113 + (70.8 − 72)
  expect(screen.getByText('23')).toBeOnTheScreen();
});
