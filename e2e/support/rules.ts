import { getItemAt } from '@golf/domain/primitives';
import { RULES_QUESTIONS, type RulesQuestion } from '@golf/domain/rules';
import { getChoiceIndex, type Outcome } from '@golf/domain/test/rules-builders';
import type { Page } from '@playwright/test';

import { tapButton } from './device.ts';

/** Answers the question on screen with `outcome`, and returns that question. */
export async function answerQuestion(page: Page, outcome: Outcome): Promise<RulesQuestion> {
  await page.getByRole('radiogroup', { name: 'Choices' }).waitFor();
  const headings = await page.getByRole('heading').allTextContents();
  const question = getItemAt(
    RULES_QUESTIONS.filter(({ title }) => headings.includes(title)),
    0,
  );
  await page.getByRole('radio').nth(getChoiceIndex(question, outcome)).click();
  await tapButton(page, 'Check answer');
  return question;
}

/** Answers one practice question for each of `outcomes`, moving on after each. */
export async function answerPracticeSet(page: Page, outcomes: Outcome[]): Promise<void> {
  for (const outcome of outcomes) {
    await answerQuestion(page, outcome);
    await tapButton(page, /^(Next question|See results)$/);
  }
}
