import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MAX_PHOTO_BYTES, MINUTE_MS, SERVER_TIME_HEADER } from '@saturhaul/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { addBearerAuth } from '../auth/access';
import type { Clock } from '../clock';
import { notFound, rateLimited } from '../errors';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { sendErrorPage } from '../website/errorPage';
import { loggerOptions } from './logging';
import { sendRefusal } from './refusal';
import { validatorCompiler } from './validation';

// Each chunk is a trip to the thread pool, and a full search is about 500 kB.
const COMPRESSED_CHUNK_BYTES = 128 * 1024;

export const createApp = (settings: Settings, clock: Clock): FastifyInstance =>
  Fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 5 * MINUTE_MS,
    // Fastify's own 503 lacks the API's error format, and the database stays open until the end.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendRefusal(error, request, reply.header(SERVER_TIME_HEADER, clock.now())),
  });

const securityHeaders = ({ PUBLIC_URL }: Settings): FastifyHelmetOptions => {
  const { origin, protocol } = new URL(PUBLIC_URL);
  const secure = protocol === 'https:';
  return {
    strictTransportSecurity: secure,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", origin, 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  };
};

/** Sets up what every call shares. */
export const registerPlugins = async (app: FastifyInstance, services: Services): Promise<void> => {
  const { settings, clock } = services;

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => {
    const error = notFound('There is nothing at this address.');
    const acceptsHtml = request.headers.accept?.startsWith('text/html');
    return acceptsHtml ? sendErrorPage(error, request, reply) : reply.send(error);
  });

  app.addHook('onRequest', async ({ headers }, reply) => {
    // Answers depend on who asks and when, so a route has to ask for caching.
    reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, clock.now());
    // Many clients name a content type even when they send no body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });
  await app.register(helmet, securityHeaders(settings));
  addBearerAuth(app, services);

  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.session?.user.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_, { after }) =>
      rateLimited(`Too many requests. Try again in ${after}.`),
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // On a large search, higher levels cost more time than they save on the wire.
    zlibOptions: { level: 1, chunkSize: COMPRESSED_CHUNK_BYTES },
    brotliOptions: {
      params: { [zlib.BROTLI_PARAM_QUALITY]: 1 },
      chunkSize: COMPRESSED_CHUNK_BYTES,
    },
  });
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Saturhaul', version: '1.0.0' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
};
