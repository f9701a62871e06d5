import { randomUUID } from 'node:crypto';
import { addDaysTo, dateIn } from '@saturhaul/domain';
import type { LocalStore } from '../../store/localStore';
import type { Backend } from '../backend';
import { CHICAGO, picture, saleDay } from '../client';
import { postEvent } from '../events';

type Server = Pick<Backend, 'services' | 'mail' | 'guest' | 'signIn' | 'signInPremium'>;

export const ALERT_KEYWORD = 'crib';

let fixtureCount = 0;

/** Creates a premium `account` and the records that the sample requests refer to. */
export const createFixture = async (server: Server, store: LocalStore) => {
  const index = ++fixtureCount;
  // Occurs in the account's e-mail address and in every text that the account writes.
  const marker = `fixture${index}text`;
  const now = server.services.clock.now();
  const date = addDaysTo(dateIn('America/Chicago', now), 1);
  const days = [saleDay(date)];
  const account = await server.signInPremium(`${marker}@example.com`);
  const [seller, spammer] = [await server.signIn(), await server.signIn()];

  const photoBytes = await picture().toBuffer();
  const photoUrl = await account.uploadPhoto(photoBytes);
  const event = await postEvent(account, { name: marker, days });
  const ownSale = await account.postSale({ title: marker, days, photoUrls: [photoUrl] });
  const streetPhotoUrl = await seller.uploadPhoto(photoBytes);
  const otherSale = await seller.postSale({
    title: ALERT_KEYWORD,
    address: `${index} N Alder St, Chicago, IL 60622`,
    days,
    photoUrls: [streetPhotoUrl],
    streetPhotoUrl,
    eventId: event.id,
  });
  const spamSale = await spammer.postSale({ days });

  const feedback = await account.ok('POST', `/sales/${otherSale.id}/warnings`, { text: marker });
  const alert = { keyword: ALERT_KEYWORD, radiusMi: 10, center: CHICAGO };
  const { alerts } = await account.ok('POST', '/alerts', alert);
  const { shareToken } = await account.ok('POST', `/routes/${date}/share`);

  return {
    server,
    store,
    account,
    seller,
    marker,
    now,
    date,
    days,
    photoBytes,
    photoUrl,
    shareToken,
    otherAddress: otherSale.address,
    ownSaleId: ownSale.id,
    otherSaleId: otherSale.id,
    spamSaleId: spamSale.id,
    spammerId: spammer.user.id,
    eventId: event.id,
    warningId: feedback.warnings[0].id,
    alertId: alerts[0].id,
    segmentId: randomUUID(),
  };
};

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
