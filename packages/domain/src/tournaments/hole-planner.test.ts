import { expect, it } from 'vitest';

import { buildLiveRound, buildProfileSettings } from '../../test/builders.ts';
import { buildGamePlan, buildHazard, buildHoleLayout } from '../../test/strategy-builders.ts';
import { createStandardClubs } from '../strategy/index.ts';
import { createHolePlanner } from './hole-planner.ts';

const round = buildLiveRound();
const layout = buildHoleLayout({ dogleg: 'left', hazards: [buildHazard('water', 'across', 150, 100)] });
const inputs = {
  course: round.course,
  courseCardId: round.courseCardId,
  teeSetId: null,
  clubs: createStandardClubs(150),
  courseLayout: { holes: [{ holeNumber: 1, layout }] },
  profile: buildProfileSettings({ declaredHandicapIndex: 15 }),
  finishedRounds: [],
};

it('advises the same shots as a game plan without weather', () => {
  const { holes } = buildGamePlan(round, {
    courseLayout: inputs.courseLayout,
    rating: round.course.teeSets[0].rating,
  });

  const planDreadedHole = createHolePlanner(inputs);

  expect(holes.map(({ holeNumber }) => planDreadedHole(holeNumber)?.shots)).toEqual(
    holes.map(({ shots }) => shots),
  );
});

it('simulates a hole only once', () => {
  const planDreadedHole = createHolePlanner(inputs);

  expect(planDreadedHole(1)).toBe(planDreadedHole(1));
});

it.each(['course', 'clubs'])('returns null without %s', (inputName) => {
  expect(createHolePlanner({ ...inputs, [inputName]: undefined })(1)).toBeNull();
});
