import { describe, expect, it } from 'vitest';

import {
  buildGamePlanRequest,
  buildHazard,
  buildHoleLayout,
  buildWeatherHour,
} from '../../test/strategy-builders.ts';
import { describeAlternative, explainHolePlan, getStrategyLine } from './advice-text.ts';
import { createHoleWeather } from './hole-weather.ts';
import { planHole } from './plan-hole.ts';
import { describeWeather, summarizeWeather } from './weather-text.ts';

function planParFour(layout = buildHoleLayout()) {
  const context = {
    ...buildGamePlanRequest(),
    slopeRating: null,
    courseLayout: { holes: [{ holeNumber: 1, layout }] },
  };
  return planHole(context, { holeNumber: 1, par: 4, strokeIndex: 9, distanceYards: 380 }, null);
}

describe('getStrategyLine', () => {
  it.each([
    [{}, 'Driver down the middle.'],
    [{ hazards: [buildHazard('water', 'right', 220, 100)] }, 'Driver at the left edge. Water is right.'],
    [{ greenHazards: { left: 'bunker' } }, 'Driver down the middle. Sand is left of the green.'],
    [{ hazards: [buildHazard('water', 'across', 300, 30)] }, 'No club carries the water. Play around it.'],
  ])('describes the layout %j', (layout, expectedLine) => {
    expect(getStrategyLine(planParFour(buildHoleLayout(layout)))).toBe(expectedLine);
  });
});

describe('explainHolePlan', () => {
  it.each([
    ['yards', 'The carry is 260 yd, so stay short of 210 yd.'],
    ['meters', 'The carry is 238 m, so stay short of 192 m.'],
  ])('gives distances in %s', (distanceUnit, expectedText) => {
    const hole = planParFour(buildHoleLayout({ hazards: [buildHazard('water', 'across', 170, 120)] }));

    expect(explainHolePlan(hole, { handedness: 'right', distanceUnit })).toBe(expectedText);
  });

  it.each([
    ['right', 'Your usual miss is a fade or push to the right, so start it left.'],
    ['left', 'Your usual miss is a draw or pull to the right, so start it left.'],
  ])('names a miss to the right for a %s-hander', (handedness, expectedText) => {
    const hole = planParFour();
    const aimedHole = {
      ...hole,
      usualMiss: 'right',
      shots: hole.shots.map((shot) => ({ ...shot, aim: 'leftHalf' })),
    };

    expect(explainHolePlan(aimedHole, { handedness, distanceUnit: 'yards' })).toBe(expectedText);
  });
});

describe('describeAlternative', () => {
  it.each([
    [0.23, 'Driver costs about 0.2 shots.'],
    [0.08, 'Driver scores slightly worse.'],
    [0.03, 'Driver scores about the same.'],
    [-0.31, 'Driver would save about 0.3 shots.'],
  ])('words a difference of %f strokes', (extraStrokes, expectedText) => {
    expect(describeAlternative({ alternative: { clubId: 'driver', extraStrokes } })).toBe(expectedText);
  });
});

describe('weather notes', () => {
  it.each([
    [null, 225, 'Typically 70°F, wind 10 mph.'],
    [225, null, 'Typically 70°F, wind 10 mph from the SW.'],
    [225, 225, 'Typically 70°F, wind 10 mph into you. The plan allows for 12 yd less on a full shot.'],
    [225, 45, 'Typically 70°F, wind 10 mph behind you. The plan allows for 8 yd more on a full shot.'],
    [270, 0, 'Typically 70°F, wind 10 mph from the left.'],
    [0, 270, 'Typically 70°F, wind 10 mph from the right.'],
  ])('describe wind from %s degrees on a bearing of %s', (winddir, bearingDegrees, expectedText) => {
    const weather = createHoleWeather(buildWeatherHour({ windspeed: 10, winddir }), bearingDegrees);

    expect(describeWeather(weather, 'yards')).toBe(expectedText);
  });

  it('are metric for a golfer who uses meters', () => {
    const weather = createHoleWeather(buildWeatherHour({ temp: 64.2, windspeed: 11.4, winddir: 225 }), null);

    expect(summarizeWeather(weather, 'meters')).toBe('Typical: 18 km/h SW · 18°C');
  });
});
