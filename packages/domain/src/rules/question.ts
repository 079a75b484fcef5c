import type { RulesTopic } from './topics.ts';

export const FORM_OF_PLAY_LABELS = { strokePlay: 'Stroke play', matchPlay: 'Match play' };

export interface QuestionContent {
  /** Stored in answers. A question whose choices change meaning or order needs a new id. */
  id: string;
  title: string;
  /** Required when the ruling differs between the two forms. */
  formOfPlay?: keyof typeof FORM_OF_PLAY_LABELS;
  scenario: string;
  choices: [string, string, string];
  correctIndex: 0 | 1 | 2;
  explanation: string;
  /** In the 2023 Rules of Golf, such as "13.1d(2)". */
  ruleNumber: string;
}

export interface RulesQuestion extends QuestionContent {
  topic: RulesTopic;
}
