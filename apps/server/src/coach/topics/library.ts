import { COURSE_TOPICS } from './course-topics.ts';
import { MENTAL_TOPICS } from './mental-topics.ts';
import { MOVEMENT_TOPICS } from './movement-topics.ts';
import { PUTTING_TOPICS } from './putting-topics.ts';
import { REFERENCES } from './references.ts';
import { SHORT_GAME_TOPICS } from './short-game-topics.ts';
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
  ...REFERENCES,
];
