import {
  adListSchema,
  blockListSchema,
  feedbackSchema,
  idParamsSchema,
  newRatingSchema,
  newWarningSchema,
  postSchema,
  reportSchema,
} from '@saturhaul/domain';
import { requireUser, SIGNED_IN, viewerOf } from '../auth/access';
import type { Routes } from '../services';
import { alertRoutes } from './alerts/routes';
import { blockAuthor, deleteBlock, listBlocks } from './blocks';
import { addWarning, deleteWarning, rateSale, readFeedback } from './feedback';
import { reportPost } from './posts';
import { runningSponsorCards } from './sponsorCards';

const ANSWERS_FEEDBACK = { params: idParamsSchema, response: { 200: feedbackSchema } };
const ANSWERS_BLOCKS = { ...SIGNED_IN, response: { 200: blockListSchema } };

export const communityRoutes: Routes = async (app, { services }) => {
  app.get('/sales/:id/feedback', { schema: ANSWERS_FEEDBACK }, request =>
    readFeedback(services, viewerOf(request), request.params.id),
  );

  app.post(
    '/sales/:id/rating',
    { schema: { ...SIGNED_IN, ...ANSWERS_FEEDBACK, body: newRatingSchema } },
    request => rateSale(services, requireUser(request), request.params.id, request.body.stars),
  );

  app.post(
    '/sales/:id/warnings',
    { schema: { ...SIGNED_IN, ...ANSWERS_FEEDBACK, body: newWarningSchema } },
    request => addWarning(services, requireUser(request), request.params.id, request.body.text),
  );

  app.delete(
    '/warnings/:id',
    { schema: { ...SIGNED_IN, params: idParamsSchema } },
    async (request, reply) => {
      await deleteWarning(services, requireUser(request), request.params.id);
      return reply.status(204).send();
    },
  );

  app.post('/reports', { schema: { ...SIGNED_IN, body: reportSchema } }, async (request, reply) => {
    await reportPost(services, requireUser(request), request.body);
    return reply.status(204).send();
  });

  app.get('/blocks', { schema: ANSWERS_BLOCKS }, request =>
    listBlocks(services, requireUser(request)),
  );

  app.post('/blocks', { schema: { ...ANSWERS_BLOCKS, body: postSchema } }, request =>
    blockAuthor(services, requireUser(request), request.body),
  );

  app.delete('/blocks/:id', { schema: { ...ANSWERS_BLOCKS, params: idParamsSchema } }, request =>
    deleteBlock(services, requireUser(request), request.params.id),
  );

  app.get('/ads', { schema: { response: { 200: adListSchema } } }, async request => ({
    ads: viewerOf(request).premium ? [] : await runningSponsorCards(services),
  }));

  await app.register(alertRoutes, { services });
};
