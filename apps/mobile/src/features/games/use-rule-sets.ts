import { ruleSetType, type RuleSet } from '@golf/domain/formats';
import type { CustomRules } from '@golf/domain/rounds';
import { sortBy } from 'es-toolkit/array/sortBy';

import { useDocuments } from '../../sync/hooks.ts';

export function useRuleSets(): RuleSet[] {
  return sortBy(useDocuments(ruleSetType), [({ name }) => name.toLowerCase()]);
}

export function toRules({ name, base, items }: RuleSet): CustomRules {
  return { name, base, items };
}
