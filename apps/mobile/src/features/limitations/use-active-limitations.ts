import { getActiveLimitations, limitationType, type Limitation } from '@golf/domain/profile';
import { useMemo } from 'react';

import { useDocuments } from '../../sync/hooks.ts';

export function useActiveLimitations(): readonly Limitation[] {
  const limitations = useDocuments(limitationType);
  return useMemo(() => getActiveLimitations(limitations), [limitations]);
}
