import { ruleSetType } from '@golf/domain/formats';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

async function saveFormat(...buttonNames) {
  const { services } = await renderApp({ url: '/formats/new' });
  await fireEvent.changeText(screen.getByLabelText('Format name'), 'Dots');
  for (const name of [...buttonNames, 'Save format'])
    await fireEvent.press(screen.getByRole('button', { name }));
  return openStoredAccount(services).getDocuments(ruleSetType);
}

it.each([
  ['Increase Greenie points', 2],
  ['Decrease Greenie points', -1],
])('saves an award of 1 after "%s" as %i', async (buttonName, points) => {
  expect(await saveFormat(/Greenie/, buttonName)).toMatchObject([{ items: [{ label: 'Greenie', points }] }]);
});

it('asks for an item in a format that has none', async () => {
  await saveFormat();

  expect(screen.getByText('Add at least one award or penalty.')).toBeOnTheScreen();
});
