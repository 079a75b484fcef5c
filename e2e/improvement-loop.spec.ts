import { randomUUID } from 'node:crypto';

import { findDrill } from '@golf/domain/drills';
import { saveHistoryEntry, tagNote } from '@golf/domain/history';
import { practicePlanType } from '@golf/domain/practice';
import type { FaultCode } from '@golf/domain/skills';
import { storeSwing } from '@golf/server/test/store-swing';
import { createTestMember, type TestAccount } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { sendQuestion } from './support/coach.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { addBogeyRound } from './support/past-rounds.ts';
import type { PreviewServer } from './support/preview-server.ts';

const SETTINGS = { level: 'competitive', handedness: 'left', distanceUnit: 'meters' } as const;

interface InputCase {
  inputName: string;
  addInput(golfer: TestAccount, server: PreviewServer): Promise<unknown>;
  faultCode: FaultCode;
  expectedAdvice: RegExp;
  question: string;
  expectedAnswer: RegExp;
}

function addRecap(golfer: TestAccount): Promise<void> {
  const text = 'Putting was great but I kept hooking the driver';
  const tags = tagNote(text, 'voice', SETTINGS.handedness);
  return golfer.applyMutation(saveHistoryEntry, {
    id: randomUUID(),
    type: 'voice',
    text,
    mediaKey: null,
    ...tags,
  });
}

const INPUT_CASES: InputCase[] = [
  {
    inputName: 'a swing fault',
    addInput: (golfer, server) => storeSwing(server, golfer.userId, { handedness: SETTINGS.handedness }),
    faultCode: 'earlyExtension',
    expectedAdvice: /Your swing video showed early extension/,
    question: 'What did my last swing show?',
    expectedAnswer: /From your .*early extension/i,
  },
  {
    inputName: 'a recap',
    addInput: addRecap,
    faultCode: 'hook',
    expectedAdvice: /Your recap mentioned.* hook/,
    question: 'What did I say in my recap?',
    expectedAnswer: /I kept hooking the driver/,
  },
  {
    inputName: 'a round',
    addInput: (golfer) => addBogeyRound(golfer, 1),
    faultCode: 'puttingPace',
    expectedAdvice: /You three-putted 6 of 18 greens/,
    question: 'Review my last round',
    expectedAnswer: /You shot 90 \(\+18\)/,
  },
];

/** Starts the plan that Home proposes, and returns the faults that its drills address. */
async function startProposedPlan(page: Page, golfer: TestAccount): Promise<FaultCode[]> {
  await tapButton(page, 'Start practice');
  await expect.poll(() => golfer.listDocuments(practicePlanType)).toHaveLength(1);
  const plans = await golfer.listDocuments(practicePlanType);
  return plans.flatMap(({ items }) => items.flatMap(({ drillId }) => findDrill(drillId)?.faultCodes ?? []));
}

test('the plan of a golfer without inputs addresses none of the tested faults', async ({ page, server }) => {
  const golfer = await createTestMember(server, SETTINGS);
  // With no fault to address, the calendar date chooses among equally suitable drills.
  await page.clock.setSystemTime(new Date(2027, 0, 8, 12));
  await openApp(page, golfer);

  const faultCodes = await startProposedPlan(page, golfer);

  expect(INPUT_CASES.filter(({ faultCode }) => faultCodes.includes(faultCode))).toEqual([]);
});

for (const { inputName, addInput, faultCode, expectedAdvice, question, expectedAnswer } of INPUT_CASES) {
  test(`${inputName} replaces the priority that Home plans for`, async ({ page, server }) => {
    const golfer = await createTestMember(server, SETTINGS);
    await openApp(page, golfer);
    await page.getByRole('heading', { name: 'Let’s start with your irons' }).waitFor();

    await addInput(golfer, server);

    await expect(page.getByText(expectedAdvice)).toBeVisible();
    expect(await startProposedPlan(page, golfer)).toContain(faultCode);
  });

  test(`the coach discusses ${inputName}`, async ({ page, server }) => {
    const golfer = await createTestMember(server, SETTINGS);
    await addInput(golfer, server);
    await openApp(page, golfer, '/coach');

    await sendQuestion(page, question);

    await expect(page.getByText(expectedAnswer)).toBeVisible();
  });
}
