import { getMembershipStatus, membershipType } from '@golf/domain/membership';
import type { FastifyRequest } from 'fastify';

import type { VerifiedSession } from '../auth/authenticator.ts';
import type { RouteContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';

/** Returns the session of `request`. Throws a 401 error without one, and a 403 error without an active membership. */
export async function requireMember(
  { authenticator, documentStore, clock }: RouteContext,
  request: FastifyRequest,
): Promise<VerifiedSession> {
  const session = await authenticator.authenticateRequest(request);
  const membership = await documentStore.findDocument(membershipType, session.userId, session.userId);
  if (getMembershipStatus(membership, clock.getNow()) !== 'active')
    throw new HttpError(403, 'membershipRequired', 'This needs an active membership.');
  return session;
}
