import { findDrill } from '@golf/domain/drills';
import { findMentionedCategories, tagNote } from '@golf/domain/history';
import {
  choosePracticeLocation,
  listRecentDrillIds,
  type PlanDraft,
  type PlanPriority,
  type PlanRequest,
} from '@golf/domain/practice';
import type { Handedness } from '@golf/domain/profile';
import {
  FAULTS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  type Category,
  type FaultCode,
} from '@golf/domain/skills';
import { clamp, uniqBy } from 'es-toolkit';

import { classifyWords } from '../language/classifier.ts';
import { extractPlanSubject } from '../language/plan-preferences.ts';
import type { Question } from '../language/question.ts';
import { correctSpelling } from '../language/spelling.ts';
import { findEntry, findFaultTopic } from '../topics/library.ts';
import { getPriority } from './answer-parts.ts';
import { isRemedyRequest } from './follow-ups.ts';

const SHORTER =
  /\b(shorter|shorten|quicker|too (long|much)|less time|(that|so) (long|much time)|smaller|(cut|trim) it|halve)\b/;
const LONGER = /\b(longer|too short|not enough|more time|extend)\b/;
const EASIER = /\b(easier|simpler|gentler?|too (hard|difficult))\b/;
const DIFFERENT =
  /\b(different|another|other drills|something else|dont like|did (those|these|that) (one )?already|swap|mix it up|boring|harder|too easy)\b/;
const ADDITION = /\b(add|also|too|as well|include|throw in)\b/;
const REVISION =
  /\b((make|stretch|cut) (it|that)|instead|change|actually|only|just|(what|how) about|(do|move) (it|that|this)|same|no|without|skip|drop|remove|more|less)\b/;
const BACK_REFERENCE =
  /\b(for|on|fix) (that|this|it|those|them)\b(?! week| morning| afternoon| evening)|^(yes|yeah|yep|sure)\b/;
const MAX_FRAGMENT_WORD_COUNT = 3;
const STEP_MINUTES = 5;
const MIN_SUBJECT_PROBABILITY = 0.5;

/** What a plan is about. An empty `faultCodes` leaves the faults to the diagnosis. */
export interface PlanFocus {
  category: Category;
  faultCodes: readonly FaultCode[];
}

export interface ChatPlanRequest {
  planRequest: PlanRequest;
  /** What the golfer asked for. It is empty when the diagnosis decides. */
  focus: PlanFocus[];
  /** It may be outside the range that a plan allows. */
  requestedMinutes: number;
}

/** Returns the plan in the coach's last two answers when `question` asks to change it. */
export function findPlanToRevise({ words, conversation, preferences }: Question): PlanDraft | undefined {
  const { minutes, location, categories, excludedCategories } = preferences;
  const hasPreference =
    minutes !== null || location !== null || categories.length + excludedCategories.length > 0;
  const isFragment = words.split(' ').length <= MAX_FRAGMENT_WORD_COUNT;
  const isRevision =
    [SHORTER, LONGER, EASIER, DIFFERENT].some((pattern) => pattern.test(words)) ||
    (hasPreference && (isFragment || REVISION.test(words) || ADDITION.test(words)));
  if (!isRevision || /\b(why|how (do|can|to|many)|i keep|hit it)\b/.test(words)) return undefined;
  return conversation.slice(-4).findLast((message) => message.attachments.plan)?.attachments.plan;
}

/** Returns the topic or fault that `text` names, followed by `categories`. */
function listNamedFocus(text: string, handedness: Handedness, categories: Category[]): PlanFocus[] {
  const subject = classifyWords(extractPlanSubject(correctSpelling(text)), handedness).find(
    ({ probability }) => probability >= MIN_SUBJECT_PROBABILITY,
  );
  const entry =
    (subject && findEntry(subject.label)) ?? findFaultTopic(tagNote(text, 'voice', handedness).faultCodes[0]);
  const categoryFocus = categories.map((category) => ({ category, faultCodes: [] }));
  if (!entry || entry.kind === 'reference') return categoryFocus;
  return [{ category: FAULTS[entry.faultCodes[0]].category, faultCodes: entry.faultCodes }, ...categoryFocus];
}

