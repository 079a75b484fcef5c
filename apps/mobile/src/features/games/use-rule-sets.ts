import { ruleSetType, type RuleSet } from '@golf/domain/formats';
import { sortBy } from 'es-toolkit';

import { useDocuments } from '../../sync/hooks.ts';

export function useRuleSets(): RuleSet[] {
  return sortBy(useDocuments(ruleSetType), [({ name }) => name.toLowerCase()]);
}
