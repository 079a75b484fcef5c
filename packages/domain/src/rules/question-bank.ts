import { BUNKERS_QUESTIONS } from './bank/bunkers.ts';
import { DROPPING_QUESTIONS } from './bank/dropping.ts';
import { EQUIPMENT_QUESTIONS } from './bank/equipment.ts';
import { FREE_RELIEF_QUESTIONS } from './bank/free-relief.ts';
import { GREENS_QUESTIONS } from './bank/greens.ts';
import { LIE_QUESTIONS } from './bank/lie.ts';
import { LOOSE_OBJECTS_QUESTIONS } from './bank/loose-objects.ts';
import { LOST_BALL_QUESTIONS } from './bank/lost-ball.ts';
import { MATCH_PLAY_QUESTIONS } from './bank/match-play.ts';
import { MOVED_BALL_QUESTIONS } from './bank/moved-ball.ts';
import { PARTNERS_QUESTIONS } from './bank/partners.ts';
import { PENALTY_AREAS_QUESTIONS } from './bank/penalty-areas.ts';
import { SCORING_QUESTIONS } from './bank/scoring.ts';
import { STROKE_QUESTIONS } from './bank/stroke.ts';
import { TEEING_QUESTIONS } from './bank/teeing.ts';
import { UNPLAYABLE_QUESTIONS } from './bank/unplayable.ts';
import type { QuestionContent, RulesQuestion } from './question.ts';
import { RULES_TOPICS, type RulesTopic } from './topics.ts';

const QUESTIONS_BY_TOPIC: Record<RulesTopic, QuestionContent[]> = {
  teeing: TEEING_QUESTIONS,
  equipment: EQUIPMENT_QUESTIONS,
  lostBall: LOST_BALL_QUESTIONS,
  lie: LIE_QUESTIONS,
  movedBall: MOVED_BALL_QUESTIONS,
  stroke: STROKE_QUESTIONS,
  bunkers: BUNKERS_QUESTIONS,
  greens: GREENS_QUESTIONS,
  dropping: DROPPING_QUESTIONS,
  looseObjects: LOOSE_OBJECTS_QUESTIONS,
  freeRelief: FREE_RELIEF_QUESTIONS,
  penaltyAreas: PENALTY_AREAS_QUESTIONS,
  unplayable: UNPLAYABLE_QUESTIONS,
  matchPlay: MATCH_PLAY_QUESTIONS,
  scoring: SCORING_QUESTIONS,
  partners: PARTNERS_QUESTIONS,
};

export const RULES_QUESTIONS: RulesQuestion[] = RULES_TOPICS.flatMap((topic) =>
  QUESTIONS_BY_TOPIC[topic].map((content) => ({ ...content, topic })),
);

export function findRulesQuestion(questionId: string): RulesQuestion | undefined {
  return RULES_QUESTIONS.find(({ id }) => id === questionId);
}
