/**
 * What Apple said about one transaction at one moment, in epoch milliseconds. A subscription's
 * statements are stored, and its standing follows from them whatever order they came in.
 */
export interface Statement {
  transactionId: string;
  /** Only a notification knows of lapses and grace, so a receipt never takes its place. */
  source: 'receipt' | 'notification';
  signedAt: number;
  purchasedAt: number;
  expiresAt: number;
  revoked: boolean;
  /** The subscription had run out with this transaction as its last. */
  lapsed: boolean;
  graceUntil: number | null;
  /** The user whom the phone named when buying. */
  buyerId: string | null;
}

const largest = (
  statements: readonly Statement[],
  field: 'signedAt' | 'expiresAt',
): Statement | undefined => statements.toSorted((a, b) => b[field] - a[field])[0];

const isNewer = (one: Statement, other: Statement): boolean =>
  one.signedAt === other.signedAt ? one.revoked && !other.revoked : one.signedAt > other.signedAt;

// A restore can give the same period a new transactionId, so periods are told apart by their dates.
const speaksFor = (one: Statement, other: Statement): boolean =>
  one.transactionId === other.transactionId ||
  one.expiresAt >= other.expiresAt ||
  (one.lapsed && one.purchasedAt >= other.purchasedAt);

/** Keeps the newest statement from each source about each transaction. */
export const withStatement = (known: readonly Statement[], added: Statement): Statement[] => {
  const rival = known.find(
    ({ transactionId, source }) => transactionId === added.transactionId && source === added.source,
  );
  const others = known.filter(statement => statement !== rival);
  return [...others, rival && !isNewer(added, rival) ? rival : added];
};

const stillTrue = (statements: readonly Statement[]): Statement[] =>
  statements.filter(old => !statements.some(next => isNewer(next, old) && speaksFor(next, old)));

/** The last period that is paid for and not refunded. */
export const lastPaidPeriod = (statements: readonly Statement[]): Statement | undefined =>
  largest(
    stillTrue(statements).filter(({ revoked }) => !revoked),
    'expiresAt',
  );

/** When access ends or ended, grace included. Null after a refund. */
export const paidUntil = (statements: readonly Statement[]): number | null => {
  const period = lastPaidPeriod(statements);
  if (!period) {
    return null;
  }
  const notifications = statements.filter(({ source }) => source === 'notification');
  const graceUntil = largest(notifications, 'signedAt')?.graceUntil ?? 0;
  const laterRefund = stillTrue(statements).some(({ expiresAt }) => expiresAt > period.expiresAt);
  return laterRefund ? period.expiresAt : Math.max(period.expiresAt, graceUntil);
};
