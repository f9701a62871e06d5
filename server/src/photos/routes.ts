import { mkdir } from 'node:fs/promises';
import serveFiles from '@fastify/static';
import { HOUR_MS, MAX_PHOTO_BYTES } from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireUser, SIGNED_IN } from '../auth/access';
import { ApiError, invalid } from '../errors';
import type { Routes } from '../services';
import { storePhoto } from './store';
import { sweepPhotos } from './sweep';
import { PHOTO_PATH } from './urls';

const UPLOAD_OPTIONS = { limits: { files: 1, fields: 10 }, throwFileSizeLimit: false };

const refuseMalformed = (): never => {
  throw invalid('photo', 'Send one picture, as the multipart field "photo".');
};

const readUpload = async (request: FastifyRequest): Promise<Buffer> => {
  const part = await request.file(UPLOAD_OPTIONS).catch(refuseMalformed);
  if (part?.fieldname !== 'photo') {
    return refuseMalformed();
  }
  const bytes = await part.toBuffer().catch(refuseMalformed);
  // The plugin's own check misses a file that is cut between two chunks.
  if (part.file.truncated) {
    const message = `That photo is too large. Choose one under ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
    throw new ApiError(413, 'too_large', message, 'photo');
  }
  return bytes;
};

export const photosRoutes: Routes = async (app, { services }) => {
  const root = services.settings.PHOTO_DIR;
  services.jobs.schedule('sweep-photos', '17 * * * *', () => sweepPhotos(services));

  await mkdir(root, { recursive: true });
  await app.register(serveFiles, {
    root,
    prefix: PHOTO_PATH,
    index: false,
    immutable: true,
    maxAge: '7d',
  });

  app.post(
    '/photos',
    {
      config: { rateLimit: { max: 1000, timeWindow: HOUR_MS } },
      schema: {
        ...SIGNED_IN,
        description: 'Takes the multipart field `photo`.',
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async request => ({
      url: await storePhoto(services, requireUser(request).id, await readUpload(request)),
    }),
  );
};
