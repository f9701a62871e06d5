import { metersBetween, type Point } from '@saturhaul/domain';
import { createSale, findOrCreateUser, type Services } from '@saturhaul/server';
import { Readable } from 'node:stream';
import { saveEvent } from '../../server/src/events/write';
import { loadAddresses } from '../../server/src/geocoding/loadAddresses';
import { inTransaction } from '../../server/src/services';
import { emailOf } from '../logins';
import { HOME } from '../phone/conditions';
import { seededRandom } from '../random';
import { addressOf, listHouses, toCsvLines, type House } from './addresses';
import { createPhotographer } from './albums';
import { daysOf } from './calendar';
import { addFeedback } from './feedback';
import { BOTH_DAYS, ORGANIZER, SAMPLE_SALES, sampleId, type SampleSale } from './sales';
import { THEMES } from './themes';

export const EVENT_ID = sampleId('event');

const UKRAINIAN_VILLAGE: Point = { lat: 41.8995, lng: -87.6835 };
const CANDIDATE_COUNT = 6;

/** Best-candidate sampling. Spaced sales appear as separate markers instead of clusters. */
const findMostIsolated = (candidates: House[], occupied: Point[]): House => {
  const distances = candidates.map(candidate =>
    Math.min(...occupied.map(point => metersBetween(point, candidate))),
  );
  return candidates[distances.indexOf(Math.max(...distances))];
};

const chooseHouses = (houses: House[]): House[] => {
  const random = seededRandom(11);
  const within = (meters: number, center: Point): House[] =>
    houses.filter(house => house.residential && metersBetween(center, house) < meters);
  const choices: Record<SampleSale['site'], House[][]> = {
    anywhere: [1500, 2500, 3500, 4500, 5500].map(meters => within(meters, HOME)),
    event: [within(420, UKRAINIAN_VILLAGE)],
    sharedHouse: [[random.pick(within(700, HOME))]],
  };
  const chosen: House[] = [];
  for (const { site } of SAMPLE_SALES) {
    const area = random.pick(choices[site]);
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => random.pick(area));
    chosen.push(findMostIsolated(candidates, [HOME, ...chosen]));
  }
  return chosen;
};

export const fillTown = async (services: Services): Promise<void> => {
  const now = services.clock.now();
  const idOf = async (name: string): Promise<string> =>
    (await findOrCreateUser(services, emailOf(name))).id;
  const organizerId = await idOf(ORGANIZER);
  const ownerIds = await Promise.all(SAMPLE_SALES.map(({ owner }) => idOf(owner)));

  const photograph = createPhotographer(services);
  const houses = listHouses();
  const [albums, eventAlbum] = await Promise.all([
    Promise.all(SAMPLE_SALES.map((sale, index) => photograph(ownerIds[index], sale))),
    photograph(organizerId, { theme: THEMES[1], photoCount: 1, hasStreetView: true }),
    loadAddresses(services.db, Readable.from(toCsvLines(houses))),
  ]);
  const sites = chooseHouses(houses);

  await inTransaction(services, async transaction => {
    await saveEvent(transaction, organizerId, {
      id: EVENT_ID,
      name: 'Ukrainian Village block sale',
      description: 'A dozen households, a few blocks apart. Park once and walk.',
      address: 'Ukrainian Village, Chicago',
      ...UKRAINIAN_VILLAGE,
      days: daysOf(BOTH_DAYS, now),
      photoUrls: eventAlbum.photoUrls,
    });
    for (const [index, sale] of SAMPLE_SALES.entries()) {
      await createSale(transaction, ownerIds[index], {
        ...sale,
        ...albums[index],
        ...sites[index],
        address: addressOf(sites[index]),
        days: daysOf(sale.timing, now),
        visibility: 'public',
        eventId: sale.site === 'event' ? EVENT_ID : null,
      });
    }
  });
  await addFeedback(services);
};
