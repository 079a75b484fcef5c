interface RulesTerm {
  term: string;
  definition: string;
}

/** A definition is shown before the answer, so it gives a term's meaning without its ruling. */
const DEFINITIONS = {
  'abnormal course condition': 'Ground or a fixed object that isn’t meant to be part of the challenge.',
  'back-on-the-line relief': 'Dropping farther back, on a straight line that runs from the hole.',
  'club-length': 'The unit that golfers measure with when they drop or tee a ball: about one long stride.',
  committee: 'The people in charge of the course or the competition.',
  concede: 'To give your opponent a putt, a hole or the match without making them play it.',
  embedded: 'Stuck in the dent that the ball made when it landed. Also called plugged.',
  'four-ball': 'Two partners each play their own ball, and the lower score counts on each hole.',
  foursomes: 'Two partners share one ball and take turns to hit it.',
  fringe: 'The ring of slightly longer grass around a green.',
  'general area': 'Most of the course: fairways, rough and trees.',
  gimme: 'A short putt that friends count as holed without it being played.',
  'ground under repair': 'A damaged part of the course, usually ringed with a white line.',
  honor: 'The right to tee off first.',
  'lateral relief': 'Dropping to the side, instead of going back.',
  'Local Rule': 'An extra rule for one course, often printed on its scorecard.',
  'loose impediment': 'A natural thing that lies loose, such as a leaf or a twig.',
  marker:
    'A ball marker shows your ball’s spot, and tee markers show where to start. In a competition, your marker is the player who keeps your score.',
  'match play': 'A game against one opponent or side, won by winning more holes.',
  'nearest point of complete relief': 'The closest spot where the problem is no longer in your way.',
  'no play zone': 'A part of the course where play is banned, often to protect plants or wildlife.',
  obstruction: 'Something man-made, such as a path, a rake or a sprinkler head.',
  'out of bounds': 'Ground outside the course, usually beyond white stakes or a fence.',
  'penalty area': 'Water or wild ground, marked with red or yellow stakes or lines.',
  provisional: 'A second ball that you play to save time, in case the first is gone.',
  relief: 'Lifting your ball out of trouble to play from another spot. Free relief adds no penalty stroke.',
  'relief area': 'The patch of ground in which you drop your ball.',
  Stableford: 'A way of scoring in which each hole earns points, and the most points win.',
  stance: 'Where you put your feet and body to play a shot.',
  'stroke and distance': 'Adding a penalty stroke and playing again from where you last hit.',
  'stroke play': 'The usual way to score: every stroke counts, and the lowest total wins.',
  'teeing area': 'The space by the tee markers where you start a hole.',
  'temporary water': 'Water that isn’t normally there, such as a puddle after rain.',
  unplayable: 'Said of a ball that you choose to move, with a penalty, instead of playing it as it lies.',
  'wrong ball': 'Any ball other than the one that you should be playing.',
  'wrong place': 'Any spot other than where the Rules say to play from.',
};

/** Returns the terms that occur in `text`, in any inflection. A term within a longer match is left out. */
export function findRulesTerms(text: string): RulesTerm[] {
  const matches = Object.entries(DEFINITIONS).filter(([term]) =>
    new RegExp(`\\b${term}[sd]?\\b`, 'i').test(text),
  );
  return matches
    .filter(([term]) => !matches.some(([otherTerm]) => otherTerm !== term && otherTerm.includes(term)))
    .map(([term, definition]) => ({ term, definition }));
}
