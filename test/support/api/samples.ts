// One valid request for every route of the server. The access, leak, input, account deletion and
// log tests and the API bench iterate over these, and samples.test.ts fails if a route has none.
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { CHICAGO } from '../client';
import { ALERT_KEYWORD, type Fixture } from './fixture';
import * as inputs from './inputs';
import type { RequestInput } from './sendRequest';

type InputBuilder = (fixture: Fixture) => RequestInput | Promise<RequestInput>;

export interface Sample {
  /** `route`, followed by a variant in parentheses if the route has several samples. */
  name: string;
  route: string;
  buildInput: InputBuilder;
}

const defineSamples = (builders: Record<string, InputBuilder>): Sample[] =>
  Object.entries(builders).map(([name, buildInput]) => ({
    name,
    route: name.split(' (')[0],
    buildInput,
  }));

const sendNothing = () => ({});
const selectOwnSale = ({ ownSaleId }: Fixture) => ({ params: { id: ownSaleId } });
const selectOtherSale = ({ otherSaleId }: Fixture) => ({ params: { id: otherSaleId } });
const selectEvent = ({ eventId }: Fixture) => ({ params: { id: eventId } });
const selectDate = ({ date }: Fixture) => ({ params: { date } });

export const WRITE_SAMPLES = defineSamples({
  'POST /auth/nonce': sendNothing,
  'POST /auth/email-link': ({ account }) => ({ json: { email: account.user.email } }),
  'POST /auth/session (link)': async fixture => ({
    json: (await inputs.requestCredentials(fixture)).byLink,
  }),
  'POST /auth/session (code)': async fixture => ({
    json: (await inputs.requestCredentials(fixture)).byCode,
  }),
  'PATCH /me': () => ({ json: { unlistedMode: 'foreground' } }),
  'POST /billing/receipt': async fixture => ({ json: await inputs.purchaseReceipt(fixture) }),
  'POST /billing/apple/notifications': async fixture => ({
    json: { signedPayload: await inputs.signRenewal(fixture) },
  }),

  'POST /photos': ({ photoBytes }) => ({ multipart: { photo: new File([photoBytes], 'a.jpg') } }),
  'POST /sales': fixture => ({ json: { id: randomUUID(), ...inputs.buildSale(fixture) } }),
  'PATCH /sales/:id': fixture => ({ ...selectOwnSale(fixture), json: inputs.buildSale(fixture) }),
  'POST /sales/:id/taps': fixture => ({ ...selectOtherSale(fixture), json: { kind: 'view' } }),
  'POST /events': fixture => ({ json: { id: randomUUID(), ...inputs.buildEvent(fixture) } }),
  'PATCH /events/:id': fixture => ({ ...selectEvent(fixture), json: inputs.buildEvent(fixture) }),
  'POST /imports/preview': fixture => ({ multipart: inputs.buildImportForm(fixture) }),
  'POST /imports': fixture => ({ multipart: inputs.buildImportForm(fixture) }),
  'POST /imports/token': sendNothing,

  'PUT /marks/:saleId': fixture => ({
    params: { saleId: fixture.otherSaleId },
    json: inputs.buildMark(fixture),
  }),
  'PUT /routes/:date': ({ date, now, otherSaleId }) => ({
    params: { date },
    json: { stopIds: [otherSaleId], orderOnly: false, changedAt: new Date(now).toISOString() },
  }),
  'POST /routes/optimize': ({ date, now }) => ({
    json: { date, start: CHICAGO, changedAt: new Date(now).toISOString() },
  }),
  'POST /routes/:date/share': selectDate,
  'PUT /keywords': ({ marker }) => ({ json: { keywords: [{ keyword: marker, color: 1 }] } }),
  'PUT /hunts/:date/segments/:id': fixture => ({
    params: { date: fixture.date, id: fixture.segmentId },
    json: inputs.buildHuntSegment(fixture),
  }),
  'POST /dwell': fixture => ({ json: inputs.buildDwellPing(fixture) }),

  'POST /sales/:id/rating': fixture => ({ ...selectOtherSale(fixture), json: { stars: 4 } }),
  'POST /sales/:id/warnings': fixture => ({
    ...selectOtherSale(fixture),
    json: { text: fixture.marker },
  }),
  'POST /reports': ({ spamSaleId }) => ({ json: { kind: 'sale', id: spamSaleId, reason: 'spam' } }),
  'POST /blocks': ({ spamSaleId }) => ({ json: { kind: 'sale', id: spamSaleId } }),
  'POST /alerts': ({ marker }) => ({
    json: { keyword: marker, radiusMi: 10, center: CHICAGO, place: marker },
  }),
  'PATCH /alerts': () => ({ json: { byEmail: false } }),
  'POST /alerts/unsubscribe': fixture => ({ query: inputs.buildUnsubscribeQuery(fixture) }),

  'POST /sign-in': ({ account }) => ({ form: { email: account.user.email, next: '/listings' } }),
  'POST /sign-in/link': async fixture => ({
    form: { ...(await inputs.requestCredentials(fixture)).byLink, next: '/listings' },
  }),
  'POST /sign-in/code': async fixture => ({
    form: (await inputs.requestCredentials(fixture)).byCode,
  }),
  'POST /listings/new': fixture => ({
    multipart: { id: randomUUID(), ...inputs.buildListingForm(fixture) },
  }),
  'POST /listings/new (add a day)': fixture => ({
    multipart: { ...inputs.buildListingForm(fixture), intent: 'addDay' },
  }),
  'POST /listings/:id': fixture => ({
    ...selectOwnSale(fixture),
    multipart: inputs.buildListingForm(fixture),
  }),
  'POST /import': fixture => ({ multipart: inputs.buildImportForm(fixture) }),
});

