import { HOUR_MS, MINUTE_MS } from '@golf/domain/primitives';
import {
  reminderSettingsType,
  replacePushRemindersEndpoint,
  updateReminderSettings,
} from '@golf/domain/reminders';
import { afterAll, expect, it, vi } from 'vitest';

import { registerPushToken } from '../../test/register-push-token.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { registerPushJobs } from '../push/jobs.ts';
import { sendDueReminders } from './jobs.ts';

const server = await startTestServer();
await registerPushJobs(server);
afterAll(server.stop);

const content = { title: 'Today’s rule is ready', body: 'What’s the ruling?', path: '/rules/daily' };
const reminder = { ...content, dueOn: '2026-05-28', dueAt: '2026-05-28T17:00:00.000Z' };

function uploadReminders(account, reminders) {
  return server.callEndpoint(replacePushRemindersEndpoint, { reminders }, account);
}

function createClock(delayMs) {
  return { getNow: () => new Date(Date.parse(reminder.dueAt) + delayMs) };
}

/** Runs the job at each of `delaysMs` after `reminder` is due, and counts the pushes queued for `account`. */
async function countQueuedPushes(account, delaysMs) {
  const enqueueJob = vi.fn();
  for (const delayMs of delaysMs)
    await sendDueReminders({ ...server, jobQueue: { enqueueJob }, clock: createClock(delayMs) });
  return enqueueJob.mock.calls.filter(([, , { userIds }]) => userIds.includes(account.userId)).length;
}

it('pushes a due reminder to the golfer’s phone', async () => {
  const account = await createTestAccount(server);
  const pushToken = await registerPushToken(server, account);
  await uploadReminders(account, [reminder]);

  await sendDueReminders({ ...server, clock: createClock(MINUTE_MS) });

  await expect.poll(() => server.pushSender.getSentContents(pushToken)).toEqual([content]);
});

it.each([
  ['nothing before the due time', [-MINUTE_MS], 0],
  ['a reminder once over two runs', [0, 5 * MINUTE_MS], 1],
  ['nothing three hours late', [3 * HOUR_MS], 0],
])('queues %s', async (_name, delaysMs, expectedCount) => {
  const account = await createTestAccount(server);
  await uploadReminders(account, [reminder]);

  expect(await countQueuedPushes(account, delaysMs)).toBe(expectedCount);
});

it('cancels the reminders that a later upload omits', async () => {
  const account = await createTestAccount(server);
  await uploadReminders(account, [reminder]);

  await uploadReminders(account, []);

  expect(await countQueuedPushes(account, [0])).toBe(0);
});

it('keeps another golfer’s reminders after an upload', async () => {
  const account = await createTestAccount(server);
  await uploadReminders(account, [reminder]);

  await uploadReminders(await createTestAccount(server), []);

  expect(await countQueuedPushes(account, [0])).toBe(1);
});

it.each([
  ['two reminders on one day', [reminder, reminder]],
  ['a path outside the app', [{ ...reminder, path: '//example.com' }]],
])('refuses %s', async (_name, reminders) => {
  const response = await uploadReminders(await createTestAccount(server), reminders);

  expect(response.statusCode).toBe(400);
});

it('merges separate changes to the settings', async () => {
  const account = await createTestAccount(server);

  await account.applyMutation(updateReminderSettings, { isDailyRuleEnabled: false });
  await account.applyMutation(updateReminderSettings, { minuteOfDay: 480 });

  expect(await account.listDocuments(reminderSettingsType)).toMatchObject([
    { isDailyRuleEnabled: false, minuteOfDay: 480 },
  ]);
});
