import { randomUUID } from 'node:crypto';
import { addDaysTo, instantIn, MINUTE_MS, toIso } from '@saturhaul/domain';
import { unsubscribeLink } from '../../../server/src/community/alerts/unsubscribe';
import { newTransaction, signNotification } from '../../store/appleMessages';
import { CHICAGO, saleInput } from '../client';
import { dwellAt } from '../dwell';
import { eventInput } from '../events';
import type { Fixture } from './fixture';

export const buildSale = ({ marker, days, photoUrl, eventId }: Fixture) =>
  saleInput({
    title: marker,
    description: marker,
    address: `12 ${marker} St, Chicago, IL 60622`,
    days,
    photoUrls: [photoUrl],
    streetPhotoUrl: photoUrl,
    visibility: 'public',
    eventId,
  });

export const buildEvent = ({ marker, days, photoUrl }: Fixture) =>
  eventInput({ name: marker, description: marker, days, photoUrls: [photoUrl] });

export const buildListingForm = ({ marker, days: [day], photoUrl, eventId }: Fixture) => ({
  kind: 'yard',
  title: marker,
  description: marker,
  address: `14 ${marker} St, Chicago, IL 60622`,
  ...CHICAGO,
  'days.0.date': day.date,
  'days.0.start': day.start,
  'days.0.end': day.end,
  photo: photoUrl,
  visibility: 'public',
  eventId,
  intent: 'save',
});

export const buildImportForm = ({ marker, days: [day], eventId }: Fixture) => ({
  town: 'Chicago, IL',
  ...day,
  visibility: 'private',
  eventId,
  file: new File([`address,title,lat,lng\n16 ${marker} St,${marker},41.9,-87.7`], 'sales.csv'),
});

export const buildMark = ({ marker, now, date }: Fixture) => ({
  starred: true,
  color: 3,
  note: marker,
  hidden: true,
  visitedAt: toIso(now),
  viewedAt: toIso(now),
  date,
  changedAt: toIso(now),
});

export const buildHuntSegment = ({ now }: Fixture) => ({
  startedAt: now - MINUTE_MS,
  endedAt: now,
  track: [{ ...CHICAGO, at: now }],
});

/** Ends at noon yesterday, which is valid at any time of day. */
export const buildDwellPing = ({ date }: Fixture) =>
  dwellAt(CHICAGO, instantIn('America/Chicago', addDaysTo(date, -2), '12:00'));

export const buildUnsubscribeQuery = ({ server, account }: Fixture) =>
  Object.fromEntries(
    new URL(unsubscribeLink(server.services.settings, account.user.id)).searchParams,
  );

export const purchaseReceipt = async ({ store, marker, account }: Fixture) =>
  (await store.account(marker).purchase(account.user.id)).receipt;

export const signRenewal = ({ store, now }: Fixture) =>
  signNotification(store.chain, { notificationType: 'DID_RENEW' }, newTransaction(now));

/** Requests a sign-in mail for a new address, and returns the credentials in it. */
export const requestCredentials = async ({ server }: Fixture) => {
  const email = `${randomUUID()}@example.com`;
  await server.guest.ok('POST', '/auth/email-link', { email });
  const { text, links } = await server.mail.next(email);
  return {
    byCode: { email, code: text.match(/\d{6}/)?.[0] },
    byLink: { token: new URL(links[0]).searchParams.get('token') },
  };
};
