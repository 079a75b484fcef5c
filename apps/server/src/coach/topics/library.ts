import type { FaultCode } from '@golf/domain/skills';

import { COURSE_TOPICS } from './course-topics.ts';
import { MENTAL_TOPICS } from './mental-topics.ts';
import { MOVEMENT_TOPICS } from './movement-topics.ts';
import { PUTTING_TOPICS } from './putting-topics.ts';
import { RULES_REFERENCES } from './rules-references.ts';
import { SCORING_REFERENCES } from './scoring-references.ts';
import { EQUIPMENT_REFERENCES } from './equipment-references.ts';
import { GENERAL_REFERENCES } from './general-references.ts';
import { APP_REFERENCES } from './app-references.ts';
import { SHORT_GAME_TOPICS } from './short-game-topics.ts';
import { STRATEGY_TOPICS } from './strategy-topics.ts';
import { STRIKE_TOPICS } from './strike-topics.ts';
import { TEE_TOPICS } from './tee-topics.ts';
import type { Reference, Topic } from './topic.ts';

export type LibraryEntry = Topic | Reference;

export const LIBRARY: LibraryEntry[] = [
  ...TEE_TOPICS,
  ...STRIKE_TOPICS,
  ...MOVEMENT_TOPICS,
  ...SHORT_GAME_TOPICS,
  ...PUTTING_TOPICS,
  ...MENTAL_TOPICS,
  ...COURSE_TOPICS,
  ...STRATEGY_TOPICS,
  ...RULES_REFERENCES,
  ...SCORING_REFERENCES,
  ...EQUIPMENT_REFERENCES,
  ...GENERAL_REFERENCES,
  ...APP_REFERENCES,
];

export function findEntry(id: string): LibraryEntry | undefined {
  return LIBRARY.find((entry) => entry.id === id);
}

/** Returns everything that `entry` says, as training text. */
export function getEntryText(entry: LibraryEntry): string {
  if (entry.kind === 'reference') return `${entry.question} ${entry.text}`;
  return [entry.question, entry.summary, ...entry.points, entry.check, entry.advice].join(' ');
}

/** Returns the topic that treats `faultCode` most directly. */
export function findFaultTopic(faultCode: FaultCode | undefined): Topic | undefined {
  const topics = LIBRARY.filter((entry) => entry.kind !== 'reference').filter(
    (topic) => topic.faultCodes[0] === faultCode,
  );
  return topics.find((topic) => topic.isMainTopic) ?? topics[0];
}
