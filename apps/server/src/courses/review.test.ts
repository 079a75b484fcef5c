import { randomUUID } from 'node:crypto';

import {
  cancelCourseReview,
  courseCardType,
  deleteCourseCard,
  searchCoursesEndpoint,
  submitCourseCard,
} from '@golf/domain/courses';
import { buildCourse } from '@golf/domain/test/builders';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { publishNewCard, submitNewCard } from '../../test/course-submissions.ts';
import { registerPushToken } from '../../test/register-push-token.ts';
import { createTestAccount, createTestMember, type TestAccount } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { users } from '../auth/tables.ts';
import { deleteMediaJob } from '../media/jobs.ts';
import { startWorker } from '../start-worker.ts';
import { decideSubmission } from './review.ts';
import { courseCards, libraryCourses } from './tables.ts';

const APPROVAL = { outcome: 'approved', notes: '' } as const;

let server: TestServer;
let golfer: TestAccount;
let otherMember: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
  otherMember = await createTestMember(server);
});
beforeEach(async () => {
  await server.database.delete(courseCards);
  await server.database.delete(libraryCourses);
  golfer = await createTestMember(server);
});
afterAll(() => server.stop());

function publishCourse(name, position = null) {
  return publishNewCard(server, golfer, { course: buildCourse({ name, position }) });
}

async function searchCourses(query, position = null) {
  return (await server.callEndpoint(searchCoursesEndpoint, { query, position }, otherMember)).json().courses;
}

async function searchNames(query, position = null) {
  return (await searchCourses(query, position)).map(({ course }) => course.name);
}

describe('review', () => {
  it('gives a cancel that races an approval exactly one outcome', async () => {
    for (let index = 0; index < 10; index += 1) {
      const submission = await submitNewCard(golfer, { course: buildCourse({ name: `Race ${index}` }) });
      const { cardId, submissionId } = submission;

      const [cancellation, approval] = await Promise.allSettled([
        golfer.applyMutation(cancelCourseReview, { id: cardId, submissionId }),
        // A growing delay moves the approval through the cancel's transaction.
        server.database.$client
          .query(`select pg_sleep(${index / 1000})`)
          .then(() => decideSubmission(server, submission, APPROVAL)),
      ]);

      const card = await server.documentStore.findDocument(courseCardType, cardId, golfer.userId);
      const libraryCount = (await searchCourses(`Race ${index}`)).length;
      expect([
        ['fulfilled', 'rejected', 'draft', 0],
        ['rejected', 'fulfilled', 'approved', 1],
      ]).toContainEqual([cancellation.status, approval.status, card.reviewState, libraryCount]);
    }
  });

  it('refuses a decision on a submission that was withdrawn and sent again', async () => {
    const submission = await submitNewCard(golfer);
    await golfer.applyMutation(cancelCourseReview, { id: submission.cardId, ...submission });
    await golfer.applyMutation(submitCourseCard, { id: submission.cardId, submissionId: randomUUID() });

    await expect(decideSubmission(server, submission, APPROVAL)).rejects.toMatchObject({ code: 'conflict' });
  });

  it('does not let another account cancel a submission', async () => {
    const { cardId, submissionId } = await submitNewCard(golfer);

    expect(await otherMember.pushMutation(cancelCourseReview, { id: cardId, submissionId })).toMatchObject({
      code: 'forbidden',
    });
  });

  it('pushes the decision to the golfer', async () => {
    const pushToken = await registerPushToken(server, golfer);
    await publishCourse('Pine Hollow');

    await startWorker(server);

    await expect
      .poll(() => server.pushSender.getSentContents(pushToken))
      .toMatchObject([{ body: 'Pine Hollow is now in the library.', path: '/courses/status' }]);
  });

  it('queues the deletion of a deleted card’s photo', async () => {
    const mediaKey = randomUUID();
    const { cardId } = await submitNewCard(golfer, { photoKeys: [mediaKey] });
    const enqueueJob = vi.spyOn(server.jobQueue, 'enqueueJob');

    await golfer.applyMutation(deleteCourseCard, { id: cardId });

    expect(enqueueJob).toHaveBeenCalledWith(expect.anything(), deleteMediaJob, {
      userId: golfer.userId,
      mediaKey,
    });
  });
});

describe('library', () => {
  it.each(['st olavs', ' HØYE ', 'hoye golf club', 'St. Olav’s'])(
    "finds St. Olav's Høye by %j",
    async (query) => {
      await publishCourse("St. Olav's Høye");
      await publishCourse('Pine Hollow');

      expect(await searchNames(query)).toEqual(["St. Olav's Høye"]);
    },
  );

  it('omits a card that is still in review', async () => {
    await submitNewCard(golfer);

    expect(await searchNames('')).toEqual([]);
  });

  it('lists the courses within 300 km, nearest first', async () => {
    await publishCourse('Alder', { latitude: 61, longitude: 10 });
    await publishCourse('Birch', { latitude: 60, longitude: 11 });
    await publishCourse('Cedar', { latitude: 60, longitude: 20 });

    expect(await searchCourses('', { latitude: 60, longitude: 10 })).toMatchObject([
      { course: { name: 'Birch' }, distanceKilometers: expect.closeTo(55.6, 1) },
      { course: { name: 'Alder' }, distanceKilometers: expect.closeTo(111.2, 1) },
    ]);
  });

  it('replaces a course with its approved correction', async () => {
    await publishCourse('Pine Holow');
    const [{ id }] = await searchCourses('pine');

    await publishNewCard(server, golfer, { libraryCourseId: id });

    expect(await searchNames('pine')).toEqual(['Pine Hollow']);
  });

  it('keeps a course after its submitter’s account is deleted', async () => {
    await publishCourse('Pine Hollow');

    await server.database.delete(users).where(eq(users.id, golfer.userId));

    expect(await searchNames('pine')).toEqual(['Pine Hollow']);
  });

  it('refuses a search without a membership', async () => {
    const response = await server.callEndpoint(
      searchCoursesEndpoint,
      { query: '', position: null },
      await createTestAccount(server),
    );

    expect(response.statusCode).toBe(403);
  });
});
