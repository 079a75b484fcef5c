import { MEMBERSHIP_PLANS } from '@golf/domain/membership';
import type { Endpoint } from '@golf/domain/sync';
import { z } from 'zod';

/** Grants `plan` to the caller without a payment. Only the development server registers it. */
export const devPurchaseEndpoint = {
  path: '/dev/purchase',
  requestSchema: z.object({ plan: z.enum(MEMBERSHIP_PLANS) }),
  responseSchema: z.object({}),
} satisfies Endpoint;
