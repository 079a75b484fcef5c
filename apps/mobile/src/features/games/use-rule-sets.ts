import { ruleSetType, type RuleSet } from '@golf/domain/formats';
import { sortBy } from 'es-toolkit/array/sortBy';

import { useDocuments } from '../../sync/hooks.ts';

export function useRuleSets(): RuleSet[] {
  return sortBy(useDocuments(ruleSetType), [({ name }) => name.toLowerCase()]);
}
