import { serviceInfoSchema } from '@saturhaul/domain';
import { sql } from 'kysely';
import type { Routes } from '../services';
import { serviceInfo } from './info';

export const serviceRoutes: Routes = async (app, { services: { db, settings } }) => {
  app.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });

  app.get('/service', { schema: { response: { 200: serviceInfoSchema } } }, async () =>
    serviceInfo(settings),
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
};
