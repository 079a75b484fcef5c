import { findMentionedCategories } from '@golf/domain/history';
import type { Category, PracticeLocation } from '@golf/domain/skills';

const NUMBER_WORDS: [RegExp, string][] = [
  [/\b(an?|one|1) h(ou)?r and a half\b|\bhour and a half\b/, '90 min'],
  [/\b(three quarters|3\/4) (of )?(an )?h(ou)?r/, '45 min'],
  [/\b(half|1\/2)[ -]?(an? )?h(ou)?r/, '30 min'],
  [/\b(quarter|1\/4) (of )?(an )?h(ou)?r/, '15 min'],
  [/\b(an?|one) (?=h(ou)?r)/, '1 '],
  [/\b(two|couple( of)?) (?=h(ou)?r)/, '2 '],
  [/\b(three|few) (?=h(ou)?r)/, '3 '],
  [/\bfou?rty[ -]?five\b/, '45'],
  [/\btwenty[ -]?five\b/, '25'],
  [/\b(five|few)(?= min)/, '5'],
  [/\bten\b/, '10'],
  [/\bfifteen\b/, '15'],
  [/\btwenty\b/, '20'],
  [/\bthirty\b/, '30'],
  [/\bfou?rty\b/, '40'],
  [/\bfifty\b/, '50'],
  [/\bsixty\b/, '60'],
  [/\bninety\b/, '90'],
];

/** Returns the duration that `text`, as typed, names in minutes, or null when it names none. */
export function parseMinutes(text: string): number | null {
  const digitText = NUMBER_WORDS.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    text.toLowerCase(),
  );
  const hourMatch =
    /\b(\d{1,2}(?:[.,]\d+)?)[ -]?(?:hours?|hrs?|h)(?![a-z])(?:(\d{2})| (?:and )?(\d{1,2}) ?m)?/.exec(
      digitText,
    );
  if (hourMatch) {
    const [, hours = '', joinedMinutes, spacedMinutes] = hourMatch;
    return Math.round(Number(hours.replace(',', '.')) * 60) + Number(joinedMinutes ?? spacedMinutes ?? 0);
  }
  // A bare "m" also means meters, so it counts only after "got" or "have". "Make it 40" needs no unit.
  const minuteMatch =
    /\b(\d{1,4})[ -]?(?:min|mn)|\b(?:got|have) (\d{1,3}) ?m\b|\b(?:make|stretch|cut|extend) it (?:to )?(\d{2,3})\W*$/.exec(
      digitText,
    );
  return minuteMatch && Number(minuteMatch[1] ?? minuteMatch[2] ?? minuteMatch[3]);
}

/** The more specific come first: "putting green at the range" is the putting green. */
const LOCATION_PATTERNS: [PracticeLocation, RegExp][] = [
  ['shortGameArea', /\b(short game area|(chipping|pitching) (area|green)|practice bunker)\b/],
  ['puttingGreen', /\b(putting|practice) green\b/],
  ['backyard', /\b(back ?yard|garden|lawn|(my|the) yard|park|(a|my) net(?! score| par| double| birdie))\b/],
  [
    'indoor',
    /\b(indoors?|(?<!the |from )inside(?! \d| out)|home(?! course)|house|living room|garage|basement|office|hotel|apartment|carpet)\b/,
  ],
  ['range', /\b((?<!long |short |close )range|bucket|simulator)\b/],
  ['course', /\b(on (the )?course|practice round)\b/],
];

const EXCLUSION =
  /\b(no|not|without|skip|drop|remove|less|except|instead of|cant (get|go|make it) to) ((the|any|more|my|a|at|on) ){0,2}\w+( game| green)?/g;

const REQUEST_WORDS =
  /\b((build|make|give) me|(\w+ )?(minutes|hours?)|half|plan|session|practice|routine|drills?|shorter|longer)\b/g;

/** Returns what remains of `words` without the request for a plan, its duration, location and exclusions. */
export function extractPlanSubject(words: string): string {
  const patterns = [EXCLUSION, ...LOCATION_PATTERNS.map(([, pattern]) => pattern), REQUEST_WORDS];
  return patterns.reduce((subject, pattern) => subject.replace(pattern, ''), words);
}

export interface PlanPreferences {
  minutes: number | null;
  location: PracticeLocation | null;
  categories: Category[];
  excludedCategories: Category[];
}

/** Reads a request such as "half an hour indoors, no putting". `words` is `text` after `correctSpelling`. */
export function parsePlanPreferences(text: string, words: string): PlanPreferences {
  const includedWords = words.replace(EXCLUSION, '');
  const [location = null, locationPattern = ''] =
    LOCATION_PATTERNS.find(([, pattern]) => pattern.test(includedWords)) ?? [];
  return {
    minutes: parseMinutes(text) ?? parseMinutes(words),
    location,
    categories: findMentionedCategories(includedWords.replace(locationPattern, '')),
    excludedCategories: findMentionedCategories(words.match(EXCLUSION)?.join(' ') ?? ''),
  };
}
