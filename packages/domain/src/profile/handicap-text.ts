import { z } from 'zod';

import { parseDecimal } from '../primitives/index.ts';
import { handicapIndexSchema } from './profile.ts';

/** Parses a typed handicap index. "+2.1" is a plus handicap, stored as -2.1. Returns null for other `text`. */
export function parseHandicapIndex(text: string): number | null {
  const trimmedText = text.trim();
  const isPlusHandicap = trimmedText.startsWith('+');
  const value = parseDecimal(isPlusHandicap ? trimmedText.slice(1) : trimmedText);
  return value && isPlusHandicap ? -value : value;
}

export function formatHandicapIndex(handicapIndex: number): string {
  return `${handicapIndex < 0 ? '+' : ''}${Math.abs(handicapIndex).toFixed(1)}`;
}

/** A handicap index as typed in a form. An empty field gives null. */
export const handicapTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseHandicapIndex(text) !== null, 'Enter a number, like 14.2 or +1.5.')
  .transform(parseHandicapIndex)
  .pipe(handicapIndexSchema.nullable());
