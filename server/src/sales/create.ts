import { randomUUID } from 'node:crypto';
import {
  defaultVisibility,
  type NewSale,
  type OwnSale,
  type Sale,
  type SaleChange,
  type StoredSale,
} from '@saturhaul/domain';
import { ApiError } from '../errors';
import { checkEventJoin } from '../events/checkJoin';
import { attachPhotos } from '../photos/attach';
import { inTransaction, type Services } from '../services';
import { requireOwnSale, viewAsOwner } from './read';
import { dayRows, saleRow, toStoredSale, type SaleFacts } from './rows';
import { rewriteSale } from './update';

// Keeps a statement under PostgreSQL's 65,535 parameters, also when every sale has 14 days.
const BATCH_SIZE = 500;

const withDefaults = (input: NewSale): Required<SaleChange> => ({
  kind: input.kind,
  title: input.title,
  description: input.description ?? '',
  address: input.address,
  lat: input.lat ?? null,
  lng: input.lng ?? null,
  days: input.days,
  photoUrls: input.photoUrls ?? [],
  streetPhotoUrl: input.streetPhotoUrl ?? null,
  visibility: input.visibility ?? defaultVisibility(input.source),
  eventId: input.eventId ?? null,
});

const newFacts = ({ clock }: Services, ownerId: string | null, input: NewSale): SaleFacts => ({
  ...withDefaults(input),
  id: input.id ?? randomUUID(),
  ownerId,
  source: input.source,
  ratingSum: 0,
  ratingCount: 0,
  createdAt: new Date(clock.now()),
});

const insertBatch = async (transaction: Services, sales: StoredSale[]): Promise<StoredSale[]> => {
  const { db } = transaction;
  const joining = sales.filter(sale => sale.eventId);
  if (joining.length > 0) {
    await checkEventJoin(transaction, joining);
  }

  const inserted = await db
    .insertInto('sales')
    .values(sales.map(saleRow))
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  const newIds = new Set(inserted.map(({ id }) => id));
  // Deleting as it goes keeps only the first of two sales with one id, as the insert did.
  const created = sales.filter(({ id }) => newIds.delete(id));

  const days = created.flatMap(dayRows);
  if (days.length > 0) {
    await db.insertInto('saleDays').values(days).execute();
  }
  for (const { id, ownerId, photos } of created) {
    if (ownerId && photos.length > 0) {
      await attachPhotos(transaction, ownerId, { saleId: id }, photos);
    }
  }
  return created;
};

/** Saves all or none, and gives those that are new. A sale whose `id` is taken is left as it is. */
export const createSales = (
  services: Services,
  ownerId: string,
  inputs: readonly NewSale[],
): Promise<OwnSale[]> =>
  inTransaction(services, async transaction => {
    const created: StoredSale[] = [];
    for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
      const batch = inputs
        .slice(start, start + BATCH_SIZE)
        .map(input => toStoredSale(newFacts(services, ownerId, input)));
      created.push(...(await insertBatch(transaction, batch)));
    }
    return created.map(sale => viewAsOwner(services, sale));
  });

/**
 * Sending an `id` again makes no second sale. The form may have changed after an answer was lost,
 * so the repeat replaces the first, unless the sale has been edited since.
 */
export const createSale = (services: Services, ownerId: string, input: NewSale): Promise<OwnSale> =>
  inTransaction(services, async transaction => {
    const { id = randomUUID() } = input;
    const [created] = await createSales(transaction, ownerId, [{ ...input, id }]);
    if (created) {
      return created;
    }
    const first = await transaction.db
      .selectFrom('sales')
      .select('editedAt')
      .where(eb => eb.and({ id, ownerId, removedAt: null }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!first) {
      throw new ApiError(409, 'id_taken', 'This id was used before. Send a new one.', 'id');
    }
    return first.editedAt
      ? requireOwnSale(transaction, ownerId, id)
      : rewriteSale(transaction, ownerId, id, withDefaults(input));
  });

/** Saves a public sale that nobody owns, at its exact point, and gives its id. */
export const createDetectedSale = async (
  services: Services,
  detected: Pick<Sale, 'title' | 'description' | 'address' | 'lat' | 'lng' | 'days'> & {
    id?: string;
  },
): Promise<string> => {
  const facts = newFacts(services, null, { ...detected, kind: 'yard', source: 'listing' });
  const sale = toStoredSale({ ...facts, source: 'detected' });
  await inTransaction(services, transaction => insertBatch(transaction, [sale]));
  return sale.id;
};
