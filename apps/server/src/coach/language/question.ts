import type { ActiveLimitation, DrillConstraints } from '@golf/domain/drills';
import { tagNote } from '@golf/domain/history';
import { DAY_MS } from '@golf/domain/primitives';
import type { Category } from '@golf/domain/skills';

import type { ChatRequest } from '../chat-request.ts';
import type { Prediction } from './classifier.ts';
import { classifyText } from './classify-text.ts';
import { findMentionedLimitations, hasPainMention, readSafetyWords } from './health.ts';
import { parsePlanPreferences, type PlanPreferences } from './plan-preferences.ts';
import { correctSpelling } from './spelling.ts';

/** A request with everything that was read from its text. */
export interface Question extends ChatRequest {
  /** The result of `correctSpelling`. */
  words: string;
  /** Every intent and library entry, the most probable first. */
  predictions: Prediction[];
  /** The category that the question complains about, or else the first that it mentions. */
  category: Category | undefined;
  preferences: PlanPreferences;
  hasPain: boolean;
  /** The golfer's level, their logged injuries, and those mentioned in the chat during the last day. */
  constraints: DrillConstraints;
  /** Those of the mentioned injuries that the golfer has not logged. */
  unloggedLimitations: ActiveLimitation[];
}

export function parseQuestion(request: ChatRequest): Question {
  const { text, conversation, golfer } = request;
  const words = correctSpelling(text);
  const recentTexts = conversation
    .filter(({ role, createdAt }) => role === 'user' && golfer.now.getTime() - Date.parse(createdAt) < DAY_MS)
    .map((message) => message.text);
  const mentionedLimitations = findMentionedLimitations([...recentTexts, text]);
  const { handedness } = golfer.profile;
  const tags = tagNote(text, 'voice', handedness);
  const preferences = parsePlanPreferences(text, words);
  return {
    ...request,
    words,
    predictions: classifyText(text, handedness),
    category: tags.categories[0] ?? preferences.categories[0],
    preferences,
    hasPain: hasPainMention(readSafetyWords(text)),
    constraints: {
      level: golfer.profile.level,
      limitations: [...golfer.limitations, ...mentionedLimitations],
    },
    unloggedLimitations: mentionedLimitations.filter(({ area }) =>
      golfer.limitations.every((logged) => logged.area !== area),
    ),
  };
}
