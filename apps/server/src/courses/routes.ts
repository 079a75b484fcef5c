import { searchCoursesEndpoint } from '@golf/domain/courses';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { requireMember } from '../membership/require-member.ts';
import { searchLibrary } from './library.ts';

export function registerCourseRoutes(app: FastifyInstance, context: RouteContext): void {
  addEndpoint(app, searchCoursesEndpoint, async ({ query, position }, request) => {
    await requireMember(context, request);
    return { courses: await searchLibrary(context.database, query, position) };
  });
}
