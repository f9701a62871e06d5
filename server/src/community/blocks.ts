import type { BlockList, Post, User } from '@saturhaul/domain';
import { invalid } from '../errors';
import type { Services } from '../services';
import { requireOthersPost } from './posts';

export const listBlocks = async ({ db }: Services, user: User): Promise<BlockList> => {
  const blocks = await db
    .selectFrom('blocks')
    .select(['id', 'kind', 'excerpt', 'createdAt'])
    .where('userId', '=', user.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return { blocks: blocks.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })) };
};

export const blockAuthor = async (
  services: Services,
  user: User,
  post: Post,
): Promise<BlockList> => {
  const { authorId, excerpt } = await requireOthersPost(services, user, post);
  if (!authorId) {
    throw invalid('id', 'Nobody posted this sale, so there is nobody to block.');
  }
  const createdAt = new Date(services.clock.now());
  await services.db
    .insertInto('blocks')
    .values({ userId: user.id, authorId, kind: post.kind, excerpt, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return listBlocks(services, user);
};

export const deleteBlock = async (
  services: Services,
  user: User,
  blockId: string,
): Promise<BlockList> => {
  await services.db
    .deleteFrom('blocks')
    .where(eb => eb.and({ id: blockId, userId: user.id }))
    .execute();
  return listBlocks(services, user);
};
