import { DRILLS, RECOVERY_ITEMS } from '@golf/domain/drills';

import { listSceneLayers } from './scene-layers.ts';

it('has one position for each label of every diagram', () => {
  const mismatchedDrills = [...DRILLS, ...RECOVERY_ITEMS].filter(
    ({ diagram }) =>
      listSceneLayers(diagram).flatMap((layer) => layer.labelPoints ?? []).length !== diagram.labels.length,
  );

  expect(mismatchedDrills.map((drill) => drill.id)).toEqual([]);
});
