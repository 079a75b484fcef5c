import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';

export interface SyncDocument {
  id: string;
}

/** A kind of record that is synchronized as a whole between the server and phones. */
export interface DocumentType<Document extends SyncDocument = SyncDocument> {
  /** Stored on phones and in the change log: renaming it needs a migration. */
  name: string;
  /** What a golfer calls it, shown when a change is rejected. */
  label: string;
  schema: z.ZodType<Document>;
  /** Returns the newest `occurredAt` in a document that resolves conflicts by time, or null without one. */
  findLatestEditInstant?(document: Document): string | null;
}

/**
 * Returns the instant for a new edit of `document`: `now`, but never before an edit that it already holds.
 * A clock that was set back would otherwise make a correction lose to the value that it corrects.
 */
export function getEditInstant<Document extends SyncDocument>(
  documentType: DocumentType<Document>,
  document: Document | null,
  now: Date,
): string {
  const latestInstant = document && documentType.findLatestEditInstant?.(document);
  return latestInstant && latestInstant > now.toISOString() ? latestInstant : now.toISOString();
}

export interface MutationContext {
  userId: string;
  occurredAt: string;
}

/** A change to one document. The phone and the server both run `applyChange`. */
export interface Mutation<Args = unknown, Document extends SyncDocument = SyncDocument> {
  /** Stored in outboxes: renaming it, or changing `argsSchema`, needs a migration. */
  name: string;
  documentType: DocumentType<Document>;
  argsSchema: z.ZodType<Args>;
  /** True when the mutation creates data, which a lapsed member cannot do. */
  requiresMembership: boolean;
  getDocumentId(args: Args, userId: string): string;
  /**
   * Returns the changed document, or null to delete it. `document` is null when none exists.
   * Must be pure and idempotent. Throws `MutationRejection` when the change is not allowed.
   */
  applyChange(
    document: NoInfer<Document> | null,
    args: Args,
    context: MutationContext,
  ): NoInfer<Document> | null;
}

export const REJECTION_CODES = [
  'invalid',
  'forbidden',
  'notFound',
  'conflict',
  'membershipRequired',
  'serverError',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** A permanent refusal of a mutation. `message` is shown to the golfer. */
export class MutationRejection extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Infers `Args` and `Document` from the definition's schemas. */
export function defineMutation<Args, Document extends SyncDocument>(
  mutation: Mutation<Args, Document>,
): Mutation<Args, Document> {
  return mutation;
}

/** Defines the mutation `name`, which deletes a document of `documentType` by id. */
export function defineDeleteMutation<Document extends SyncDocument>(
  name: string,
  documentType: DocumentType<Document>,
): Mutation<{ id: string }, Document> {
  return {
    name,
    documentType,
    argsSchema: z.object({ id: idSchema }),
    requiresMembership: false,
    getDocumentId: ({ id }) => id,
    applyChange: () => null,
  };
}

/** Returns `document`, or rejects the mutation when it does not exist. */
export function requireDocument<Document>(document: Document | null): Document {
  if (document === null)
    throw new MutationRejection('notFound', 'This has been deleted, or was never saved.');
  return document;
}

/** Parses `args`, or rejects the mutation with the first validation message. */
export function parseMutationArgs<Args>(mutation: Pick<Mutation<Args>, 'argsSchema'>, args: unknown): Args {
  const result = mutation.argsSchema.safeParse(args);
  if (!result.success)
    throw new MutationRejection('invalid', result.error.issues[0]?.message ?? 'That entry is not valid.');
  return result.data;
}
