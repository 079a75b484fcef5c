import { countedMutationNameSchema } from '@golf/domain/analytics';

import type { Analytics } from './analytics.ts';

/** Reports that `userId` applied the mutation `name`, when that name is on the allowlist. */
export function countMutation(analytics: Analytics, userId: string, name: string): void {
  const mutationName = countedMutationNameSchema.safeParse(name).data;
  if (mutationName) analytics.captureEvent(userId, 'mutation_applied', { mutationName });
}
