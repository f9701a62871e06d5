import { findOrCreateUser, type Services } from '@saturhaul/server';
import { emailOf } from '../logins';
import { seededRandom } from '../random';
import { NEIGHBORS, SAMPLE_SALES } from './sales';

const WARNINGS = [
  'Permit parking only on this block. Use the avenue.',
  'The sale is in the alley, not out front.',
  'Steep basement stairs, hard with a stroller.',
  'The street is closed for water main work. Come from the north.',
  'Cash only, and the nearest ATM is four blocks away.',
];

export const addFeedback = async (services: Services): Promise<void> => {
  const random = seededRandom(5);
  const createdAt = new Date(services.clock.now());
  const neighbors = await Promise.all(
    NEIGHBORS.map(name => findOrCreateUser(services, emailOf(name))),
  );
  const visits = SAMPLE_SALES.filter(
    ({ timing }) => timing.offsets[0] === 0 && random.chance(0.7),
  ).map(({ id, owner }) =>
    random
      .sample(neighbors, random.whole(2, 9))
      .filter(({ email }) => email !== emailOf(owner))
      .map(user => ({ saleId: id, userId: user.id, createdAt })),
  );

  const ratings = visits.flat().map(visit => ({ ...visit, stars: random.pick([3, 4, 4, 5, 5]) }));
  const warnings = visits
    .filter(() => random.chance(0.2))
    .map(([visit]) => ({ ...visit, text: random.pick(WARNINGS) }));
  await services.db.insertInto('ratings').values(ratings).execute();
  await services.db.insertInto('warnings').values(warnings).execute();
};
