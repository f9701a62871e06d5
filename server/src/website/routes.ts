import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import type { Routes } from '../services';

const FILE_FOLDERS = ['./public', '../../../assets'];

export const websiteRoutes: Routes = async app => {
  await app.register(serveFiles, {
    root: FILE_FOLDERS.map(folder => fileURLToPath(new URL(folder, import.meta.url))),
    prefix: '/site/',
    index: false,
    maxAge: '1h',
  });
};
