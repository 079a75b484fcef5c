import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

/** Returns the result of `startServer` with every route that it registered, each as "METHOD /pattern". */
export async function recordRoutes<Server>(
  startServer: () => Promise<Server>,
): Promise<{ server: Server; registeredRoutes: string[] }> {
  const registeredRoutes: string[] = [];

  function addRouteHook(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
    });
  }

  subscribe('fastify.initialization', addRouteHook);
  try {
    return { server: await startServer(), registeredRoutes };
  } finally {
    unsubscribe('fastify.initialization', addRouteHook);
  }
}
