import { membershipType, type Membership, type MembershipPlan } from '@golf/domain/membership';

import type { DocumentStore } from '../src/sync/document-store.ts';

/** Gives the account `userId` a membership without a store purchase. */
export async function grantMembership(
  documentStore: DocumentStore,
  userId: string,
  plan: MembershipPlan,
  expiryDate: Date,
): Promise<void> {
  await documentStore.runTransaction((transaction) =>
    transaction.updateDocument(membershipType, userId, (): Membership => ({
      id: userId,
      plan,
      expiresAt: expiryDate.toISOString(),
      renewalStatus: 'renewing',
    })),
  );
}
