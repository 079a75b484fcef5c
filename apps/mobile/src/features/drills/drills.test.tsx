import { DRILLS, RECOVERY_ITEMS } from '@golf/domain/drills';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { listSceneLayers } from './diagram/scene-layers.ts';

it('selects a category of the library from its carousel', async () => {
  await renderApp({ url: '/drills' });

  await fireEvent.press(screen.getByRole('button', { name: /^All \d+ Putting drills/ }));

  expect(screen.getByRole('radio', { name: 'Putting' })).toBeChecked();
});

it('has one position for each label of every diagram', () => {
  const mismatchedDrills = [...DRILLS, ...RECOVERY_ITEMS].filter(
    ({ diagram }) =>
      listSceneLayers(diagram).flatMap((layer) => layer.labelPoints ?? []).length !== diagram.labels.length,
  );

  expect(mismatchedDrills.map((drill) => drill.id)).toEqual([]);
});
