import type { SwingAnalysis } from '@golf/domain/swings';
import { encodeSyntheticClip, encodeTestPattern } from '@golf/server/test/sample-videos';
import { storeSwing } from '@golf/server/test/store-swing';
import { buildSyntheticClip, measureSyntheticClip } from '@golf/server/test/synthetic-analysis';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';
import { noop } from 'es-toolkit';

import { openApp, tapButton } from '../../support/device.ts';
import { denyPermission } from '../../support/media.ts';
import { chooseClip, waitForSwingVideo } from '../../support/swings.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openCapture({ page, server }: SceneContext): Promise<void> {
  await openApp(page, await createTestMember(server), '/swings/new');
  await page.getByRole('button', { name: 'Record' }).waitFor();
}

async function openSwing({ page, server }: SceneContext, overrides: Partial<SwingAnalysis>): Promise<void> {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, `/swings/${await storeSwing(server, golfer.userId, overrides)}`);
}

async function openDemoSwing({ page, getDemoGolfer }: SceneContext): Promise<void> {
  await openApp(page, await getDemoGolfer(), '/swings');
  await page.getByRole('button', { name: 'Early extension' }).first().click();
}

export const scenes: Scenes = {
  'swings--empty': async ({ page, server }) => openApp(page, await createTestMember(server), '/swings'),
  'swings--populated': async ({ page, getDemoGolfer }) => openApp(page, await getDemoGolfer(), '/swings'),
  async 'swings--unfinished'({ page, server }) {
    const golfer = await createTestMember(server);
    await storeSwing(server, golfer.userId, { result: await measureSyntheticClip(buildSyntheticClip()) });
    await storeSwing(server, golfer.userId, { status: 'failed', failureCode: 'noSwing', result: null });
    await storeSwing(server, golfer.userId, { status: 'analyzing', result: null });
    await openApp(page, golfer, '/swings');
  },
  'swing-capture--down-the-line': openCapture,
  async 'swing-capture--face-on-left-handed'({ page, server }) {
    await openApp(page, await createTestMember(server, { handedness: 'left' }), '/swings/new');
    await page.getByRole('radio', { name: 'Face on' }).click();
  },
  async 'swing-capture--too-long'(context) {
    await openCapture(context);
    await chooseClip(context.page, await encodeTestPattern(20));
    await context.page.getByRole('alert').waitFor();
  },
  async 'swing-capture--camera-denied'(context) {
    await denyPermission(context.page, 'camera');
    await openCapture(context);
    await tapButton(context.page, 'Record');
  },
  async 'swing-capture--locked'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/swings/new');
  },
  async 'swing-analysis--uploading'(context) {
    await context.page.route('**/v1/media/upload?*', noop);
    await openCapture(context);
    await chooseClip(context.page, await encodeTestPattern(1));
    await context.page.getByText('Uploading your swing').waitFor();
  },
  async 'swing-analysis--offline'(context) {
    await openCapture(context);
    await context.page.context().setOffline(true);
    await chooseClip(context.page, await encodeTestPattern(1));
    await context.page.getByRole('heading', { name: 'Needs connection' }).waitFor();
  },
  async 'swing-analysis--missing-clip'(context) {
    await openSwing(context, { status: 'uploading', result: null });
    await context.page.getByRole('button', { name: 'Film again' }).waitFor();
  },
  'swing-analysis--measuring': (context) =>
    openSwing(context, { status: 'analyzing', stage: 'measuring', result: null }),
  'swing-analysis--no-swing': (context) =>
    openSwing(context, { status: 'failed', failureCode: 'noSwing', result: null }),
  'swing-analysis--server-error': (context) =>
    openSwing(context, { status: 'failed', failureCode: 'serverError', result: null }),
  'swing-result--skeleton': openDemoSwing,
  async 'swing-result--measurements'(context) {
    await openDemoSwing(context);
    await context.page
      .getByText('Estimated from one camera')
      .evaluate((element) => element.scrollIntoView(false));
  },
  async 'swing-result--video'(context) {
    await openCapture(context);
    await chooseClip(context.page, await encodeSyntheticClip(buildSyntheticClip({ hipThrust: 26 })));
    await waitForSwingVideo(context.page);
  },
  async 'swing-result--face-on'(context) {
    const clip = buildSyntheticClip({ view: 'faceOn', hipSway: 22, topLeanDegrees: 10 });
    await openSwing(context, { view: 'faceOn', club: 'driver', result: await measureSyntheticClip(clip) });
  },
  'swing-result--no-fault': async (context) =>
    openSwing(context, { result: await measureSyntheticClip(buildSyntheticClip()) }),
  async 'swing-result--borderline'(context) {
    await openSwing(context, { result: await measureSyntheticClip(buildSyntheticClip({ hipThrust: 15 })) });
    await context.page.getByText('Borderline', { exact: true }).scrollIntoViewIfNeeded();
  },
  async 'swing-result--wrong-view'(context) {
    const result = await measureSyntheticClip({ ...buildSyntheticClip(), view: 'faceOn' });
    const opinion = { summary: 'A balanced finish, with the arms a little cramped at impact.', faults: [] };
    await openSwing(context, { view: 'faceOn', result, opinion });
    await context.page.getByText('An opinion from').evaluate((element) => element.scrollIntoView(false));
  },
  async 'swing-comparison--choice'(context) {
    await openDemoSwing(context);
    await tapButton(context.page, 'Compare with another swing');
  },
  async 'swing-comparison--populated'(context) {
    await openDemoSwing(context);
    await tapButton(context.page, 'Compare with another swing');
    await context.page.getByRole('dialog').getByRole('button', { name: 'Early extension' }).last().click();
  },
};
