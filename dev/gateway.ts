import serveFiles from '@fastify/static';
import { MAX_PHOTO_BYTES } from '@saturhaul/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { z } from 'zod';
import type { LocalProvider } from './identityProvider';
import { WEB_BUILD_DIR } from './paths';
import { STORE_PATH } from './phone/conditions';
import { DATA_ZOOM } from './streets/features';
import { TILE_SETS, vectorTile } from './streets/tiles';

interface Parts {
  backendUrl: string;
  storeUrl: string;
  provider: LocalProvider;
  /** Holds the photos that were picked on the phone. */
  phoneFileDir: string;
}

/** One origin for the app under /app/, the tools under /dev/, and the backend everywhere else. */
export interface Gateway {
  url: string;
  /** Serves /app/ and /dev/. More routes can be added until `open`. */
  tools: FastifyInstance;
  /** The backend needs the gateway's address to start, so requests wait for this second step. */
  open(parts: Parts): Promise<void>;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

const phoneRoutes: FastifyPluginAsyncZod<Parts> = async (app, { provider, phoneFileDir }) => {
  await mkdir(phoneFileDir, { recursive: true });
  await app.register(serveFiles, { root: phoneFileDir, prefix: '/dev/files/' });
  await app.register(serveFiles, {
    root: join(WEB_BUILD_DIR, 'assets'),
    prefix: '/app/assets/',
    decorateReply: false,
    immutable: true,
    maxAge: '1d',
  });
  app.get('/app/', (_, reply) => reply.sendFile('phone/index.html', WEB_BUILD_DIR));
  app.get('/dev/', (_, reply) => reply.sendFile('panel/index.html', WEB_BUILD_DIR));

  const index = z.coerce.number().int().min(0);
  const params = z.object({ set: z.enum(TILE_SETS), z: index.max(DATA_ZOOM), x: index, y: index });
  app.get('/dev/tiles/:set/:z/:x/:y', { schema: { params } }, async ({ params: tile }) =>
    vectorTile(tile.set, tile),
  );

  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_, jpeg, done) =>
    done(null, jpeg),
  );
  app.post<{ Body: Buffer }>('/dev/files', { bodyLimit: MAX_PHOTO_BYTES }, async ({ body }) => {
    const name = `${randomUUID()}.jpg`;
    await writeFile(join(phoneFileDir, name), body);
    return { url: `/dev/files/${name}` };
  });

  const claims = z.object({ email: z.string(), nonce: z.string() });
  app.post('/dev/id-token', { schema: { body: claims } }, async ({ body }) => ({
    idToken: await provider.idToken(body.email, body.nonce),
  }));
};

const forward = (from: IncomingMessage, to: ServerResponse, origin: string, path: string): void => {
  const { method, headers } = from;
  const onward = request(origin, { path, method, headers }, answer =>
    pipeline(answer, to.writeHead(answer.statusCode!, answer.headers), () => {}),
  );
  from.pipe(onward).on('error', () => to.headersSent || to.writeHead(502).end());
};

export const startGateway = async (wantedPort: number): Promise<Gateway> => {
  const tools = Fastify({ routerOptions: { ignoreTrailingSlash: true } });
  tools.setValidatorCompiler(validatorCompiler);

  let release: (parts: Parts) => void;
  const opened = new Promise<Parts>(resolve => (release = resolve));

  const server = createServer(async (incoming, outgoing) => {
    const { backendUrl, storeUrl } = await opened;
    const { url: path = '/', headers } = incoming;
    // The tools sign anybody in, so a web page must not reach them through a name of its own.
    if (!/^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '')) {
      outgoing.writeHead(403).end(`Open this address as ${HOST} or localhost.`);
    } else if (path.startsWith(`${STORE_PATH}/`)) {
      forward(incoming, outgoing, storeUrl, path.slice(STORE_PATH.length));
    } else if (/^\/(app|dev)([/?]|$)/.test(path)) {
      tools.routing(incoming, outgoing);
    } else {
      forward(incoming, outgoing, backendUrl, path);
    }
  });
  await once(server.listen(wantedPort, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    tools,
    async open(parts) {
      await tools.register(phoneRoutes, parts).ready();
      release(parts);
    },
    async close() {
      server.close().closeAllConnections();
      await tools.close();
    },
  };
};
