import { HOUR_MS, instantSchema, ownSaleSchema } from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { bearerToken, requireUser, SIGNED_IN } from '../auth/access';
import { checkFields } from '../http/checkFields';
import type { Routes } from '../services';
import { readImportForm, rowsInForm, sharingSchema } from './form';
import { importRows } from './importRows';
import { OUTCOMES, reviewRows } from './review';
import { findTokenDate, issueToken, requireTokenOwner, revokeToken } from './tokens';

export const IMPORT_RATE = { rateLimit: { max: 1000, timeWindow: HOUR_MS } };

const rowSchema = ownSaleSchema
  .pick({
    kind: true,
    address: true,
    title: true,
    description: true,
    days: true,
    lat: true,
    lng: true,
  })
  .extend({ line: z.int(), outcome: z.enum(OUTCOMES), problem: z.string().nullable() });

const SHEET_CALL = {
  config: { ...IMPORT_RATE, checksOwnToken: true },
  schema: {
    ...SIGNED_IN,
    description:
      'Takes a session or import token, and the multipart fields `town`, `date` and `file` (or `pasted`). ' +
      '`start`, `end`, `visibility` and `eventId` are optional.',
    response: { 200: z.object({ rows: z.array(rowSchema) }) },
  },
};

export const importsRoutes: Routes = async (app, { services }) => {
  const importerOf = async (request: FastifyRequest): Promise<string> =>
    request.session?.user.id ?? requireTokenOwner(services, bearerToken(request));

  app.post('/imports/preview', SHEET_CALL, async request => {
    const userId = await importerOf(request);
    const form = await readImportForm(request);
    return { rows: await reviewRows(services, userId, await rowsInForm(form)) };
  });

  app.post('/imports', SHEET_CALL, async request => {
    const userId = await importerOf(request);
    const form = await readImportForm(request);
    const sharing = checkFields(sharingSchema, form.fields);
    return { rows: await importRows(services, userId, await rowsInForm(form), sharing) };
  });

  app.get(
    '/imports/token',
    {
      schema: {
        ...SIGNED_IN,
        response: { 200: z.object({ createdAt: instantSchema.nullable() }) },
      },
    },
    async request => ({ createdAt: await findTokenDate(services, requireUser(request).id) }),
  );

  app.post(
    '/imports/token',
    {
      schema: {
        ...SIGNED_IN,
        response: { 200: z.object({ token: z.string(), createdAt: instantSchema }) },
      },
    },
    request => issueToken(services, requireUser(request).id),
  );

  app.delete('/imports/token', { schema: SIGNED_IN }, async (request, reply) => {
    await revokeToken(services, requireUser(request).id);
    return reply.status(204).send();
  });
};
