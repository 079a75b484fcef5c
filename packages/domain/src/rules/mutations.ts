import { calendarDateSchema, countCalendarDays } from '../primitives/index.ts';
import { defineMutation, MutationRejection, type MutationContext } from '../sync/index.ts';
import { rulesAnswerSchema, rulesAnswerType, type RulesAnswer } from './answer.ts';
import { findRulesQuestion } from './question-bank.ts';

const choiceSchema = rulesAnswerSchema.pick({ id: true, questionId: true, chosenIndex: true });

function gradeChoice(
  choice: Pick<RulesAnswer, 'id' | 'questionId' | 'chosenIndex' | 'dailyDate'>,
  { userId, occurredAt }: MutationContext,
): RulesAnswer {
  const question = findRulesQuestion(choice.questionId);
  if (!question) throw new MutationRejection('notFound', 'That question is no longer in Rules Range.');
  return {
    ...choice,
    userId,
    isCorrect: choice.chosenIndex === question.correctIndex,
    answeredAt: occurredAt,
  };
}

export const answerDailyQuestion = defineMutation({
  name: 'answerDailyQuestion',
  documentType: rulesAnswerType,
  // The phone sends questionId because an older release can have a different daily order.
  argsSchema: choiceSchema.extend({ dailyDate: calendarDateSchema }),
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange(answer, args, context) {
    if (answer) return answer;
    // In every time zone, the local date is within one day of the UTC date.
    const utcDate = context.occurredAt.slice(0, 'YYYY-MM-DD'.length);
    if (Math.abs(countCalendarDays(utcDate, args.dailyDate)) > 1)
      throw new MutationRejection('invalid', 'That question is for another day. Check your phone’s date.');
    return gradeChoice(args, context);
  },
});

export const answerPracticeQuestion = defineMutation({
  name: 'answerPracticeQuestion',
  documentType: rulesAnswerType,
  argsSchema: choiceSchema,
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (answer, args, context) => answer ?? gradeChoice({ ...args, dailyDate: null }, context),
});

export const rulesAnswerMutations = [answerDailyQuestion, answerPracticeQuestion];
