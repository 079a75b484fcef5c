import { z } from 'zod';

import { HOUR_MS, idSchema, instantSchema } from '../primitives/index.ts';
import type { DocumentType } from '../sync/index.ts';

export const MEMBERSHIP_PLANS = ['monthly', 'annual'] as const;
export type MembershipPlan = (typeof MEMBERSHIP_PLANS)[number];

const OFFLINE_ALLOWANCE_MS = 72 * HOUR_MS;

/** `id` is the account's userId. Only the server writes this document. */
export const membershipSchema = z.object({
  id: idSchema,
  plan: z.enum(MEMBERSHIP_PLANS),
  expiresAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipType: DocumentType<Membership> = {
  name: 'membership',
  label: 'Membership',
  schema: membershipSchema,
};

/** `none` has never been a member and gets the limited Home; `lapsed` can read but not create. */
export type MembershipStatus = 'none' | 'active' | 'lapsed';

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
