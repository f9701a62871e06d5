import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  paidUntil,
  withStatement,
  type Statement,
} from '../../server/src/billing/apple/statements';

const YEAR = 1000;
const GRACE = 100;
const STEPS = ['renew', 'failToRenew', 'expire', 'refundOrReverse', 'phoneAsks'] as const;

interface Step {
  kind: (typeof STEPS)[number];
  periodsBack: number;
}

/** Plays a subscription's life as the store sees it, and gives what it said and what is true. */
const live = (steps: Step[]) => {
  let now = 0;
  let graceUntil: number | null = null;
  const said: Statement[] = [];
  const periods: Pick<Statement, 'transactionId' | 'purchasedAt' | 'expiresAt' | 'revoked'>[] = [];
  const say = (period: (typeof periods)[number], fields: Partial<Statement> = {}) =>
    said.push({
      ...period,
      source: 'notification',
      signedAt: ++now,
      lapsed: false,
      buyerId: null,
      graceUntil,
      ...fields,
    });
  const buy = () => {
    graceUntil = null;
    periods.unshift({
      transactionId: `${periods.length}`,
      purchasedAt: now,
      expiresAt: now + YEAR,
      revoked: false,
    });
    say(periods[0]);
  };

  buy();
  for (const { kind, periodsBack } of steps) {
    const [current] = periods;
    const chosen = periods[periodsBack % periods.length];
    if (kind === 'phoneAsks') {
      say(chosen, { source: 'receipt', graceUntil: null });
    } else if (kind === 'refundOrReverse') {
      chosen.revoked = !chosen.revoked;
      say(chosen);
    } else {
      now = Math.max(now, current.expiresAt);
      if (kind === 'renew') {
        buy();
      } else {
        graceUntil = kind === 'failToRenew' ? current.expiresAt + GRACE : null;
        say(current, { lapsed: true });
      }
    }
  }
  const [{ revoked, expiresAt }] = periods;
  return { said, now, truth: revoked ? 0 : Math.max(expiresAt, graceUntil ?? 0) };
};

test('in any order and with any repeats, statements add up to what the store knows', () => {
  const step = fc.record({ kind: fc.constantFrom(...STEPS), periodsBack: fc.nat(2) });
  const deliveries = fc
    .array(step, { maxLength: 12 })
    .map(live)
    .chain(({ said, ...life }) =>
      fc
        .shuffledSubarray([...said, ...said], { minLength: 2 * said.length })
        .map(arrived => ({ ...life, arrived })),
    );

  fc.assert(
    fc.property(deliveries, ({ arrived, now, truth }) => {
      const until = paidUntil(arrived.reduce<Statement[]>(withStatement, [])) ?? 0;
      assert.equal(Math.max(until, now), Math.max(truth, now));
    }),
    { seed: 3, numRuns: 2000 },
  );
});
