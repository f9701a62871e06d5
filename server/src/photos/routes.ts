import { mkdir } from 'node:fs/promises';
import serveFiles from '@fastify/static';
import { HOUR_MS, MAX_PHOTO_BYTES } from '@saturhaul/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireUser, SIGNED_IN } from '../auth/access';
import { ApiError, invalid } from '../errors';
import type { Routes } from '../services';
import { storePhoto } from './store';
import { sweepPhotos } from './sweep';
import { PHOTO_PATH } from './urls';

const readUpload = async (request: FastifyRequest): Promise<Buffer> => {
  try {
    const file = await request.file({ limits: { files: 1, fields: 10 } });
    if (file?.fieldname === 'photo') {
      return await file.toBuffer();
    }
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      const message = `That photo is too large. Choose one under ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
      throw new ApiError(413, 'too_large', message, 'photo');
    }
  }
  throw invalid('photo', 'Send one picture, as the multipart field "photo".');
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
