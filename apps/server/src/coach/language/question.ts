import type { ActiveLimitation, DrillConstraints } from '@golf/domain/drills';
import { DAY_MS } from '@golf/domain/primitives';

import type { ChatRequest } from '../chat-request.ts';
import type { LibraryEntry } from '../topics/library.ts';
import { findMentionedLimitations, hasPainMention, readSafetyWords } from './health.ts';
import { searchLibrary } from './library-search.ts';
import { parsePlanPreferences, type PlanPreferences } from './plan-preferences.ts';
import { correctSpelling } from './spelling.ts';

/** A request with everything that was read from its text. */
export interface Question extends ChatRequest {
  /** The result of `correctSpelling`. */
  words: string;
  /** Best first. */
  libraryEntries: LibraryEntry[];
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
  return {
    ...request,
    words,
    libraryEntries: searchLibrary(words, golfer.profile.handedness),
    preferences: parsePlanPreferences(text, words),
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
