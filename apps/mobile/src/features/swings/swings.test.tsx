import { swingAnalysisType } from '@golf/domain/swings';
import { buildMeasurement, buildSwing, buildSwingResult } from '@golf/domain/test/swing-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

function renderSwing(overrides = {}) {
  const swing = buildSwing(overrides);
  return renderApp({ url: `/swings/${swing.id}`, documents: [[swingAnalysisType, swing]] });
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('Swing Capture', () => {
  it('keeps the picker when the camera is denied', async () => {
    const { services } = await renderApp({ url: '/swings/new' });
    services.mediaPicker.pickVideo.mockResolvedValue({ status: 'denied' });

    await pressButton('Record');

    await screen.findByText('Camera access is off. You can still choose a video.');
    expect(screen.getByRole('button', { name: 'Choose a video' })).toBeEnabled();
  });

  it('saves the chosen setup with a clip picked offline', async () => {
    const { services } = await renderApp({ url: '/swings/new' });
    services.mediaPicker.pickVideo.mockResolvedValue({
      status: 'picked',
      file: { uri: 'file:///swing.mov', durationSeconds: 15.4 },
    });
    await fireEvent.press(await screen.findByRole('radio', { name: 'Face on' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'Driver' }));

    await pressButton('Choose a video');

    await screen.findByText('Needs connection');
    expect(openStoredAccount(services).getDocuments(swingAnalysisType)).toMatchObject([
      { view: 'faceOn', club: 'driver', handedness: 'right', status: 'uploading' },
    ]);
  });
});

describe('Your swings', () => {
  it('says that a shrinking fault is improving', async () => {
    const earlier = buildSwing({
      id: crypto.randomUUID(),
      createdAt: '2026-04-01T09:00:00.000Z',
      result: buildSwingResult([buildMeasurement('earlyExtension', 38)]),
    });

    await renderApp({
      url: '/swings',
      documents: [earlier, buildSwing()].map((swing) => [swingAnalysisType, swing]),
    });

    expect(await screen.findByRole('heading', { name: 'Improving' })).toBeOnTheScreen();
  });
});

describe('Swing Result', () => {
  it('opens on the frame of the main fault', async () => {
    await renderSwing({ view: 'faceOn', result: buildSwingResult([buildMeasurement('sway', 20)]) });

    expect(await screen.findByRole('radio', { name: 'Top' })).toBeChecked();
  });

  it('shows the reference range of a measurement without a fault', async () => {
    await renderSwing({ result: buildSwingResult([buildMeasurement('lossOfPosture', 5)]) });

    expect(await screen.findByText('Pros: −4° to 13°')).toBeOnTheScreen();
  });

  it('does not call an unmeasured swing free of faults', async () => {
    const skippedMeasurements = [{ code: 'earlyExtension', issue: 'cameraAngle' }];

    await renderSwing({
      result: buildSwingResult([buildMeasurement('quickTempo', 3)], { skippedMeasurements }),
    });

    expect(await screen.findByText('Needs a clearer clip')).toBeOnTheScreen();
  });

  it('deletes the swing after confirmation', async () => {
    const { services } = await renderSwing();
    await pressButton('Delete this swing');

    await pressButton('Delete swing');

    expect(openStoredAccount(services).getDocuments(swingAnalysisType)).toEqual([]);
  });

  it('compares from the earlier swing to the later one', async () => {
    const earlier = buildSwing({
      id: crypto.randomUUID(),
      createdAt: '2026-04-01T09:00:00.000Z',
      result: buildSwingResult([buildMeasurement('lossOfPosture', 22)]),
    });
    const later = buildSwing();

    await renderApp({
      url: `/swings/compare?firstId=${later.id}&secondId=${earlier.id}`,
      documents: [later, earlier].map((swing) => [swingAnalysisType, swing]),
    });

    expect(await screen.findByText('22° → 5°')).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  const failure = { status: 'failed', failureCode: 'serverError', result: null };

  it('retries the same clip', async () => {
    const { services } = await renderSwing(failure);

    await pressButton('Try again');

    expect(openStoredAccount(services).getDocuments(swingAnalysisType)).toMatchObject([
      { status: 'analyzing' },
    ]);
  });

  it('leads to pain points', async () => {
    const { getPathname } = await renderSwing(failure);

    await pressButton('Pick pain points instead');

    expect(getPathname()).toBe('/pain-points');
  });
});
