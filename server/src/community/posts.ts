import type { Post, Report, User, Viewer } from '@saturhaul/domain';
import { asViewer } from '../auth/access';
import { forbidden, notFound } from '../errors';
import { requireSale } from '../sales/read';
import type { Services } from '../services';

interface Authorship {
  /** Nobody wrote a detected sale. */
  authorId: string | null;
  excerpt: string;
}

const findPost = async (services: Services, viewer: Viewer, post: Post): Promise<Authorship> => {
  if (post.kind === 'sale') {
    const { ownerId, title } = await requireSale(services, viewer, post.id);
    return { authorId: ownerId, excerpt: title };
  }
  const { saleId, userId, text } = await services.db
    .selectFrom('warnings')
    .selectAll()
    .where('id', '=', post.id)
    .executeTakeFirstOrThrow(() => notFound("This warning isn't available."));
  await requireSale(services, viewer, saleId);
  return { authorId: userId, excerpt: text };
};

/** A post that the user may see and didn't write. */
export const requireOthersPost = async (
  services: Services,
  user: User,
  post: Post,
): Promise<Authorship> => {
  const found = await findPost(services, asViewer(user), post);
  if (found.authorId === user.id) {
    throw forbidden(`This is your own ${post.kind}. You can delete it.`);
  }
  return found;
};

/** Each user counts once for a post. */
export const reportPost = async (services: Services, user: User, report: Report): Promise<void> => {
  await requireOthersPost(services, user, report);
  const { kind, id, reason } = report;
  const column = `${kind}Id` as const;
  await services.db
    .insertInto('reports')
    .values({ userId: user.id, [column]: id, reason })
    .onConflict(conflict => conflict.columns([column, 'userId']).doUpdateSet({ reason }))
    .execute();
};
