/** In the order in which they come up in a round. */
export const RULES_TOPICS = [
  'equipment',
  'teeing',
  'lostBall',
  'lie',
  'looseObjects',
  'movedBall',
  'stroke',
  'freeRelief',
  'penaltyAreas',
  'unplayable',
  'dropping',
  'bunkers',
  'greens',
  'scoring',
  'matchPlay',
  'partners',
] as const;
export type RulesTopic = (typeof RULES_TOPICS)[number];

export const RULES_TOPIC_LABELS: Record<RulesTopic, string> = {
  equipment: 'Clubs and gear',
  teeing: 'On the tee',
  lostBall: 'Lost or out',
  lie: 'Lie and stance',
  looseObjects: 'Loose objects',
  movedBall: 'Ball moved',
  stroke: 'Shots and advice',
  freeRelief: 'Course conditions',
  penaltyAreas: 'Penalty areas',
  unplayable: 'Unplayable ball',
  dropping: 'Lift and drop',
  bunkers: 'Bunkers',
  greens: 'On the green',
  scoring: 'Competitions',
  matchPlay: 'Match play',
  partners: 'With a partner',
};
