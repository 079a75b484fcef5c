import { membershipType } from '@golf/domain/membership';
import { roundType } from '@golf/domain/rounds';
import { bagType, createStandardClubs, gamePlanType } from '@golf/domain/strategy';
import { buildFinishedRound, buildLiveRound, USER_ID } from '@golf/domain/test/builders';
import { buildGamePlan, buildHazard, buildHoleLayout } from '@golf/domain/test/strategy-builders';
import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';

const FRONT_NINE = { playOrder: [1, 2, 3, 4, 5, 6, 7, 8, 9] };
const bag = { id: USER_ID, clubs: createStandardClubs(150) };
const newRound = buildLiveRound([], FRONT_NINE);
const startedRound = buildLiveRound([{ strokes: 5 }], { ...FRONT_NINE, id: newRound.id });
const everyHazardLayout = buildHoleLayout({
  dogleg: 'left',
  hazards: [buildHazard('water', 'across', 150, 100), buildHazard('outOfBounds', 'left', 90, 0)],
  greenHazards: { right: 'bunker', long: 'trees' },
});
const gamePlan = buildGamePlan(newRound, {
  courseLayout: { holes: [{ holeNumber: 1, layout: everyHazardLayout }] },
});

function renderGamePlan(round, ...documents) {
  return renderApp({
    url: `/rounds/${round.id}/game-plan`,
    documents: [[roundType, round], [bagType, bag], ...documents],
  });
}

describe('Game Plan without a connection', () => {
  it('says that a new plan needs one', async () => {
    await renderGamePlan(newRound);

    expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });

  it('opens a hole of the saved plan', async () => {
    await renderGamePlan(newRound, [gamePlanType, gamePlan]);

    await userEvent.press(screen.getByRole('button', { name: /^Hole 1/ }));

    expect(screen.getByText(/The carry is 262 yd, so stay short of 212 yd/)).toBeOnTheScreen();
  });

  it('warns about Rule 4.3a before planning a round in play', async () => {
    await renderGamePlan(startedRound);

    expect(screen.getByText(/may breach Rule 4\.3a/)).toBeOnTheScreen();
  });

  it('requests the plan of a round in play on a tap', async () => {
    await renderGamePlan(startedRound);

    await userEvent.press(screen.getByRole('button', { name: 'Make a plan' }));

    expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });

  it('locks generation after a membership lapse', async () => {
    await renderGamePlan(newRound, [
      membershipType,
      { id: USER_ID, plan: 'annual', expiresAt: '2020-01-01T00:00:00.000Z' },
    ]);

    expect(screen.getByRole('heading', { name: 'For members' })).toBeOnTheScreen();
  });
});

describe('Round Summary', () => {
  it('compares the result with the plan', async () => {
    const scores = gamePlan.holes.map(({ targetScore }, index) => ({
      strokes: targetScore + (index === 3 ? 3 : 0),
    }));
    const round = buildFinishedRound(scores, { ...FRONT_NINE, id: newRound.id });

    await renderApp({
      url: `/rounds/${round.id}/summary`,
      documents: [
        [roundType, round],
        [gamePlanType, gamePlan],
      ],
    });

    expect(
      screen.getByText('You made your target on 8 of 9 holes. You gave up 3 shots on hole 4.'),
    ).toBeOnTheScreen();
  });
});
