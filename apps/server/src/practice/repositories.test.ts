import {
  createPracticePlan,
  deletePracticePlan,
  drillLogType,
  finishPracticePlan,
  practicePlanType,
  saveDrillLog,
} from '@golf/domain/practice';
import { buildDrillLog, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createGolferWithPlan() {
  const golfer = await createTestMember(server);
  const plan = buildPracticePlan(['coin-taps', 'clock-drill'], { scheduledOn: '2026-05-16' });
  await golfer.applyMutation(createPracticePlan, plan);
  return { golfer, plan };
}

it('returns a plan as it was saved', async () => {
  const { golfer, plan } = await createGolferWithPlan();

  expect(await golfer.listDocuments(practicePlanType)).toEqual([
    { ...plan, userId: golfer.userId, createdAt: server.clock.getNow().toISOString() },
  ]);
});

it('keeps a log that arrives after its plan was deleted', async () => {
  const { golfer, plan } = await createGolferWithPlan();
  await golfer.applyMutation(deletePracticePlan, plan);

  await golfer.applyMutation(saveDrillLog, buildDrillLog({ planId: plan.id, result: 9 }));

  expect(await golfer.listDocuments(drillLogType)).toMatchObject([{ result: 9 }]);
});

it('refuses a change to the plan of another golfer', async () => {
  const { plan } = await createGolferWithPlan();
  const otherGolfer = await createTestMember(server);

  expect(await otherGolfer.pushMutation(finishPracticePlan, plan)).toMatchObject({ code: 'forbidden' });
});

it('refuses a new plan after a membership lapse', async () => {
  const golfer = await createTestMember(server);
  await expireMembership(server, golfer);

  expect(await golfer.pushMutation(createPracticePlan, buildPracticePlan(['leapfrog']))).toMatchObject({
    code: 'membershipRequired',
  });
});
