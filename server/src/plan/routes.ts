import {
  dateSchema,
  idSchema,
  keywordListSchema,
  markChangeSchema,
  optimizeRequestSchema,
  planSnapshotSchema,
  routeChangeSchema,
  routeSchema,
  userSaleMarkSchema,
} from '@saturhaul/domain';
import { z } from 'zod';
import { requirePremium, requireUser, SIGNED_IN } from '../auth/access';
import type { Routes } from '../services';
import { changeMark, changeRoute, optimizeRoute } from './change';
import { readKeywords, replaceKeywords } from './keywords';
import { readRoute, readSnapshot } from './read';

const ANSWERS_ROUTE = { ...SIGNED_IN, response: { 200: routeSchema } };
const ROUTE_OF_DATE = { ...ANSWERS_ROUTE, params: z.object({ date: dateSchema }) };
const ANSWERS_KEYWORDS = { ...SIGNED_IN, response: { 200: keywordListSchema } };
const KEYWORDS_LOCKED = 'Saving keywords needs Saturhaul Premium.';

export const planRoutes: Routes = async (app, { services }) => {
  app.get('/plan', { schema: { ...SIGNED_IN, response: { 200: planSnapshotSchema } } }, request =>
    readSnapshot(services, requireUser(request)),
  );

  app.put(
    '/marks/:saleId',
    {
      schema: {
        ...SIGNED_IN,
        params: z.object({ saleId: idSchema }),
        body: markChangeSchema,
        response: { 200: userSaleMarkSchema },
      },
    },
    request => changeMark(services, requireUser(request), request.params.saleId, request.body),
  );

  app.get('/routes/:date', { schema: ROUTE_OF_DATE }, request =>
    readRoute(services, requireUser(request), request.params.date),
  );

  app.put('/routes/:date', { schema: { ...ROUTE_OF_DATE, body: routeChangeSchema } }, request =>
    changeRoute(services, requireUser(request), request.params.date, request.body),
  );

  app.post(
    '/routes/optimize',
    { schema: { ...ANSWERS_ROUTE, body: optimizeRequestSchema } },
    request => optimizeRoute(services, requireUser(request), request.body),
  );

  app.get('/keywords', { schema: ANSWERS_KEYWORDS }, request =>
    readKeywords(services, requirePremium(request, KEYWORDS_LOCKED).id),
  );

  app.put('/keywords', { schema: { ...ANSWERS_KEYWORDS, body: keywordListSchema } }, request =>
    replaceKeywords(services, requirePremium(request, KEYWORDS_LOCKED).id, request.body),
  );
};
