import { saveCourseCard } from '@golf/domain/courses';
import {
  listStages,
  loopType,
  MILESTONES,
  stageAttemptType,
  type Milestone,
  type Stage,
} from '@golf/domain/loops';
import { saveDrillLog } from '@golf/domain/practice';
import { roundType } from '@golf/domain/rounds';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { buildDrillLog } from '@golf/domain/test/practice-builders';
import { createTestMember } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { addBogeyRound } from './support/past-rounds.ts';
import { tapRadio } from './support/rounds.ts';

async function completeMilestone(page: Page, { goal }: Milestone) {
  if (goal.type === 'drills') {
    await tapButton(page, 'Start practice');
    for (const name of ['Next drill', 'Next drill', 'Finish']) {
      await tapRadio(page, '3');
      await tapButton(page, name);
    }
    await tapButton(page, 'Done');
  } else if (goal.type === 'quiz') {
    await tapButton(page, 'Answer 3 questions');
    for (const { choices, correctIndex } of goal.questions) {
      await tapRadio(page, choices[correctIndex]);
      await tapButton(page, /^(Next question|Finish)$/);
    }
  } else {
    for (const name of ['Start your round', /Pine Hollow/]) await tapButton(page, name);
    await tapRadio(page, 'Front 9');
    await tapButton(page, 'Start round');
    for (const name of [...Array(8).fill('Next hole'), 'Finish round']) {
      await tapRadio(page, /Bogey/);
      await tapButton(page, name);
    }
    await expect(page.getByText('Round complete')).toBeVisible();
    await tapButton(page, 'Back');
  }
}

/** Scores exactly the pass mark in each test of `stage`. */
async function passStage(page: Page, stage: Stage) {
  for (const name of [`Next: ${stage.title}`, 'Start the test']) await tapButton(page, name);
  for (const { trialCount, passMark, successLabel } of stage.tests) {
    for (let index = 0; index < trialCount; index += 1)
      await tapButton(page, index < passMark ? successLabel : 'Missed');
    await tapButton(page, /^(Next: |See recap)/);
  }
  await tapButton(page, 'Continue');
}

/** Shares the open card, and returns the message of the preview's share sheet. */
async function sharePicture(page: Page) {
  const dialogMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await tapButton(page, 'Share picture');
  return dialogMessage;
}

test('a new beginner finishes the Starter Loop and Break 100 offline', async ({ page, context, server }) => {
  test.slow();
  const golfer = await createTestMember(server, { level: 'beginner' });
  await golfer.applyMutation(saveCourseCard, buildCourseCardArgs());
  await openApp(page, golfer);
  await expect(page.getByRole('heading', { name: 'Hold the club' })).toBeVisible();
  await context.setOffline(true);

  await test.step('Starter Loop', async () => {
    await tapButton(page, 'Start lesson');
    for (const milestone of MILESTONES) {
      await completeMilestone(page, milestone);
      await tapButton(page, /^(Next: |See your medal)/);
    }
    await expect(page.getByRole('heading', { name: 'Loop finished' })).toBeVisible();
  });

  await test.step('Break 100', async () => {
    for (const name of ['See all loops', /^Break 100/]) await tapButton(page, name);
    for (const stage of listStages('break100')) await passStage(page, stage);
    await tapButton(page, 'Share your medal');
    expect(await sharePicture(page)).toContain('Ready to break 100');
  });

  await test.step('sync after reconnection', async () => {
    expect(await golfer.listDocuments(stageAttemptType)).toEqual([]);
    await context.setOffline(false);
    await expect.poll(() => golfer.listDocuments(stageAttemptType)).toHaveLength(6);
    expect(await golfer.listDocuments(loopType)).toContainEqual(
      expect.objectContaining({ confirmedMilestoneIds: ['etiquette', 'pace', 'scoring'] }),
    );
  });
});

test('an unfinished attempt survives a restart', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/loops/break90/short-putts');
  for (const name of ['Start the test', 'Holed', 'Missed', 'Holed']) await tapButton(page, name);

  await page.goto('/loops/break90/short-putts');
  await tapButton(page, 'Resume the test');

  await expect(page.getByRole('img', { name: '2 made, 1 missed, of 10' })).toBeVisible();
});

test('Round Summary shares a picture of the round', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await addBogeyRound(golfer, 1);
  const [round] = await golfer.listDocuments(roundType);
  await openApp(page, golfer, `/rounds/${round.id}/summary`);

  await tapButton(page, 'Share this round');

  expect(await sharePicture(page)).toContain('Pine Hollow');
});

test('practice results share a picture of a personal best', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveDrillLog, buildDrillLog({ result: 0 }));
  await openApp(page, golfer, '/drills/clock-drill');
  for (const name of ['Practice this drill', /^Increase/, /^Increase/]) await tapButton(page, name);
  await tapRadio(page, '4');

  for (const name of ['Finish', /^Share your best/]) await tapButton(page, name);

  expect(await sharePicture(page)).toContain('Personal best');
});

test('switching off the daily rule cancels its reminders', async ({ page, server }) => {
  const readSchedule = () => page.evaluate(() => localStorage.getItem('notificationSchedule'));
  await openApp(page, await createTestMember(server), '/settings');
  for (const name of [/^Notifications/, 'Allow notifications']) await tapButton(page, name);
  await expect.poll(readSchedule).toContain('/rules/daily');

  await page.getByRole('switch', { name: 'Daily rule' }).click();

  await expect.poll(readSchedule).toBe('[]');
});
