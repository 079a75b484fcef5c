const DEFINITIONS = new Map(
  Object.entries({
    address: 'Your position when you stand to the ball, ready to swing.',
    'ball mark': 'The dent a ball leaves when it lands on the green.',
    break: 'The curve of a putt as it rolls across a slope.',
    bunker: 'A hollow filled with sand.',
    carry: 'How far the ball flies before it first lands.',
    chip: 'A short, low shot from beside the green that rolls farther than it flies.',
    clubface: 'The flat part of the club that hits the ball. The ball starts about where it points.',
    divot: 'The slice of turf that a club cuts out of the ground.',
    'double bogey': 'Two strokes more than par on a hole. One more than par is a bogey.',
    driver: 'The longest club, with the biggest head. It’s for the first shot on long holes.',
    drop: 'To put a ball back in play by letting it fall from knee height.',
    face: 'Short for clubface: the flat part of the club that hits the ball.',
    fairway: 'The strip of short grass between the tee and the green.',
    fat: 'A shot where the club hits the ground before the ball, so it comes up short.',
    fore: 'The warning golfers shout when a ball might hit someone. If you hear it, cover your head.',
    fringe: 'The ring of slightly longer grass around a green.',
    green: 'The very short, smooth grass around the hole.',
    hook: 'A shot that curves hard to the left for a right-hander, or to the right for a left-hander.',
    hybrid: 'A club with a small rounded head. It goes far and is easier to hit than a long iron.',
    iron: 'A numbered club with a thin metal head. The higher the number, the higher and shorter the shot.',
    'lag putt': 'A long putt that is meant to finish close rather than go in.',
    lead: 'Your side nearer the target: the left for a right-hander, the right for a left-hander.',
    'lead hand': 'The hand nearer the target: the left for a right-hander, the right for a left-hander.',
    'leading edge': 'The bottom edge of the clubface.',
    line: 'The path a player wants the ball to take to the hole.',
    loft: 'How far the clubface leans back. More loft sends the ball higher.',
    'out of bounds': 'Ground outside the course, usually beyond white stakes or a fence.',
    par: 'The strokes an expert needs for a hole, usually 3, 4 or 5.',
    'penalty area': 'Water or wild ground, marked with red or yellow stakes or lines.',
    provisional: 'A second ball that you announce and play in case the first is lost or out of bounds.',
    putt: 'A stroke that rolls the ball along the ground with the flat-faced club, the putter.',
    'ready golf': 'Whoever is ready plays next, as long as it’s safe.',
    rough: 'The longer grass beside the fairway.',
    slice: 'A shot that curves hard to the right for a right-hander, or to the left for a left-hander.',
    sole: 'The underside of the clubhead, which rests on the ground.',
    square: 'Pointing straight at the target, not left or right of it.',
    stroke: 'Any swing made to hit the ball. A practice swing isn’t one.',
    'tap-in': 'A putt so short that it’s hard to miss.',
    'target line': 'The imaginary straight line from your ball to your target.',
    tee: 'The peg that holds the ball up for a first shot. Also the area where each hole starts.',
    'tee time': 'Your booked starting time on the first hole.',
    thin: 'A shot struck with the bottom edge of the club, so it flies low or runs along the ground.',
    trail: 'Your side farther from the target: the right for a right-hander, the left for a left-hander.',
    'trail hand':
      'The hand farther from the target: the right for a right-hander, the left for a left-hander.',
    wedge: 'A short club with a lot of loft, for high, short shots and for sand.',
  }),
);

/** In a drill these have an everyday meaning, or a shorter term covers them. */
const LESSON_ONLY_TERMS = ['drop', 'lead hand', 'line', 'stroke', 'trail hand'];

export interface GlossaryEntry {
  term: string;
  definition: string;
}

interface LessonSegment {
  text: string;
  entry: GlossaryEntry | null;
}

function findEntry(word: string): GlossaryEntry | null {
  const term = DEFINITIONS.has(word) ? word : word.replace(/s$/, '');
  const definition = DEFINITIONS.get(term);
  return definition === undefined ? null : { term, definition };
}

/** Splits `lessonText` at its bracketed terms, which can be plural, and attaches their glossary entries. */
export function parseLessonText(lessonText: string): LessonSegment[] {
  // `split` puts each captured term at an odd index.
  return lessonText
    .split(/\[([^[\]]+)]/)
    .map((text, index) => ({ text, entry: index % 2 === 1 ? findEntry(text) : null }));
}

/** Returns the glossary entries of the terms in `drillText`, which has no brackets. */
export function findGlossaryEntries(drillText: string): GlossaryEntry[] {
  return [...DEFINITIONS]
    .filter(([term]) => !LESSON_ONLY_TERMS.includes(term) && new RegExp(`\\b${term}s?\\b`).test(drillText))
    .map(([term, definition]) => ({ term, definition }));
}
