import { idParamsSchema, type Post } from '@saturhaul/domain';
import { z } from 'zod';
import { sweepPhotos } from '../photos/sweep';
import { eraseSales } from '../sales/remove';
import type { Services } from '../services';
import { defineCommand } from './command';
import { reviewQueue } from './reviewQueue';

const getPostKind = async ({ db }: Services, id: string): Promise<Post['kind']> => {
  const sale = await db
    .selectFrom('sales')
    .select('removedAt')
    .where('id', '=', id)
    .executeTakeFirst();
  if (sale?.removedAt) {
    throw new Error(`Sale ${id} is already removed.`);
  }
  if (sale) {
    return 'sale';
  }
  const warning = await db
    .selectFrom('warnings')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (warning) {
    return 'warning';
  }
  throw new Error(`No sale or warning has the id ${id}.`);
};

export const moderationCommands = {
  list: defineCommand({
    usage: '',
    summary: 'Show flagged and reported sales and warnings.',
    input: z.object(),
    run: async (services, _input, printLines) => {
      const entries = await reviewQueue(services);
      entries.forEach(lines => printLines(...lines, ''));
      printLines(
        entries.length > 0 ? `${entries.length} to clear or remove.` : 'Nothing to review.',
      );
    },
  }),

  clear: defineCommand({
    usage: 'ID',
    summary: 'Keep a sale or warning, and drop its flag and reports.',
    input: idParamsSchema,
    positional: 'id',
    run: async (services, { id }, printLines) => {
      const { db } = services;
      const kind = await getPostKind(services, id);
      await db.deleteFrom('reports').where(`${kind}Id`, '=', id).execute();
      if (kind === 'sale') {
        await db.updateTable('warnings').set({ reviewed: true }).where('saleId', '=', id).execute();
      }
      printLines(`Cleared the ${kind}.`);
    },
  }),

  remove: defineCommand({
    usage: 'ID',
    summary: 'Delete a sale with its photos, or a warning, for good.',
    input: idParamsSchema,
    positional: 'id',
    run: async (services, { id }, printLines) => {
      const kind = await getPostKind(services, id);
      if (kind === 'sale') {
        await eraseSales(services, [id]);
        await sweepPhotos(services);
      } else {
        await services.db.deleteFrom('warnings').where('id', '=', id).execute();
      }
      printLines(`Removed the ${kind}.`);
    },
  }),
};
