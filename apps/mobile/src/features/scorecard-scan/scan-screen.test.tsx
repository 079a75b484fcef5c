import { courseCardType } from '@golf/domain/courses';
import { buildSampleWords } from '@golf/domain/test/sample-scorecard';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';

const image = { uri: 'file:///card.jpg', width: 1600, height: 800 };

async function pressButtons(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

async function photographWords(words) {
  const services = createTestServices();
  services.mediaPicker.pickPhoto.mockResolvedValue({ status: 'picked', file: image });
  services.textRecognizer.recognizeText.mockResolvedValue({ text: '', words, image });
  await renderApp({ url: '/courses/scan', services });
  await pressButtons('Take a photo');
  return services;
}

it('says what to do when a photo has no scorecard', async () => {
  await photographWords([]);

  expect(await screen.findByText(/couldn’t find the holes/)).toBeOnTheScreen();
});

it('saves a scanned card offline even when its photo cannot be stored', async () => {
  const services = await photographWords(buildSampleWords());
  services.mediaFiles.copyFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButtons('Continue', 'They match', 'Save card');
  await screen.findByRole('button', { name: 'Play this course' });

  expect(openStoredAccount(services).getDocuments(courseCardType)).toMatchObject([
    { course: { name: 'Larkspur Valley Golf Club' }, photoKeys: [] },
  ]);
});

it('returns to a repeated stroke index instead of continuing', async () => {
  await photographWords(buildSampleWords());
  await fireEvent.press(await screen.findByRole('radio', { name: 'Index' }));

  await pressButtons('Hole 1, 7', '1', '5', 'Done', 'Continue');

  expect(screen.getByText('Hole 3 has stroke index 15 too.')).toBeOnTheScreen();
});

it('offers the nearest town when location is denied', async () => {
  const services = await photographWords(buildSampleWords());
  services.locator.findPosition.mockResolvedValue({ status: 'denied' });

  await pressButtons('Continue', 'They match', 'I’m at this course');

  expect(
    await screen.findByText('Location access is off. Choose the nearest town instead.'),
  ).toBeOnTheScreen();
});
