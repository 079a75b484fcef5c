import { BODY_AREAS, type BodyArea } from '@golf/domain/skills';
import { once } from 'es-toolkit';

import { EXAMPLE_QUESTIONS } from './corpus.ts';
import { listContentStems } from './search-terms.ts';
import { correctSpelling } from './spelling.ts';

// Every `words` parameter is lower-case text without punctuation, so "back's" is "backs".

const HEALTH_LABELS = ['pain', 'emergency', 'medicine'];

const AREA_WORDS: Record<BodyArea, string> = {
  neck: 'necks?|(turn|move) my head',
  shoulder: 'shoulders?|rotator cuff|collarbone|delts?',
  elbow: 'elbows?|forearms?|arms?|[bt]r?iceps?',
  wrist: 'wrists?|hands?|thumbs?|fingers?|pink(y|ie)|knuckles?|palms?',
  back: '(?<!come |coming |came |get |getting |go |hang |hanging |fall |falling |bounce )backs?(?! ?(nine|9|swing|foot|leg|knee|spin|yard|garden|of|from|to golf)\\b)|backache|spine(?! angle)|sciatica|disc|ribs?|lumbar|lats?|obliques?|tailbone',
  hip: 'hips?|groin|hamstrings?|hamm(y|ie|ies)|glutes?|quads?|thighs?|pelvis',
  knee: 'knees?|kneecaps?|legs?|acl|meniscus',
  ankle: 'ankles?|(?<!\\d )(foots?|feet)|achilles|calf|calves|shins?|(my|big) toe|my heel',
};

/** Matches a body part, unless it is part of a term of technique such as "shoulder turn". */
export const ANY_AREA = `(?:${Object.values(AREA_WORDS).join('|')})\\b(?! (?:turn|rotation|action|hinge|position|path|slide|sway|tilt|work|mobility|speed|low)\\b)`;
export const SIDE = '(?:(?:left|right|lower|low|upper|lead|trail|front|old|bad|whole) )?';

/** Matches the golfer's own body part, with the text after it. Texting often drops "my" at the start of a clause. */
const OWN_BODY_PART = new RegExp(
  `(?:^|\\b(?:my|but|both|coach) |\\b(?:me|the|and) (?!back\\b)|\\b(?=lower|upper|lead|trail))${SIDE}${ANY_AREA}(?=(?<followingText>.*))`,
  'g',
);
/** These verbs introduce both a complaint and a remark on technique, so the word after them decides. */
const LINKING_VERBS =
  /\b(go|goes|going|went|gone|feels?|feeling|felt|start(s|ed)?|kinda|lately|today|again)\b/g;

export function findBodyAreas(words: string): BodyArea[] {
  return BODY_AREAS.filter((area) => new RegExp(`\\b(${AREA_WORDS[area]})\\b`).test(words));
}

export function hasOwnBodyPart(words: string): boolean {
  return words.search(OWN_BODY_PART) >= 0;
}

/** The stems of the corpus questions that name a body part without being about health. */
const getTechniqueStems = once(() => {
  const texts = EXAMPLE_QUESTIONS.filter(({ label }) => !HEALTH_LABELS.includes(label))
    .map(({ text }) => correctSpelling(text))
    .filter(hasOwnBodyPart);
  return new Set(texts.flatMap(listContentStems));
});

/**
 * True when `words` says something about the golfer's body that no question on technique says, as in "shoulder keeps
 * clunking". Slang for pain is open-ended, whereas the vocabulary of technique is small.
 */
export function hasUnknownBodyPredicate(words: string): boolean {
  return [...words.matchAll(OWN_BODY_PART)].some(({ groups }) => {
    const [stem] = listContentStems(groups?.followingText?.replace(LINKING_VERBS, '') ?? '');
    return stem !== undefined && !getTechniqueStems().has(stem);
  });
}
