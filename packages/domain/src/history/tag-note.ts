import type { Handedness } from '../profile/index.ts';
import { CATEGORIES, FAULT_CODES, type Category } from '../skills/index.ts';
import type { HistoryEntry } from './history-entry.ts';
import { groupTags, type NoteTag, type NoteTags } from './note-tag.ts';
import {
  CATEGORY_PATTERNS,
  COMPLAINT,
  FAULTS_BY_SHOT,
  MISS_PATTERNS,
  PRAISE,
  SKILL_PATTERNS,
} from './tag-vocabulary.ts';

export type NoteType = Extract<HistoryEntry['type'], 'voice' | 'lessonNote'>;

const CLAUSE_BOUNDARY =
  /,|\b(?:but|and|though|although|however|except|apart from|while|because|so|then|yet)\b/;
const BUNKER_SHOT = /\b((bunker|sand) shots?|(from|out of) (the |a )?(bunkers?|sand|traps?))\b/;
const NEGATION_BEFORE =
  /\b(no|not|never|didnt|wasnt|werent|isnt|arent|havent|hardly|barely|zero|without|stopped|fixed|cured|avoided|rid of) (\w+ ){0,3}$/;
/** "Could not stop slicing" and "haven't fixed my slice" are complaints in spite of their negation. */
const FAILED_ATTEMPT_BEFORE =
  /(nt|not|never|no) (\w+ ){0,2}(stop\w*|fix\w*|cure\w*|shake|rid|why) (\w+ ){0,3}$/;
const RESOLUTION_AFTER =
  /^ ?((?!not|\w+nt\b)\w+ ){0,3}(gone(?! right| left| <)|fixed|cured|disappeared|went away)\b/;

/** Returns `text` as lower-case words without accents or apostrophes, separated by single spaces. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['‘’`\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the categories that `words`, a result of `normalizeWords`, mentions in any tone. */
export function findMentionedCategories(words: string): Category[] {
  return CATEGORIES.filter((category) => CATEGORY_PATTERNS[category].test(words));
}

/** Replaces a direction of ball flight with `<open>` or `<closed>`, the face that sends it there for `handedness`. */
function markDirections(clause: string, handedness: Handedness): string {
  // A flight such as "left to right" finishes on its second side.
  return clause
    .replace(/\b(?:left|right) to (left|right)\b/g, '$1')
    .replace(
      /\b(went|go\w*|miss\w*|way|dead|to the|leak\w*|curv\w*|drives|irons) (left|right)\b(?! down| at| on| where| me)/g,
      (_match, verb: string, side: string) => `${verb} ${side === handedness ? '<open>' : '<closed>'}`,
    );
}

function findMention(clause: string, pattern: RegExp | undefined): 'affirmed' | 'negated' | null {
  const match = pattern?.exec(clause);
  if (!match) return null;
  const textBefore = clause.slice(0, match.index);
  const isNegated = NEGATION_BEFORE.test(textBefore) && !FAILED_ATTEMPT_BEFORE.test(textBefore);
  return isNegated || RESOLUTION_AFTER.test(clause.slice(match.index + match[0].length))
    ? 'negated'
    : 'affirmed';
}

function getTone(clause: string): 'complaint' | 'praise' | 'neutral' {
  const complaint = findMention(clause, COMPLAINT);
  const praise = findMention(clause, PRAISE);
  if (/\b(couldnt|cant|could not) miss\b/.test(clause)) return 'praise';
  if (complaint === 'affirmed' || praise === 'negated') return 'complaint';
  return complaint || praise ? 'praise' : 'neutral';
}

/** Splits `sentence`, keeping a bare subject with its verdict, as in "putting and chipping were awful". */
function splitClauses(sentence: string): string[] {
  const clauses: string[] = [];
  let subjects = '';
  for (const fragment of sentence.toLowerCase().split(CLAUSE_BOUNDARY).map(normalizeWords)) {
    const isBareSubject =
      fragment.split(' ').length <= 3 &&
      getTone(fragment) === 'neutral' &&
      !Object.values(MISS_PATTERNS).some((pattern) => pattern.test(fragment));
    if (!isBareSubject) clauses.push(subjects + fragment);
    subjects = isBareSubject ? `${subjects}${fragment} `.trimStart() : '';
  }
  return subjects ? [...clauses, subjects] : clauses;
}

/** `shotCategory` is the kind of shot under discussion, which an earlier clause may have named. */
function tagClause(clause: string, shotCategory: Category | undefined, noteType: NoteType): NoteTag[] {
  const tone = getTone(clause);
  // A lesson mentions a skill in order to work on it, whereas a recap also narrates.
  const isProblem = tone === 'complaint' || (tone === 'neutral' && noteType === 'lessonNote');
  const mentions = FAULT_CODES.map((code) => findMention(clause, MISS_PATTERNS[code]));
  const misses = FAULT_CODES.filter((_code, index) => mentions[index] === 'affirmed');
  const skills = isProblem ? FAULT_CODES.filter((code) => SKILL_PATTERNS[code]?.test(clause)) : [];
  const shot = BUNKER_SHOT.test(clause) ? 'bunker' : shotCategory;
  const faultCodes = [...misses, ...skills].map((code) => (shot && FAULTS_BY_SHOT[shot]?.[code]) ?? code);
  const isGeneralProblem = isProblem && faultCodes.length === 0 && !mentions.includes('negated');
  return isGeneralProblem ? findMentionedCategories(clause) : faultCodes;
}

/** Finds the problems that `text` reports. What it praises or denies is left out. */
export function tagNote(text: string, noteType: NoteType, handedness: Handedness): NoteTags {
  const tags: NoteTag[] = [];
  for (const sentence of text.split(/[.!?;\n]+/)) {
    let shotCategory: Category | undefined;
    for (const clause of splitClauses(sentence)) {
      shotCategory = findMentionedCategories(clause)[0] ?? shotCategory;
      tags.push(...tagClause(markDirections(clause, handedness), shotCategory, noteType));
    }
  }
  return groupTags(tags);
}