function listDrillFocus(drillIds: readonly string[]): PlanFocus[] {
  return drillIds.flatMap((drillId) => findDrill(drillId) ?? []).filter((drill) => drill.kind === 'skill');
}

/** Resolves "that" in "a plan for that" to the subject of the previous question, or of its answer's drills. */
function listPreviousFocus({ conversation, golfer }: Question): PlanFocus[] {
  const text = conversation.at(-2)?.text ?? '';
  const namedFocus = listNamedFocus(
    text,
    golfer.profile.handedness,
    findMentionedCategories(correctSpelling(text)),
  );
  return namedFocus.length > 0 ? namedFocus : listDrillFocus(conversation.at(-1)?.attachments.drillIds ?? []);
}

function selectFocus(question: Question, previousDrillIds: string[]): PlanFocus[] {
  const { text, words, golfer, preferences } = question;
  const namedFocus = listNamedFocus(text, golfer.profile.handedness, preferences.categories);
  if (previousDrillIds.length > 0 && (namedFocus.length === 0 || ADDITION.test(words)))
    return [...listDrillFocus(previousDrillIds), ...namedFocus];
  const isAboutPrevious =
    isRemedyRequest(question) || (namedFocus.length === 0 && BACK_REFERENCE.test(words));
  return isAboutPrevious ? listPreviousFocus(question) : namedFocus;
}

function reviseMinutes(words: string, minutes: number): number {
  const changeMinutes = Math.max(1, Math.round(minutes / 3 / STEP_MINUTES)) * STEP_MINUTES;
  if (SHORTER.test(words)) return minutes - changeMinutes;
  return LONGER.test(words) ? minutes + changeMinutes : minutes;
}

/** Takes each setting from `question`, else from `previousPlan`, else from the golfer's profile and diagnosis. */
export function buildChatPlanRequest(
  question: Question,
  previousPlan: PlanDraft | undefined,
): ChatPlanRequest {
  const { words, golfer, preferences, constraints } = question;
  const previousDrillIds = previousPlan?.items.map((item) => item.drillId) ?? [];
  const isIncluded = ({ category }: PlanFocus): boolean => !preferences.excludedCategories.includes(category);
  const focus = uniqBy(
    selectFocus(question, previousDrillIds).filter(isIncluded),
    ({ category }) => category,
  );
  const focusPriorities = focus.map(({ category, faultCodes }): PlanPriority =>
    faultCodes.length > 0 ? { category, faultCodes, reason: '' } : getPriority(golfer, category),
  );
  const priorities = uniqBy(
    [...focusPriorities, ...golfer.diagnosis.priorities.filter(isIncluded)],
    ({ category }) => category,
  );
  const { category: mainCategory } = priorities[0] ?? golfer.diagnosis.topPriority;
  const requestedMinutes =
    preferences.minutes ?? reviseMinutes(words, previousPlan?.minutes ?? golfer.profile.practiceMinutes);
  return {
    focus,
    requestedMinutes,
    planRequest: {
      level: EASIER.test(words) ? 'beginner' : constraints.level,
      limitations: constraints.limitations,
      minutes: clamp(requestedMinutes, MIN_PRACTICE_MINUTES, MAX_PRACTICE_MINUTES),
      location:
        preferences.location ??
        previousPlan?.location ??
        choosePracticeLocation(mainCategory, golfer.profile.practiceLocation),
      priorities,
      maxFocusCount: focus.length > 0 ? focus.length : undefined,
      recentDrillIds: [
        ...(DIFFERENT.test(words) ? previousDrillIds : []),
        ...listRecentDrillIds(golfer.drillLogs),
      ],
      seed: DIFFERENT.test(words) ? previousDrillIds.join() : golfer.now.toDateString(),
    },
  };
}
