import { WARNERS_TO_FLAG, type ReportReason } from '@saturhaul/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { photoBase } from '../photos/urls';
import type { Services } from '../services';

/** The lines that describe one post. */
type Entry = string[];

const fact = (label: string, value: string): string => `  ${label.padEnd(10)}${value}`;

const reportsFact = (reports: { reason: ReportReason }[]): string => {
  const reasons = reports.map(({ reason }) => reason);
  const counts = [...new Set(reasons)]
    .sort()
    .map(reason => `${reasons.filter(given => given === reason).length} ${reason}`);
  return fact('Reports', counts.join(', ') || 'none');
};

const salesToReview = async ({ db, settings }: Services): Promise<Entry[]> => {
  const flagged = db
    .selectFrom('warnings')
    .select('saleId')
    .where('reviewed', '=', false)
    .groupBy('saleId')
    .having(({ fn }) => fn.count('userId').distinct(), '>=', WARNERS_TO_FLAG);
  const sales = await db
    .selectFrom('sales')
    .select(['id', 'title', 'description', 'address', 'photos'])
    .select(eb => [
      eb('id', 'in', flagged).as('flagged'),
      jsonArrayFrom(
        eb.selectFrom('reports').select('reason').whereRef('saleId', '=', 'sales.id'),
      ).as('reports'),
      jsonArrayFrom(
        eb
          .selectFrom('warnings')
          .select(['warnings.id', 'text'])
          .whereRef('saleId', '=', 'sales.id')
          .orderBy('warnings.createdAt'),
      ).as('warnings'),
    ])
    .where('id', 'in', db.selectFrom('reports').select('saleId').union(flagged))
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .execute();

  return sales.map(sale => [
    `${sale.flagged ? 'Flagged' : 'Reported'} sale ${sale.id}`,
    fact('Title', sale.title),
    fact('Address', sale.address),
    fact('Text', sale.description),
    ...sale.photos.map(photo => fact('Photo', photoBase(settings) + photo)),
    reportsFact(sale.reports),
    ...sale.warnings.map(({ id, text }) => fact('Warning', `${id} ${text}`)),
  ]);
};

const warningsToReview = async ({ db }: Services): Promise<Entry[]> => {
  const warnings = await db
    .selectFrom('warnings')
    .innerJoin('sales', 'sales.id', 'warnings.saleId')
    .select(['warnings.id', 'warnings.text', 'warnings.saleId', 'sales.title'])
    .select(eb =>
      jsonArrayFrom(
        eb.selectFrom('reports').select('reason').whereRef('warningId', '=', 'warnings.id'),
      ).as('reports'),
    )
    .where('warnings.id', 'in', db.selectFrom('reports').select('warningId'))
    .where('sales.removedAt', 'is', null)
    .orderBy('warnings.createdAt')
    .execute();

  return warnings.map(warning => [
    `Reported warning ${warning.id}`,
    fact('Text', warning.text),
    fact('On sale', `${warning.saleId} ${warning.title}`),
    reportsFact(warning.reports),
  ]);
};

/** All that waits for the operator: flagged and reported sales, then reported warnings. */
export const reviewQueue = async (services: Services): Promise<Entry[]> => [
  ...(await salesToReview(services)),
  ...(await warningsToReview(services)),
];
