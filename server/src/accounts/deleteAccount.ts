import { sweepPhotos } from '../photos/sweep';
import { eraseSales } from '../sales/remove';
import { inTransaction, type Services } from '../services';

/** Removes the user with all their data and photos. */
export const deleteAccount = async (services: Services, userId: string): Promise<void> => {
  await inTransaction(services, async transaction => {
    const { db } = transaction;
    // The lock holds off a sale that another device is saving at this moment.
    const user = await db
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) {
      return;
    }
    // The sales stay as empty, ownerless rows, from which others' routes learn of the removal.
    const sales = await db
      .updateTable('sales')
      .set({ ownerId: null })
      .where('ownerId', '=', userId)
      .returning('id')
      .execute();
    await eraseSales(
      transaction,
      sales.map(({ id }) => id),
    );
    await db.deleteFrom('signInLinks').where('email', '=', user.email).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
  await sweepPhotos(services, { ownerId: null });
};
