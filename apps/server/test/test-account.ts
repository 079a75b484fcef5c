import { randomUUID } from 'node:crypto';

import type { MutationResult, Session } from '@golf/domain/api';
import { DAY_MS, getItemAt } from '@golf/domain/primitives';
import { createProfile, type ProfileSettings } from '@golf/domain/profile';
import type { DocumentType, Mutation, SyncDocument } from '@golf/domain/sync';
import { buildProfileSettings } from '@golf/domain/test/builders';

import { createSession, hashToken } from '../src/auth/sessions.ts';
import type { JobContext } from '../src/context.ts';
import { pushMutations } from '../src/sync/push.ts';
import { grantMembership } from './grant-membership.ts';

/** An account that writes through the server's real push code, without a phone. */
export interface TestAccount extends Session {
  /** Pushes one mutation and returns its result. `occurredAt` defaults to the server's time. */
  pushMutation<Args>(
    mutation: Mutation<Args>,
    args: NoInfer<Args>,
    occurredAt?: Date,
  ): Promise<MutationResult>;
  /** Like `pushMutation`, but throws when the mutation is rejected. */
  applyMutation<Args>(mutation: Mutation<Args>, args: NoInfer<Args>, occurredAt?: Date): Promise<void>;
  listDocuments<Document extends SyncDocument>(documentType: DocumentType<Document>): Promise<Document[]>;
}

/** Signs in as `email`. A new account has no profile and no membership. */
export async function createTestAccount(
  context: JobContext,
  email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
  const session = await createSession(context.database, email, context.clock.getNow());
  const verifiedSession = { ...session, tokenHash: hashToken(session.token) };
  const account: TestAccount = {
    ...session,
    async pushMutation({ name }, args, occurredAt = context.clock.getNow()) {
      const queuedMutation = { mutationId: randomUUID(), name, args, occurredAt: occurredAt.toISOString() };
      return getItemAt(await pushMutations(context, verifiedSession, [queuedMutation]), 0);
    },
    async applyMutation(mutation, args, occurredAt) {
      const result = await account.pushMutation(mutation, args, occurredAt);
      if (result.status === 'rejected') throw new Error(`${mutation.name} was rejected: ${result.message}`);
    },
    listDocuments: (documentType) =>
      context.documentStore.listDocuments(documentType, session.userId, 10_000),
  };
  return account;
}

/** Creates an onboarded account with an annual membership. */
export async function createTestMember(
  context: JobContext,
  settings: Partial<ProfileSettings> = {},
  email?: string,
): Promise<TestAccount> {
  const account = await createTestAccount(context, email);
  await account.applyMutation(createProfile, buildProfileSettings(settings));
  await grantMembership(
    context.documentStore,
    account.userId,
    'annual',
    new Date(context.clock.getNow().getTime() + 365 * DAY_MS),
  );
  return account;
}

/** Ends the membership of `account` 10 days ago, which is beyond the offline allowance. */
export async function expireMembership(context: JobContext, account: TestAccount): Promise<void> {
  await grantMembership(
    context.documentStore,
    account.userId,
    'annual',
    new Date(context.clock.getNow().getTime() - 10 * DAY_MS),
  );
}