export const READ_SAMPLES = defineSamples({
  'GET /health': sendNothing,
  'GET /service': sendNothing,
  'GET /openapi.json': sendNothing,
  'GET /me': sendNothing,
  'GET /geocode': ({ otherAddress }) => ({ query: { q: otherAddress, ...CHICAGO } }),
  'GET /time-zone': () => ({ query: CHICAGO }),

  'GET /sales': ({ date }) => ({ query: { ...CHICAGO, radiusMi: 25, date, q: '' } }),
  'GET /sales (keyword)': ({ date }) => ({ query: { ...CHICAGO, date, q: ALERT_KEYWORD } }),
  'GET /sales/:id': selectOtherSale,
  'GET /sales/:id/streetview': selectOtherSale,
  'GET /sales/:id/feedback': selectOtherSale,
  'GET /sales/:id/stats': selectOwnSale,
  'GET /me/sales': sendNothing,
  'GET /photos/*': ({ photoUrl }) => ({ params: { '*': basename(photoUrl) } }),
  'GET /events': () => ({ query: { ...CHICAGO, radiusMi: 25 } }),
  'GET /events/:id': selectEvent,
  'GET /me/events': sendNothing,
  'GET /imports/token': sendNothing,

  'GET /plan': sendNothing,
  'GET /routes/:date': selectDate,
  'GET /shared-routes/:token': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /keywords': sendNothing,
  'GET /hunts': sendNothing,
  'GET /hunts/heatmap': sendNothing,
  'GET /history/:list (viewed)': () => ({ params: { list: 'viewed' }, query: { offset: 0 } }),
  'GET /history/:list (visited)': () => ({ params: { list: 'visited' } }),
  'GET /history/:list (hidden)': () => ({ params: { list: 'hidden' } }),

  'GET /blocks': sendNothing,
  'GET /ads': sendNothing,
  'GET /alerts': sendNothing,
  'GET /alerts/unsubscribe': fixture => ({ query: inputs.buildUnsubscribeQuery(fixture) }),

  'GET /': () => ({ query: { deleted: 'account' } }),
  'GET /terms': sendNothing,
  'GET /privacy': sendNothing,
  'GET /site/*': () => ({ params: { '*': 'site.css' } }),
  'GET /.well-known/apple-app-site-association': sendNothing,
  'GET /.well-known/assetlinks.json': sendNothing,
  'GET /sign-in': () => ({ query: { next: '/listings' } }),
  'GET /account': sendNothing,
  'GET /account/delete': sendNothing,
  'GET /import': sendNothing,
  'GET /listings': () => ({ query: { page: 1, saved: '', deleted: 'sale' } }),
  'GET /listings/new': ({ eventId }) => ({ query: { event: eventId } }),
  'GET /listings/:id': selectOwnSale,
  'GET /listings/:id/sign': selectOwnSale,
  'GET /listings/:id/delete': selectOwnSale,
  'GET /s/:token (sale)': ({ otherSaleId }) => ({ params: { token: otherSaleId } }),
  'GET /s/:token (route)': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /e/:token': ({ eventId }) => ({ params: { token: eventId } }),
  'GET /directions/:id': selectOtherSale,
});

/** In an order in which each succeeds, given a new session for each. */
export const DELETE_SAMPLES = defineSamples({
  'DELETE /warnings/:id': ({ warningId }) => ({ params: { id: warningId } }),
  'DELETE /blocks/:id': ({ spammerId }) => ({ params: { id: spammerId } }),
  'DELETE /alerts/:id': ({ alertId }) => ({ params: { id: alertId } }),
  'DELETE /routes/:date/share': selectDate,
  'DELETE /imports/token': sendNothing,
  'DELETE /events/:id/sales/:saleId': ({ eventId, otherSaleId }) => ({
    params: { id: eventId, saleId: otherSaleId },
  }),
  'DELETE /events/:id': selectEvent,
  'DELETE /sales/:id': selectOwnSale,
  'POST /listings/:id/delete': selectOwnSale,
  'DELETE /auth/session': sendNothing,
  'POST /sign-out': sendNothing,
  'DELETE /me': sendNothing,
  'POST /account/delete': sendNothing,
});

export const SAMPLES = [...WRITE_SAMPLES, ...READ_SAMPLES, ...DELETE_SAMPLES];
