import type { FaultCode } from '@golf/domain/skills';

interface Searchable {
  /** The label of the entry's example questions: `fatChips` for `corpus/fat-chips.txt`. */
  id: string;
  /** How a golfer would ask for the entry. It is offered as a suggestion, and must find the entry. */
  question: string;
}

/**
 * A short lesson, written for a right-hander. `{left}` and `{right}` are swapped for a left-hander, and
 * distances such as `{10 yd}` follow the golfer's unit.
 */
export interface Topic extends Searchable {
  /** The `points` of a fault are its likely causes. Those of a skill are its keys. */
  kind: 'fault' | 'skill';
  /** They link the drills and the golfer's own history. The first decides the category. */
  faultCodes: [FaultCode, ...FaultCode[]];
  /** Marks the topic to show for its first fault, when that is not the library's earliest one. */
  isMainTopic?: true;
  summary: string;
  points: string[];
  check: string;
  advice: string;
}

/** A plain answer about a rule, a term or the app. */
export interface Reference extends Searchable {
  kind: 'reference';
  text: string;
  link?: { label: string; path: string };
}
