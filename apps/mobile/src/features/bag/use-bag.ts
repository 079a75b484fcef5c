import { bagType, saveBag, type Bag, type Club } from '@golf/domain/strategy';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';

export function useBag(): Bag | null {
  return useDocument(bagType, useAccount().userId);
}

/** Returns a function that replaces the bag's clubs. It returns false, and tells the golfer why, when it cannot. */
export function useSaveClubs(): (clubs: Club[]) => boolean {
  const enqueueMutation = useEnqueueMutation();
  return (clubs) => enqueueMutation(saveBag, { clubs });
}
