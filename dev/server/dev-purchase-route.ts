import { devPurchaseEndpoint } from '@golf/dev-fakes/dev-purchase-endpoint.ts';
import type { RouteContext } from '@golf/server/src/context';
import { addEndpoint } from '@golf/server/src/http/endpoints';
import { grantMembership } from '@golf/server/test/grant-membership';
import { addMonths } from 'date-fns/addMonths';
import type { FastifyInstance } from 'fastify';

export function registerDevPurchaseRoute(
  app: FastifyInstance,
  { authenticator, documentStore, clock }: RouteContext,
): void {
  addEndpoint(app, devPurchaseEndpoint, async ({ plan }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    await grantMembership(documentStore, userId, plan, addMonths(clock.getNow(), plan === 'annual' ? 12 : 1));
    return {};
  });
}
