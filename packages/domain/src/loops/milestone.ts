import type { DrillDiagram } from '../drills/index.ts';
import type { Category, PracticeLocation } from '../skills/index.ts';

export interface QuizQuestion {
  prompt: string;
  choices: readonly string[];
  correctIndex: number;
  explanation: string;
}

export interface Milestone {
  /** Stored in loops and plans: never rename or reuse one. */
  id: string;
  title: string;
  summary: string;
  category: Category;
  /** `grip` is a close-up of the hands, which no drill scene can draw. */
  diagram: DrillDiagram | 'grip';
  /** `text` can contain distance placeholders, and glossary terms in square brackets. */
  lesson: readonly { heading: string; text: string }[];
  /** Used when the golfer's usual location does not suit every drill. */
  location: PracticeLocation;
  warmUpId: string;
  drillIds: readonly string[];
  /** Upright drills that also complete the milestone. A plan uses them when injuries exclude any of `drillIds`. */
  substituteDrillIds?: readonly string[];
  /** `drills` needs a log of each of `drillIds`, and `round` a finished round of the golfer's own ball. */
  goal: { type: 'drills' } | { type: 'quiz'; questions: readonly QuizQuestion[] } | { type: 'round' };
}
