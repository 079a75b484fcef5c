import { MEMBERSHIP_PLAN_LABELS, type Membership, type MembershipStatus } from '@golf/domain/membership';
import { formatDate } from '@golf/domain/primitives';

export function describeMembership(
  membership: Membership | null,
  status: MembershipStatus,
): { title: string; detail: string } {
  if (!membership) return { title: 'Not a member yet', detail: 'Join for the coach, plans and scoring' };
  const date = formatDate(membership.expiresAt, 'shortWithYear');
  if (status === 'lapsed') {
    const verb = membership.renewalStatus === 'refunded' ? 'Refunded' : 'Ended';
    return { title: 'Membership ended', detail: `${verb} on ${date}` };
  }
  const title = `${MEMBERSHIP_PLAN_LABELS[membership.plan]} member`;
  if (status === 'unverified') return { title, detail: 'Connect once to confirm it' };
  return { title, detail: `${membership.renewalStatus === 'renewing' ? 'Renews' : 'Ends'} on ${date}` };
}
