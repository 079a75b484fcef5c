import { expect, it } from 'vitest';

import { buildDrillLog, buildPracticePlan } from '../../test/practice-builders.ts';
import { countTargets, listFocusCategories, listPlanEquipment } from './plan-summary.ts';

it('leaves the category of a warm-up out of the focus', () => {
  expect(listFocusCategories(buildPracticePlan(['hinge-and-turn', 'towel-ladder']))).toEqual(['shortGame']);
});

it('lists shared equipment once', () => {
  const plan = buildPracticePlan(['underarm-toss', 'towel-ladder', 'bucket-challenge'], {
    location: 'backyard',
  });

  expect(listPlanEquipment(plan)).toEqual(['Wedge', '3 towels', 'Bucket or basket', '10 balls']);
});

it('omits an unspecified club when another drill names one', () => {
  const plan = buildPracticePlan(['hinge-and-turn', 'towel-ladder']);

  expect(listPlanEquipment(plan).filter((entry) => /club|wedge/i.test(entry))).toEqual(['Wedge']);
});

it('asks for foam balls to chip indoors', () => {
  const plan = buildPracticePlan(['bucket-challenge'], { location: 'indoor' });

  expect(listPlanEquipment(plan)).toContain('10 balls (foam for swings and chips)');
});

it('counts targets only for drills with a result', () => {
  const logs = [10, 9, null].map((result) => buildDrillLog({ drillId: 'clock-drill', result }));

  expect(countTargets(logs, 'regular')).toEqual({ scoredCount: 2, metCount: 1 });
});
