import { expect, it } from 'vitest';

import { buildGroupRound, PLAYER_IDS } from '../../test/group-builders.ts';
import { listChangeNotices } from './change-notices.ts';

function buildRoundWithIndex(handicapIndex) {
  return buildGroupRound({ players: [{}, { handicapIndex }] });
}

it.each([
  { previousIndex: 10, index: 7.3, expected: ['Bob now plays off 7.3, not 10.0.'] },
  { previousIndex: null, index: -1.5, expected: ['Bob now plays off +1.5.'] },
  { previousIndex: 10, index: 10, expected: [] },
])(
  'lists $expected when an index goes from $previousIndex to $index',
  ({ previousIndex, index, expected }) => {
    const notices = listChangeNotices(
      buildRoundWithIndex(previousIndex),
      buildRoundWithIndex(index),
      PLAYER_IDS[0],
    );

    expect(notices).toEqual(expected);
  },
);

it('lists nothing for the handicap of an added player', () => {
  const notices = listChangeNotices(
    buildGroupRound({ playerCount: 1 }),
    buildRoundWithIndex(10),
    PLAYER_IDS[0],
  );

  expect(notices).toEqual([]);
});
