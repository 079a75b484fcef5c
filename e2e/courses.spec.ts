import { courseCardType } from '@golf/domain/courses';
import { buildCourse } from '@golf/domain/test/builders';
import { SAMPLE_CARD } from '@golf/domain/test/sample-scorecard';
import { decideSubmission } from '@golf/server/src/courses/review';
import { publishNewCard, REVIEWER_EMAIL, submitNewCard } from '@golf/server/test/course-submissions';
import { createTestMember } from '@golf/server/test/test-account';
import { startTestServer } from '@golf/server/test/test-server';

import {
  enterCourseName,
  openReviewQueue,
  saveScannedCard,
  scanSampleCard,
  typeDigits,
} from './support/courses.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { denyPermission } from './support/media.ts';

test('acceptance check 9: a canceled Course Card is an editable draft', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await submitNewCard(golfer);
  await openApp(page, golfer, '/courses/status');

  await tapButton(page, 'Cancel review');
  for (const label of ['See my cards', /Pine Hollow/, /Edit card/, 'Continue']) await tapButton(page, label);
  await page.getByRole('textbox', { name: 'Course name' }).fill('Pine Hollow North');
  await tapButton(page, 'Save card');

  await expect
    .poll(() => golfer.listDocuments(courseCardType))
    .toMatchObject([{ reviewState: 'draft', course: { name: 'Pine Hollow North' } }]);
});

test('acceptance check 12: a denied camera is explained, with manual entry', async ({ page, server }) => {
  await denyPermission(page, 'camera');

  await openApp(page, await createTestMember(server), '/courses/scan');

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await tapButton(page, 'Enter by hand');
  await expect(page.getByRole('textbox', { name: 'Course name' })).toBeVisible();
});

test('returns to Round Setup with a card made of a name and pars', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/rounds/new');

  await tapButton(page, 'Enter by hand');
  await page.getByRole('radio', { name: '9 holes' }).click();
  await enterCourseName(page, 'Meadow Nine');
  await typeDigits(page, '453444435');
  await tapButton(page, 'Save card');

  await expect(page).toHaveURL(/rounds\/new/);
  await expect(page.getByText('Meadow Nine').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter by hand' })).toBeHidden();
});

test('finds a library course in Round Setup from the phone’s position', async ({ page, server }) => {
  const position = { latitude: 56.34, longitude: -2.8 };
  await publishNewCard(server, await createTestMember(server), {
    course: buildCourse({ name: 'Eden Links', position }),
  });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
  await openApp(page, await createTestMember(server), '/rounds/new');

  for (const label of ['I’m at this course', /Eden Links/]) await tapButton(page, label);

  await expect(page.getByRole('heading', { name: 'Eden Links' })).toBeVisible();
});

test('opens the editor from a request for changes', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await decideSubmission(server, await submitNewCard(golfer), {
    outcome: 'needsChanges',
    notes: 'Add the Gold tees.',
  });
  await openApp(page, golfer, '/courses/status');

  for (const label of ['Open card', 'Fix this card']) await tapButton(page, label);

  await expect(page.getByRole('heading', { name: 'Edit card' })).toBeVisible();
});

test('saves a card scanned from two photos after its highlighted cells are checked', async ({
  page,
  server,
}) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, '/courses/scan');

  await scanSampleCard(page, 'back');
  await page.getByText('Got nine holes').waitFor();
  await scanSampleCard(page, 'front', 'Photograph the other nine');
  for (const label of ['Check 2 numbers', 'Looks right']) await tapButton(page, label);
  await typeDigits(page, '127');
  for (const label of ['Continue', 'They match', 'Save card']) await tapButton(page, label);

  const teeSets = [SAMPLE_CARD.blue, SAMPLE_CARD.white, SAMPLE_CARD.red].map((distances) => ({
    holes: distances.map((distance) => ({ distance })),
  }));
  await expect
    .poll(() => golfer.listDocuments(courseCardType))
    .toMatchObject([{ course: { name: SAMPLE_CARD.name, teeSets } }]);
});

test('asks before discarding the first photo of a scan', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/rounds/new');
  await tapButton(page, /^Scan/);
  await scanSampleCard(page, 'front');
  await page.getByText('Got nine holes').waitFor();

  await tapButton(page, 'Back');

  await expect(page.getByText('Leave without saving?')).toBeVisible();
});

test('a reviewer approves a scanned card beside its photo', async ({ page, secondPage, server }) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, '/courses/scan');
  await saveScannedCard(page);
  await tapButton(page, 'Submit for review');

  await expect(async () => {
    await openReviewQueue(secondPage, server);
    await secondPage.getByRole('link', { name: /Larkspur/ }).click({ timeout: 2000 });
    await expect(secondPage.getByRole('img')).toHaveJSProperty('naturalHeight', 780, { timeout: 2000 });
  }).toPass();
  await tapButton(secondPage, 'Approve');

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('shows a reviewer’s notes to the golfer as typed', async ({ page, secondPage, server }) => {
  const golfer = await createTestMember(server);
  await submitNewCard(golfer, { course: buildCourse({ name: 'Oak & <b>Ash</b>' }) });
  await openApp(page, golfer, '/courses/status');
  await openReviewQueue(secondPage, server);

  await secondPage.getByRole('link', { name: 'Oak & <b>Ash</b>' }).click();
  await secondPage.getByLabel('Notes for the golfer').fill('Hole 4 is <400 yards.');
  await tapButton(secondPage, 'Request changes');

  await expect(page.getByText('Hole 4 is <400 yards.')).toBeVisible();
});

test('keeps the card when its update is dismissed', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await publishNewCard(server, golfer);
  await openApp(page, golfer, '/courses/status');

  for (const label of ['Dismiss', 'See my cards']) await tapButton(page, label);

  await expect(page.getByRole('button', { name: /Pine Hollow/ })).toBeVisible();
});

test('corrects a library course in a new draft', async ({ page, server }) => {
  await publishNewCard(server, await createTestMember(server), {
    course: buildCourse({ name: 'Falcon Ridge' }),
  });
  const golfer = await createTestMember(server);
  await openApp(page, golfer, '/courses');

  await tapButton(page, 'Search the library');
  await page.getByRole('textbox', { name: 'Search courses' }).fill('falcon');
  for (const label of [/Falcon Ridge/, 'Add to my cards', /Correct this card/, 'Continue', 'Save card'])
    await tapButton(page, label);

  await expect
    .poll(async () => (await golfer.listDocuments(courseCardType)).map((card) => card.reviewState).sort())
    .toEqual(['approved', 'draft']);
});

test('signs a reviewer in with an emailed code', async ({ page }) => {
  const { url, mailer, stop } = await startTestServer();
  try {
    await page.goto(`${url}/admin`);

    await page.getByLabel('Email').fill(REVIEWER_EMAIL);
    await tapButton(page, 'Send me a code');
    await page.getByLabel('Six-digit code').waitFor();
    await page.getByLabel('Six-digit code').fill(mailer.getSignInCode(REVIEWER_EMAIL));
    await tapButton(page, 'Sign in');

    await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  } finally {
    await page.context().close();
    await stop();
  }
});
