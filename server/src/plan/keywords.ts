import type { KeywordList } from '@saturhaul/domain';
import { lockUntilCommit } from '../db/lock';
import { inTransaction, type Services } from '../services';

export const readKeywords = async ({ db }: Services, userId: string): Promise<KeywordList> => ({
  keywords: await db
    .selectFrom('keywordColors')
    .select(['keyword', 'color'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute(),
});

export const replaceKeywords = (
  services: Services,
  userId: string,
  { keywords }: KeywordList,
): Promise<KeywordList> =>
  inTransaction(services, async ({ db }) => {
    await lockUntilCommit(db, `keywords ${userId}`);
    await db.deleteFrom('keywordColors').where('userId', '=', userId).execute();
    if (keywords.length > 0) {
      const rows = keywords.map((keyword, position) => ({ ...keyword, userId, position }));
      await db.insertInto('keywordColors').values(rows).execute();
    }
    return { keywords };
  });
