import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import serveFiles from '@fastify/static';
import type { Routes } from '../services';
import { aboutRoutes } from './about/routes';
import { accountRoutes } from './account/routes';
import { appLinkRoutes } from './appLinks';
import { sendErrorPage } from './errorPage';
import { importingRoutes } from './importing/routes';
import { listingRoutes } from './listings/routes';
import { addCookieSessions } from './session';
import { sharedRoutes } from './shared/routes';

const FILE_FOLDERS = ['./public', '../../../assets'];
const SECTIONS = [
  aboutRoutes,
  accountRoutes,
  appLinkRoutes,
  importingRoutes,
  listingRoutes,
  sharedRoutes,
];

export const websiteRoutes: Routes = async (app, { services }) => {
  // Pages are no part of the API's description.
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, hide: true };
  });
  app.setErrorHandler(sendErrorPage);

  await app.register(serveFiles, {
    root: FILE_FOLDERS.map(folder => fileURLToPath(new URL(folder, import.meta.url))),
    prefix: '/site/',
    index: false,
    maxAge: '1h',
  });

  await app.register(async pages => {
    await pages.register(formBody);
    await addCookieSessions(pages, services);
    for (const routes of SECTIONS) {
      await pages.register(routes, { services });
    }
  });
};
