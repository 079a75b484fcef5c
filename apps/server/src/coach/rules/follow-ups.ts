import { getItemAt } from '@golf/domain/primitives';

import { CONFIDENT_PROBABILITY, type Prediction } from '../language/classifier.ts';
import { classifyText } from '../language/classify-text.ts';
import type { Question } from '../language/question.ts';
import { listContentStems } from '../language/search-terms.ts';
import { findEntry, type LibraryEntry } from '../topics/library.ts';

/** Asks for a remedy for whatever was last discussed, as in "how do I fix that". */
const REMEDY_REQUEST =
  /\b(fix|cure|stop|sort|improve|train|practice|work on|(drills?|exercises?|anything|something) for) (that|this|it|those|them)( out| then| please)?$/;
const SIMPLIFICATION_REQUEST =
  /\b(simpler|simply|simplify|plain english|gibberish|jargon|confus\w+|dont (understand|follow))\b/;
/** Continues the previous question, as in "and with irons?". */
const CONTINUATION = /^(ok |so )?(and|what about|how about|same|even|also|what if|only|mostly|mainly)\b/;
/** A fragment that only qualifies the previous question, as in "even with irons". */
const QUALIFIER = /^(even|only|mostly|mainly)( \w+){1,4}$|^and( \w+){1,4} (too|as well)$/;

export function isQualifier({ words }: Question): boolean {
  return QUALIFIER.test(words);
}

function findPreviousText({ conversation }: Question): string | undefined {
  return conversation.findLast(({ role }) => role === 'user')?.text;
}

/** Returns the library entry that the previous question asked for. */
export function findPreviousEntry(question: Question): LibraryEntry | undefined {
  const previousText = findPreviousText(question);
  if (previousText === undefined) return undefined;
  const { label, probability } = getItemAt(classifyText(previousText, question.golfer.profile.handedness), 0);
  return probability >= CONFIDENT_PROBABILITY ? findEntry(label) : undefined;
}

export function isRemedyRequest({ words, conversation }: Question): boolean {
  const hasDrills = (conversation.at(-1)?.attachments.drillIds ?? []).length > 0;
  return (
    hasDrills && REMEDY_REQUEST.test(words) && listContentStems(words.replace(REMEDY_REQUEST, '')).length <= 1
  );
}

/** Classifies a question that depends on the previous one. Returns undefined for any other question. */
export function classifyFollowUp(question: Question): Prediction | undefined {
  const previousText = findPreviousText(question);
  if (previousText === undefined) return undefined;
  if (SIMPLIFICATION_REQUEST.test(question.words)) return { label: 'explanation', probability: 1 };
  if (!CONTINUATION.test(question.words)) return undefined;
  return classifyText(`${previousText} ${question.text}`, question.golfer.profile.handedness)[0];
}
