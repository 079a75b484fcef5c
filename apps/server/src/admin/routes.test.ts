import { cancelCourseReview, courseCardType } from '@golf/domain/courses';
import { buildCourse } from '@golf/domain/test/builders';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { publishNewCard, REVIEWER_EMAIL, submitNewCard } from '../../test/course-submissions.ts';
import { createTestMember } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { staffEmailsSchema } from './staff-config.ts';

let server: TestServer;
let reviewer: ReturnType<typeof createBrowser>;

/** Keeps cookies, and sends the CSRF token of the last page with each form. */
function createBrowser() {
  const cookies = {};
  let csrfToken = '';
  async function sendRequest(options) {
    const response = await server.app.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = response.body.match(/name="_csrf" value="([^"]+)"/)?.[1] ?? csrfToken;
    return response;
  }
  return {
    openPage: (url) => sendRequest({ url }),
    submitForm: (url, fields) =>
      sendRequest({
        url,
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({ _csrf: csrfToken, ...fields }).toString(),
      }),
  };
}

async function signIn(email) {
  const browser = createBrowser();
  await browser.openPage('/admin/sign-in');
  await browser.submitForm('/admin/sign-in', { email });
  await browser.submitForm('/admin/sign-in', { email, code: server.mailer.getSignInCode(email) });
  return browser;
}

async function createSubmission(course = buildCourse()) {
  const golfer = await createTestMember(server);
  const { cardId, submissionId } = await submitNewCard(golfer, { course });
  return { golfer, args: { id: cardId, submissionId }, path: `/admin/cards/${cardId}/${submissionId}` };
}

beforeAll(async () => {
  server = await startTestServer();
  reviewer = await signIn(REVIEWER_EMAIL);
});
afterAll(() => server.stop());

it('parses STAFF_EMAILS in any letter case', () => {
  expect(staffEmailsSchema.parse(' Ann@Example.com, bo@example.com,')).toEqual([
    'ann@example.com',
    'bo@example.com',
  ]);
});

it('does not admit an address that is not staff', async () => {
  const browser = await signIn('golfer@example.com');

  expect((await browser.openPage('/admin')).headers.location).toBe('/admin/sign-in');
});

it('does not accept a golfer’s session as the staff cookie', async () => {
  const { golfer, path } = await createSubmission();

  const response = await server.app.inject({ url: path, cookies: { staff_session: golfer.token } });

  expect(response.headers.location).toBe('/admin/sign-in');
});

it('ends the session on sign-out', async () => {
  const browser = await signIn(REVIEWER_EMAIL);

  await browser.submitForm('/admin/sign-out', {});

  expect((await browser.openPage('/admin')).headers.location).toBe('/admin/sign-in');
});

it.each([
  ['approved', 'the page’s CSRF token', {}],
  ['pending', 'no CSRF token', { _csrf: '' }],
])('leaves a card %s after an approval with %s', async (reviewState, _token, fields) => {
  const { golfer, path } = await createSubmission();

  await reviewer.submitForm(path, { outcome: 'approved', notes: '', ...fields });

  expect(await golfer.listDocuments(courseCardType)).toMatchObject([{ reviewState }]);
});

it('escapes the course name', async () => {
  const { path } = await createSubmission(buildCourse({ name: '<i>Oak</i>' }));

  const { body } = await reviewer.openPage(path);

  expect(body).toContain('<h1>&lt;i&gt;Oak&lt;/i&gt;</h1>');
  expect(body).not.toContain('<i>');
});

it.each([
  ['a similar name', { name: 'The Kestrel Golf Club' }],
  ['a position within 2 km', { name: 'Old Course', position: { latitude: 50.01, longitude: 5 } }],
])('lists a library course with %s as a likely duplicate', async (_similarity, changes) => {
  const { golfer, path } = await createSubmission(buildCourse(changes));
  await publishNewCard(server, golfer, {
    course: buildCourse({ name: 'Kestrel Links', position: { latitude: 50, longitude: 5 } }),
  });

  expect((await reviewer.openPage(path)).body).toContain('Kestrel Links');
});

it('asks for notes with a request for changes', async () => {
  const { path } = await createSubmission();

  expect((await reviewer.submitForm(path, { outcome: 'needsChanges', notes: '' })).body).toContain(
    'Tell the golfer what to change.',
  );
});

it('tells the reviewer that a card was withdrawn', async () => {
  const { golfer, args, path } = await createSubmission();
  await golfer.applyMutation(cancelCourseReview, args);

  expect((await reviewer.submitForm(path, { outcome: 'approved', notes: '' })).body).toContain(
    'No longer in review',
  );
});
