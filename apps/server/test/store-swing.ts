import { randomUUID } from 'node:crypto';

import { type SwingAnalysis, swingAnalysisType } from '@golf/domain/swings';
import { buildSwing } from '@golf/domain/test/swing-builders';

import type { JobContext } from '../src/context.ts';

/** Stores a swing of the account `userId` as the worker would, without a clip, and returns its id. */
export async function storeSwing(
  { documentStore, clock }: JobContext,
  userId: string,
  overrides: Partial<SwingAnalysis>,
): Promise<string> {
  const swing = buildSwing({
    id: randomUUID(),
    userId,
    videoKey: randomUUID(),
    createdAt: clock.getNow().toISOString(),
    ...overrides,
  });
  await documentStore.runTransaction((transaction) =>
    transaction.updateDocument(swingAnalysisType, swing.id, () => swing),
  );
  return swing.id;
}
