import { getRoundMemberIds, type Round } from '@golf/domain/rounds';
import { bagType, courseLayoutType, gamePlanType, getGamePlanId } from '@golf/domain/strategy';
import { difference } from 'es-toolkit';

import { createTableRepository, type DocumentChange, type SyncTransaction } from '../sync/repository.ts';
import { bags, courseLayouts, gamePlans } from './tables.ts';

export const bagRepository = createTableRepository(bagType, bags, (bag) => bag.id);

export const courseLayoutRepository = createTableRepository(
  courseLayoutType,
  courseLayouts,
  (courseLayout) => courseLayout.userId,
);

export const gamePlanRepository = createTableRepository(
  gamePlanType,
  gamePlans,
  (gamePlan) => gamePlan.userId,
);

/** Deletes the game plan of each account that a change removed from its round. */
export async function deleteDepartedGamePlans(
  transaction: SyncTransaction,
  { previousDocument, document }: DocumentChange<Round>,
): Promise<void> {
  if (!previousDocument) return;
  const departedUserIds = difference(
    getRoundMemberIds(previousDocument),
    document ? getRoundMemberIds(document) : [],
  );
  for (const userId of departedUserIds)
    await transaction.updateDocument(gamePlanType, getGamePlanId(userId, previousDocument.id), () => null);
}
