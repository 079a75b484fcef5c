import { z } from 'zod';

import { HOUR_MS, idSchema, instantSchema } from '../primitives/index.ts';
import type { DocumentType } from '../sync/index.ts';

export const MEMBERSHIP_PLANS = ['monthly', 'annual'] as const;
export type MembershipPlan = (typeof MEMBERSHIP_PLANS)[number];

export const MEMBERSHIP_PLAN_LABELS: Record<MembershipPlan, string> = {
  monthly: 'Monthly',
  annual: 'Annual',
};

export const RENEWAL_STATUSES = ['renewing', 'canceled', 'billingIssue', 'refunded'] as const;
export type RenewalStatus = (typeof RENEWAL_STATUSES)[number];

export const OFFLINE_ALLOWANCE_MS = 72 * HOUR_MS;

/** `id` is the account's userId. Only the server writes this document. */
const membershipSchema = z.object({
  id: idSchema,
  plan: z.enum(MEMBERSHIP_PLANS),
  /** The end of access: the end of the paid period or of the store's grace period, or the time of a refund. */
  expiresAt: instantSchema,
  /** Selects wording only. `expiresAt` alone decides access. */
  renewalStatus: z.enum(RENEWAL_STATUSES),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipType: DocumentType<Membership> = {
  name: 'membership',
  label: 'Membership',
  schema: membershipSchema,
};

/**
 * `none` has never been a member and gets the limited Home. `lapsed` can read but not create, and so can
 * `unverified`, which is a cached membership whose offline allowance has run out.
 */
export type MembershipStatus = 'none' | 'active' | 'lapsed' | 'unverified';

export function getMembershipStatus(membership: Membership | null, now: Date): MembershipStatus {
  if (membership === null) return 'none';
  return now.getTime() < Date.parse(membership.expiresAt) ? 'active' : 'lapsed';
}

/** Whether a write made at `occurredAt` falls within `membership` or its offline allowance. */
export function isWriteCovered(membership: Membership | null, occurredAt: string): boolean {
  return (
    membership !== null && Date.parse(occurredAt) <= Date.parse(membership.expiresAt) + OFFLINE_ALLOWANCE_MS
  );
}

interface CachedMembership {
  membership: Membership | null;
  /** When the server last confirmed `membership`. */
  syncedAt: string;
  /** The first failed sync after `syncedAt`; null when none has failed. */
  offlineSince: string | null;
}

/**
 * Returns the status on a phone at `now`. A membership that was active at `syncedAt` lasts 72 hours from
 * `offlineSince`, and never beyond the writes that the server accepts. Counting from `syncedAt` instead would
 * lock out a weekly golfer on a first tee without signal.
 */
export function getCachedMembershipStatus(
  { membership, syncedAt, offlineSince }: CachedMembership,
  now: Date,
): MembershipStatus {
  const confirmedStatus = getMembershipStatus(membership, new Date(syncedAt));
  if (confirmedStatus !== 'active') return confirmedStatus;
  const offlineMs = offlineSince === null ? 0 : now.getTime() - Date.parse(offlineSince);
  return offlineMs <= OFFLINE_ALLOWANCE_MS && isWriteCovered(membership, now.toISOString())
    ? 'active'
    : 'unverified';
}
