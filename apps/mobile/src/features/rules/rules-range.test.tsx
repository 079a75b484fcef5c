import { membershipType } from '@golf/domain/membership';
import { addCalendarDays, DAY_MS, toCalendarDate } from '@golf/domain/primitives';
import { findRulesQuestion, getDailyQuestion, rulesAnswerType } from '@golf/domain/rules';
import { USER_ID } from '@golf/domain/test/builders';
import { createFakeClock } from '@golf/domain/test/fake-clock';
import { buildDailyAnswer, buildPracticeAnswer, getChoiceIndex } from '@golf/domain/test/rules-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';

const today = toCalendarDate(createFakeClock().getNow());
const dailyQuestion = getDailyQuestion(today);
const doubleHit = findRulesQuestion('double-hit');

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function answerQuestion(question, outcome) {
  await fireEvent.press(
    await screen.findByRole('radio', { name: question.choices[getChoiceIndex(question, outcome)] }),
  );
  await pressButton('Check answer');
}

it('extends the streak offline with a correct answer', async () => {
  await renderApp({
    url: '/rules/daily',
    documents: [[rulesAnswerType, buildDailyAnswer(addCalendarDays(today, -1))]],
  });

  await answerQuestion(dailyQuestion, 'correct');

  expect(screen.getByRole('heading', { name: '2-day streak' })).toBeOnTheScreen();
});

it('reports a reset streak after a wrong answer', async () => {
  await renderApp({ url: '/rules/daily' });

  await answerQuestion(dailyQuestion, 'wrong');

  expect(screen.getByRole('heading', { name: 'Streak reset' })).toBeOnTheScreen();
});

it('defines a rules term of the scenario', async () => {
  const missedAnswer = buildPracticeAnswer(findRulesQuestion('on-the-cart-path'), 'wrong');
  await renderApp({ url: '/rules/practice?scope=review', documents: [[rulesAnswerType, missedAnswer]] });

  await pressButton('Nearest point of complete relief');

  expect(screen.getByText('The closest spot where the problem is no longer in your way.')).toBeOnTheScreen();
});

it('keeps a daily answer after a restart', async () => {
  const { services } = await renderApp({ url: '/rules/daily' });

  await answerQuestion(dailyQuestion, 'wrong');

  expect(openStoredAccount(services).getDocuments(rulesAnswerType)).toMatchObject([
    { dailyDate: today, isCorrect: false },
  ]);
});

it('keeps the choice ungraded when the disk write fails', async () => {
  const { services } = await renderApp({ url: '/rules/daily' });
  await fireEvent.press(await screen.findByRole('radio', { name: dailyQuestion.choices[0] }));
  jest.spyOn(services.accountStorage.openRowStorage(USER_ID), 'writeRows').mockImplementationOnce(() => {
    throw new Error('disk full');
  });

  await pressButton('Check answer');

  expect(screen.getByRole('radio', { name: dailyQuestion.choices[0] })).toBeChecked();
});

it('asks the next day’s question on returning to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { services } = await renderApp({
    url: '/rules/daily',
    documents: [[rulesAnswerType, buildDailyAnswer(today)]],
  });
  await screen.findByRole('heading', { name: 'Good call' });

  services.clock.advanceTime(DAY_MS);
  await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(
    screen.getByRole('heading', { name: getDailyQuestion(addCalendarDays(today, 1)).title }),
  ).toBeOnTheScreen();
});

it('empties the review after two correct answers to a missed question', async () => {
  await renderApp({ url: '/rules', documents: [[rulesAnswerType, buildPracticeAnswer(doubleHit, 'wrong')]] });
  await pressButton(/^Review 1 missed question/);

  for (let setIndex = 0; setIndex < 2; setIndex += 1) {
    await answerQuestion(doubleHit, 'correct');
    await pressButton('See results');
    await pressButton('Keep going');
  }

  expect(screen.getByRole('heading', { name: 'Nothing to review' })).toBeOnTheScreen();
});

it('mixes the topics for an unknown scope', async () => {
  await renderApp({ url: '/rules/practice?scope=unknown' });

  expect(await screen.findByRole('heading', { name: 'Mixed practice' })).toBeOnTheScreen();
});

it('locks practice after a lapse', async () => {
  const membership = {
    id: USER_ID,
    plan: 'annual',
    expiresAt: '2026-01-01T00:00:00.000Z',
    renewalStatus: 'renewing',
  };

  await renderApp({ url: '/rules/practice', documents: [[membershipType, membership]] });

  expect(await screen.findByRole('heading', { name: 'For members' })).toBeOnTheScreen();
});
