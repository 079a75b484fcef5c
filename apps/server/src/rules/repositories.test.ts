import {
  answerDailyQuestion,
  answerPracticeQuestion,
  RULES_QUESTIONS,
  rulesAnswerType,
} from '@golf/domain/rules';
import { buildDailyAnswer, buildPracticeAnswer } from '@golf/domain/test/rules-builders';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestAccount, createTestMember } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

/** The date of the test server's clock. */
const TODAY = '2026-05-14';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it('stores the daily answer of a non-member', async () => {
  const golfer = await createTestAccount(server);
  const answer = buildDailyAnswer(TODAY);

  await golfer.applyMutation(answerDailyQuestion, answer, new Date(answer.answeredAt));

  expect(await golfer.listDocuments(rulesAnswerType)).toEqual([{ ...answer, userId: golfer.userId }]);
});

it('refuses the practice answer of a non-member', async () => {
  const golfer = await createTestAccount(server);

  const result = await golfer.pushMutation(
    answerPracticeQuestion,
    buildPracticeAnswer(RULES_QUESTIONS[0], 'correct'),
  );

  expect(result).toMatchObject({ code: 'membershipRequired' });
});

it('grades the choice itself', async () => {
  const golfer = await createTestMember(server);

  await golfer.applyMutation(answerPracticeQuestion, {
    ...buildPracticeAnswer(RULES_QUESTIONS[0], 'wrong'),
    isCorrect: true,
  });

  expect(await golfer.listDocuments(rulesAnswerType)).toMatchObject([{ isCorrect: false }]);
});

it('never changes a stored answer', async () => {
  const golfer = await createTestAccount(server);
  const wrongAnswer = buildDailyAnswer(TODAY, 'wrong');
  await golfer.applyMutation(answerDailyQuestion, wrongAnswer);

  await golfer.applyMutation(answerDailyQuestion, { ...buildDailyAnswer(TODAY), id: wrongAnswer.id });

  expect(await golfer.listDocuments(rulesAnswerType)).toMatchObject([{ isCorrect: false }]);
});

it('accepts a daily answer that was queued offline for a week', async () => {
  const golfer = await createTestAccount(server);
  const answer = buildDailyAnswer('2026-05-07');

  await golfer.applyMutation(answerDailyQuestion, answer, new Date(answer.answeredAt));

  expect(await golfer.listDocuments(rulesAnswerType)).toMatchObject([{ dailyDate: '2026-05-07' }]);
});

it.each([
  [{ dailyDate: '2026-05-12' }, 'invalid'],
  [{ dailyDate: '2026-05-16' }, 'invalid'],
  [{ chosenIndex: 3 }, 'invalid'],
  [{ questionId: 'unknown' }, 'notFound'],
])('rejects a daily answer with %j as %s', async (overrides, expectedCode) => {
  const golfer = await createTestAccount(server);

  const result = await golfer.pushMutation(answerDailyQuestion, { ...buildDailyAnswer(TODAY), ...overrides });

  expect(result).toMatchObject({ code: expectedCode });
});

it('refuses the answer id of another golfer', async () => {
  const [golfer, otherGolfer] = await Promise.all([createTestAccount(server), createTestAccount(server)]);
  const answer = buildDailyAnswer(TODAY);
  await golfer.applyMutation(answerDailyQuestion, answer);

  expect(await otherGolfer.pushMutation(answerDailyQuestion, answer)).toMatchObject({ code: 'forbidden' });
});
