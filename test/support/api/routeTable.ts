import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, FastifySchema } from 'fastify';

const CHANNEL = 'fastify.initialization';

/**
 * Records the routes of the Fastify instance that `startServer` creates. `routeTable` maps keys
 * such as `GET /sales/:id` to schemas, and omits the HEAD route that Fastify derives from each GET.
 */
export const recordRouteTable = async <Server>(startServer: () => Promise<Server>) => {
  const routeTable = new Map<string, FastifySchema>();
  const addRouteHook = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', route => {
      for (const method of [route.method].flat().filter(name => name !== 'HEAD')) {
        routeTable.set(`${method} ${route.url}`, route.schema ?? {});
      }
    });

  subscribe(CHANNEL, addRouteHook);
  const server = await startServer().finally(() => unsubscribe(CHANNEL, addRouteHook));
  return { server, routeTable };
};
