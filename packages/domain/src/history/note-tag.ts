import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { CATEGORY_LABELS, FAULTS, type Category, type FaultCode } from '../skills/index.ts';
import type { HistoryEntry } from './history-entry.ts';

export type NoteTags = Pick<HistoryEntry, 'categories' | 'faultCodes'>;

/** One problem in a note: a fault, or a whole category when the note is no more specific. */
export type NoteTag = FaultCode | Category;

export function isFaultCode(tag: NoteTag): tag is FaultCode {
  return tag in FAULTS;
}

export function describeTag(tag: NoteTag): { label: string; category: Category } {
  return isFaultCode(tag) ? FAULTS[tag] : { label: CATEGORY_LABELS[tag], category: tag };
}

/** Converts `tags` to an entry's fields. A fault implies its category. */
export function groupTags(tags: readonly NoteTag[]): NoteTags {
  return {
    categories: uniq(tags.map((tag) => describeTag(tag).category)),
    faultCodes: uniq(tags.filter(isFaultCode)),
  };
}

/** The inverse of `groupTags`. It leaves out each category that a fault implies. */
export function flattenTags({ categories, faultCodes }: NoteTags): NoteTag[] {
  return [...faultCodes, ...difference(categories, groupTags(faultCodes).categories)];
}
