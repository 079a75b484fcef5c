import { HOUR_MS } from '@golf/domain/primitives';
import { generateGamePlanEndpoint } from '@golf/domain/strategy';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { requireMember } from '../membership/require-member.ts';
import { createGamePlan } from './create-game-plan.ts';

/** Generation is CPU-bound. The limit still allows an update after each of 18 layout edits. */
const GENERATION_LIMIT: RateLimit = { name: 'gamePlan', maxCount: 60, windowMs: HOUR_MS };

export function registerStrategyRoutes(app: FastifyInstance, context: RouteContext): void {
  addEndpoint(app, generateGamePlanEndpoint, async (body, request) => {
    const { userId } = await requireMember(context, request);
    await enforceRateLimit(context, GENERATION_LIMIT, userId);
    await createGamePlan(context, userId, body);
    return {};
  });
}
