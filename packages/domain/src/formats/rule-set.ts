import type { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { customRulesSchema, type CustomBase, type CustomRules, type RuleItem } from '../rounds/index.ts';
import { defineDeleteMutation, defineMutation, type DocumentType, type Mutation } from '../sync/index.ts';

export const CUSTOM_BASE_NAMES: Record<CustomBase, string> = {
  none: 'Points',
  strokePlay: 'Strokes',
  stableford: 'Stableford',
  skins: 'Skins',
};

export const STARTER_RULE_ITEMS: (RuleItem & { description: string })[] = [
  { label: 'Greenie', points: 1, description: 'Closest on the green of a par 3' },
  { label: 'Sandy', points: 1, description: 'Par or better from a bunker' },
  { label: 'Three-putt', points: -1, description: 'Three putts or more' },
  { label: 'Birdie', points: 1, description: 'One under par' },
  { label: 'Chip-in', points: 2, description: 'Holed from off the green' },
  { label: 'Barkie', points: 1, description: 'Par after hitting a tree' },
  { label: 'Water ball', points: -1, description: 'A ball in the water' },
];

export const STARTER_RULES: CustomRules = {
  name: 'Dots',
  base: 'none',
  items: STARTER_RULE_ITEMS.slice(0, 3).map(({ label, points }) => ({ label, points })),
};

const ruleSetSchema = customRulesSchema.extend({ id: idSchema, userId: idSchema });
export type RuleSet = z.infer<typeof ruleSetSchema>;

export const ruleSetType: DocumentType<RuleSet> = {
  name: 'ruleSet',
  label: 'Custom format',
  schema: ruleSetSchema,
};

export const saveRuleSet = defineMutation({
  name: 'saveRuleSet',
  documentType: ruleSetType,
  argsSchema: ruleSetSchema.omit({ userId: true }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (_ruleSet, args, { userId }) => ({ ...args, userId }),
});

export const deleteRuleSet = defineDeleteMutation('deleteRuleSet', ruleSetType);

export const ruleSetMutations: Mutation[] = [saveRuleSet, deleteRuleSet];

/** Explains an item that has the `label` of a starter item. Any other is named by the sign of its `points`. */
export function describeRuleItem({ label, points }: RuleItem): string {
  const starterItem = STARTER_RULE_ITEMS.find((item) => item.label === label);
  return starterItem?.description ?? (points > 0 ? 'Award' : 'Penalty');
}

/** Adds `step` to `points`, skipping zero, so that an award of 1 steps down to a penalty of 1. */
export function stepRulePoints(points: number, step: 1 | -1): number {
  return points + step === 0 ? step : points + step;
}

/** Summarizes `rules`, such as "Stableford · Greenie, Sandy". */
export function describeRules({ base, items }: CustomRules): string {
  return `${CUSTOM_BASE_NAMES[base]} · ${items.map(({ label }) => label).join(', ')}`;
}
