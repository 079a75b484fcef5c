import { findDrill } from '@golf/domain/drills';
import { formatBodyAreas, generatePracticePlan, type PlanDraft } from '@golf/domain/practice';
import {
  CATEGORY_LABELS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  type PracticeLocation,
} from '@golf/domain/skills';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence, listPriorityEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { getPriority, getStyleLine } from './answer-parts.ts';
import { buildChatPlanRequest } from './plan-request.ts';
import { LOG_INJURY_LINK } from './safety-answers.ts';
import { getWording } from './style-wording.ts';

const LOCATION_PHRASES: Record<PracticeLocation, string> = {
  backyard: 'in the backyard',
  indoor: 'indoors',
  range: 'at the range',
  puttingGreen: 'on the putting green',
  shortGameArea: 'at the short-game area',
  course: 'on the course',
};

/** Builds a new plan, or revises `previousPlan`. */
export function answerWithPlan(question: Question, previousPlan?: PlanDraft): ChatReply {
  const { golfer, constraints, unloggedLimitations } = question;
  const { planRequest, focus, requestedMinutes } = buildChatPlanRequest(question, previousPlan);
  const plan = generatePracticePlan(planRequest);
  const skillDrills = plan.items
    .flatMap(({ drillId }) => findDrill(drillId) ?? [])
    .filter(({ kind }) => kind === 'skill' || kind === 'test');
  const plannedCategories = skillDrills.map((drill) => drill.category);
  const mainCategory = planRequest.priorities.find(({ category }) =>
    plannedCategories.includes(category),
  )?.category;
  const priority = mainCategory && getPriority(golfer, mainCategory);
  const evidence = priority && !previousPlan ? listPriorityEvidence(golfer, priority) : [];
  const omittedFocus = focus.find(({ category }) => !plannedCategories.includes(category));
  const isInPain = question.hasPain || constraints.limitations.some(({ severity }) => severity > 1);
  const hasLimitations = constraints.limitations.length > 0;

  const sentences = [
    // A style's call to work harder would be wrong for a golfer in pain.
    !isInPain && getStyleLine(question, previousPlan ? 'planChanged' : 'planOpening'),
    `Here’s **${plan.minutes} minutes ${LOCATION_PHRASES[plan.location]}**${mainCategory ? `, built around ${CATEGORY_LABELS[mainCategory].toLowerCase()}` : ''}.`,
    evidence.length > 0 && priority?.reason,
  ];
  return {
    text: joinParagraphs(
      sentences.filter(Boolean).join(' '),
      requestedMinutes !== plan.minutes &&
        `A plan runs from ${MIN_PRACTICE_MINUTES} to ${MAX_PRACTICE_MINUTES} minutes, so that’s as close as I can get.`,
      omittedFocus && `I couldn’t fit ${CATEGORY_LABELS[omittedFocus.category].toLowerCase()} into this one.`,
      hasLimitations &&
        `I’ve left out anything that loads your ${formatBodyAreas(constraints.limitations)}.${question.hasPain ? ' If it doesn’t settle, see a doctor or physical therapist.' : ''}`,
      !hasLimitations && !previousPlan && getWording(question).planClosing,
    ),
    evidence: [...evidence, ...listInjuryEvidence(constraints.limitations)],
    plan,
    link: question.hasPain && unloggedLimitations.length > 0 ? LOG_INJURY_LINK : undefined,
  };
}
