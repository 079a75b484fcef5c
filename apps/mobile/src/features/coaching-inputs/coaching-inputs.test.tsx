import { historyEntryType } from '@golf/domain/history';
import { profileType } from '@golf/domain/profile';
import { buildProfileSettings, USER_ID } from '@golf/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';
import { providerNamesValue } from '../coach/use-coach-providers.ts';
import { pendingTranscriptsValue } from './pending-transcripts.tsx';

/** Renders the screen without a connection, with what an earlier visit learned about the transcriber. */
function renderInputs(transcription: string | null = 'api.example.com') {
  const services = createTestServices();
  openStoredAccount(services).setLocalValue(providerNamesValue, { chat: null, transcription });
  const profile = {
    ...buildProfileSettings({ hasAiConsent: true }),
    id: USER_ID,
    createdAt: services.clock.getNow().toISOString(),
  };
  return renderApp({ url: '/coaching-inputs', services, documents: [[profileType, profile]] });
}

async function pressControl(name: string, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function recordRecap(services) {
  await pressControl('Record a recap');
  const [options] = services.audio.useRecorder().startRecording.mock.lastCall;
  await act(() => options.onFinish('file:///cache/recap.wav'));
}

function typeRecap(text: string) {
  return fireEvent.changeText(screen.getByLabelText('Your recap'), text);
}

it('offers only the typed recap without a transcriber', async () => {
  await renderInputs(null);

  expect(screen.queryByRole('button', { name: 'Record a recap' })).toBeNull();
  expect(screen.getByLabelText('Your recap')).toBeOnTheScreen();
});

it('hides the recorder once the microphone is refused', async () => {
  const { services } = await renderInputs();
  services.audio.requestMicrophone.mockResolvedValue(false);

  await pressControl('Record a recap');

  expect(await screen.findByText(/The microphone is off/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record a recap' })).toBeNull();
});

it('limits a recording to three minutes', async () => {
  const { services } = await renderInputs();

  await pressControl('Record a recap');

  expect(services.audio.useRecorder().startRecording.mock.lastCall[0].maxDurationMs).toBe(180_000);
});

it('queues the transcription of a recording that is saved with typed text', async () => {
  const { services } = await renderInputs();
  await recordRecap(services);
  await typeRecap('Windy day.');

  await pressControl('Save recap');

  expect(openStoredAccount(services).getLocalValue(pendingTranscriptsValue)).toHaveLength(1);
});

it('saves a recording offline', async () => {
  const { services } = await renderInputs();
  await recordRecap(services);

  await pressControl('Save recap');

  expect(openStoredAccount(services).getDocuments(historyEntryType)).toMatchObject([
    { type: 'voice', mediaKey: expect.any(String) },
  ]);
});

it('keeps a corrected tag through further typing', async () => {
  const { services } = await renderInputs();
  await typeRecap('Dave kept slicing.');
  await pressControl('Remove Slice');

  await typeRecap('Dave kept slicing. I shanked one.');
  await pressControl('Save recap');

  expect(openStoredAccount(services).getDocuments(historyEntryType)).toMatchObject([
    { categories: ['approach'], faultCodes: ['shank'] },
  ]);
});

it('keeps a draft while another tab is shown', async () => {
  await renderInputs();
  await typeRecap('Drove it well.');

  await pressControl('Lesson', 'radio');
  await pressControl('Recap', 'radio');

  expect(screen.getByLabelText('Your recap')).toHaveDisplayValue('Drove it well.');
});
