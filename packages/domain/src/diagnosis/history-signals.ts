import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { HistoryEntry } from '../history/index.ts';
import { DAY_MS } from '../primitives/index.ts';
import { CATEGORY_LABELS, FAULTS, mapCategories, type Category, type FaultCode } from '../skills/index.ts';
import type { Signal } from './signal.ts';

const ENTRY_WEIGHT = 1.8;
const HALF_LIFE_DAYS = 21;
/** What the golfer shared last leads the advice for a day or two, unless a measured loss is very large. */
const LATEST_ENTRY_BONUS = 3;
const BONUS_HALF_LIFE_DAYS = 1;
const MAX_AGE_DAYS = 90;
/** Each older mention of a category counts this fraction of the one after it, so notes cannot pile up without limit. */
const REPEAT_FACTOR = 0.4;
const MAX_MENTION_COUNT = 3;

const INTRODUCTIONS: Record<HistoryEntry['type'], string> = {
  swing: 'Your swing video showed',
  voice: 'Your recap mentioned',
  painPoint: 'Your pain points include',
  lessonNote: 'Your lesson notes mention',
};

function computeEntryWeight({ createdAt }: HistoryEntry, now: Date, isLatest: boolean): number {
  const ageDays = Math.max(0, Math.floor((now.getTime() - Date.parse(createdAt)) / DAY_MS));
  const bonus = isLatest ? LATEST_ENTRY_BONUS * 0.5 ** (ageDays / BONUS_HALF_LIFE_DAYS) : 0;
  return ENTRY_WEIGHT * 0.5 ** (ageDays / HALF_LIFE_DAYS) + bonus;
}

function describeMention(
  entryType: HistoryEntry['type'],
  category: Category,
  faultCodes: FaultCode[],
): Pick<Signal, 'headline' | 'text'> {
  const faultLabels = faultCodes.map((faultCode) => FAULTS[faultCode].label.toLowerCase());
  const [firstLabel = `your ${CATEGORY_LABELS[category].toLowerCase()}`, secondLabel] = faultLabels;
  return {
    headline: `Time to tackle ${firstLabel}`,
    text: `${INTRODUCTIONS[entryType]} ${firstLabel}${secondLabel ? ` and ${secondLabel}` : ''}.`,
  };
}

/**
 * Returns one signal per category and entry type among `entries` of the 90 days before `now`. Its text describes
 * the latest entry, and older ones add weight and faults. A fault stops counting once a later swing analysis
 * finds it absent.
 */
export function getHistorySignals(entries: readonly HistoryEntry[], now: Date): Signal[] {
  const earliestInstant = new Date(now.getTime() - MAX_AGE_DAYS * DAY_MS).toISOString();
  const recentEntries = entries.filter((entry) => entry.createdAt >= earliestInstant);
  const clearedFaultCodes = new Set<FaultCode>();
  const mentionCounts = mapCategories(() => 0);
  const signals = new Map<string, Signal>();

  for (const entry of sortBy(recentEntries, ['createdAt', 'id']).reverse()) {
    const weight = computeEntryWeight(entry, now, signals.size === 0);
    const faultCategories = entry.faultCodes.map((faultCode) => FAULTS[faultCode].category);
    // A swing without a fault is no evidence of a weakness, whichever categories it is filed under.
    for (const category of uniq([...faultCategories, ...(entry.type === 'swing' ? [] : entry.categories)])) {
      const faultCodes = entry.faultCodes.filter(
        (faultCode) => FAULTS[faultCode].category === category && !clearedFaultCodes.has(faultCode),
      );
      const isCleared = faultCodes.length === 0 && faultCategories.includes(category);
      if (isCleared || mentionCounts[category] === MAX_MENTION_COUNT) continue;
      const signalKey = `${category}:${entry.type}`;
      const signal: Signal = signals.get(signalKey) ?? {
        category,
        source: 'history',
        weight: 0,
        faultCodes,
        ...describeMention(entry.type, category, faultCodes),
      };
      signal.weight += weight * REPEAT_FACTOR ** mentionCounts[category];
      signal.faultCodes = uniq([...signal.faultCodes, ...faultCodes]);
      signals.set(signalKey, signal);
      mentionCounts[category] += 1;
    }
    for (const faultCode of entry.absentFaultCodes) clearedFaultCodes.add(faultCode);
  }
  return [...signals.values()];
}
