import { saveCourseCard } from '@golf/domain/courses';
import { buildCourse, buildTeeSet } from '@golf/domain/test/builders';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import {
  enterCourseName,
  openReviewQueue,
  saveScannedCard,
  scanSampleCard,
  typeDigits,
} from '../../support/courses.ts';
import { openApp, tapButton } from '../../support/device.ts';
import { denyPermission } from '../../support/media.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openAsNewMember({ page, server }: SceneContext, path: string): Promise<void> {
  await openApp(page, await createTestMember(server), path);
}

async function openAsDemoGolfer({ page, getDemoGolfer }: SceneContext, path: string): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
}

async function openLibrary(context: SceneContext): Promise<void> {
  await openAsDemoGolfer(context, '/courses');
  await context.page.getByRole('radio', { name: 'Library' }).click();
}

async function scanCard(
  context: SceneContext,
  nines?: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await openAsNewMember(context, '/courses/scan');
  await scanSampleCard(context.page, nines);
  for (const name of buttonNames) await tapButton(context.page, name);
}

export const scenes: Scenes = {
  'courses--empty': (context) => openAsNewMember(context, '/courses'),
  'courses--my-cards': (context) => openAsDemoGolfer(context, '/courses'),
  async 'courses--nearby'(context) {
    await context.page.context().grantPermissions(['geolocation']);
    await context.page.context().setGeolocation({ latitude: 32.75, longitude: -117.15 });
    await openLibrary(context);
    await tapButton(context.page, 'I’m at this course');
    await context.page
      .getByText(/\d mi ·/)
      .first()
      .waitFor();
  },
  async 'courses--library-course'(context) {
    await openLibrary(context);
    await tapButton(context.page, /Juniper/);
  },
  async 'courses--offline'(context) {
    await context.page.route('**/courses/search', (route) => route.abort());
    await openLibrary(context);
  },
  async 'courses--nearest-town'(context) {
    await openLibrary(context);
    await tapButton(context.page, 'Nearest town');
    await context.page.getByRole('textbox', { name: 'Town, state or country' }).fill('san');
  },
  async 'course-card--needs-changes'(context) {
    await openAsDemoGolfer(context, '/courses');
    await tapButton(context.page, /Copper Mesa/);
  },
  async 'course-card--pars-only'({ page, server }) {
    const golfer = await createTestMember(server);
    const holes = buildTeeSet()
      .holes.slice(0, 9)
      .map(({ par }) => ({ par, distance: null, strokeIndex: null }));
    const name = 'The Honorable Company of Wednesday Golfers, Old Nine';
    const args = buildCourseCardArgs({
      course: buildCourse({ name, teeSets: [buildTeeSet({ holes, rating: null })] }),
    });
    await golfer.applyMutation(saveCourseCard, args);
    await openApp(page, golfer, `/courses/${args.id}`);
  },
  'course-status--empty': (context) => openAsNewMember(context, '/courses/status'),
  'course-status--decisions': (context) => openAsDemoGolfer(context, '/courses/status'),
  'course-entry--name': (context) => openAsNewMember(context, '/courses/new'),
  async 'course-entry--pars'(context) {
    await openAsNewMember(context, '/courses/new');
    await enterCourseName(context.page, 'Pine Hollow');
    await typeDigits(context.page, '453444');
  },
  async 'course-entry--locked'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/courses/new');
  },
  'course-scan--start': (context) => openAsNewMember(context, '/courses/scan'),
  async 'course-scan--camera-denied'(context) {
    await denyPermission(context.page, 'camera');
    await openAsNewMember(context, '/courses/scan');
  },
  'course-scan--no-card': (context) => scanCard(context, 'none'),
  'course-scan--one-nine': (context) => scanCard(context, 'front'),
  async 'course-scan--27-holes'(context) {
    await scanCard(context, 'front,back,front');
    await context.page.getByRole('checkbox', { name: /Second nine/ }).click();
  },
  'course-scan--result': (context) => scanCard(context),
  'course-scan--correction': (context) => scanCard(context, undefined, /^Check \d/),
  'course-scan--wrong-total': (context) => scanCard(context, undefined, /^Hole 2,/, '4'),
  'course-scan--tees': (context) => scanCard(context, undefined, /^Blue/),
  'course-scan--ratings': (context) => scanCard(context, undefined, 'Skip the check'),
  'course-admin--sign-in': ({ page }) => page.goto('/admin'),
  async 'course-admin--queue'({ page, server, getDemoGolfer }) {
    await getDemoGolfer();
    await openReviewQueue(page, server);
  },
  async 'course-admin--review'(context) {
    const { page, server } = context;
    await openAsNewMember(context, '/courses/scan');
    await Promise.all([
      page.waitForResponse((response) => response.request().method() === 'PUT'),
      saveScannedCard(page),
    ]);
    await Promise.all([
      page.waitForResponse((response) => String(response.request().postData()).includes('submitCourseCard')),
      tapButton(page, 'Submit for review'),
    ]);
    await openReviewQueue(page, server);
    await page.getByRole('link', { name: /Larkspur/ }).click();
  },
};
