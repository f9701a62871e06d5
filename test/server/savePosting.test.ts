import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, beforeEach, test } from 'node:test';
import { DAY_MS } from '@saturhaul/domain';
import axios from 'axios';
import { convertSaleToPosting, createDefaultPosting } from '../../src/libs/utils/posting.utils';
import { salesService } from '../../src/services/sales.service';
import { createAppStore } from '../../src/store/createAppStore';
import { savePosting } from '../../src/store/selling/save.thunks';
import {
  formChanged,
  photoUploaded,
  selectUnsavedForm,
} from '../../src/store/selling/unsaved.slice';
import { signedIn } from '../../src/store/session/session.slice';
import { signInClosed } from '../../src/store/session/signInPrompt.slice';
import { createMemoryDevice } from '../memory/device';
import { CHICAGO, photoForm, picture, START, startBackend } from '../support';

const backend = await startBackend();
after(backend.close);

const LOCAL_PHOTO = { uri: 'file:///photo.jpg', isRemote: false };
const VALUES = {
  ...createDefaultPosting(START),
  title: 'Tools',
  address: '12 Elm St',
  pin: { ...CHICAGO, address: '12 Elm St' },
  photos: [LOCAL_PHOTO],
};

let app;
let seller;
let formId;

const signInAs = ({ token, user }) => app.store.dispatch(signedIn({ token, user }));
const getNewForm = () => selectUnsavedForm(app.store.getState(), 'listing', undefined);
const saveNewForm = () =>
  app.store.dispatch(savePosting({ type: 'listing', id: formId, values: VALUES }));
const fetchOwnSales = async account => (await account.ok('GET', '/me/sales')).sales;

const answerSignInPrompt = async account => {
  await app.services.until(state => state.signInPrompt.open);
  signInAs(account);
  app.store.dispatch(signInClosed());
};

beforeEach(async () => {
  backend.clock.set(START);
  const { device } = createMemoryDevice(axios.getAdapter('fetch'), {
    now: backend.clock.now,
    photos: { toUpload: async () => photoForm(await picture().toBuffer()) },
  });
  app = createAppStore({ ...device, http: { baseURL: backend.url } });
  await app.start();
  seller = await backend.signIn();
  signInAs(seller);
  formId = randomUUID();
  const form = { id: formId, ownerId: seller.user.id, type: 'listing', isNew: true };
  app.store.dispatch(formChanged({ ...form, changes: VALUES }));
});
afterEach(() => app.stop());

test('a successful save removes the unsaved form', async () => {
  await saveNewForm();
  assert.equal(getNewForm(), undefined);
});

test('an unsaved form is restored only for its owner', async () => {
  signInAs(await backend.signIn());
  assert.equal(getNewForm(), undefined);

  signInAs(await backend.signIn(seller.user.email));
  assert.equal(getNewForm()?.id, formId);
});

test('a form whose sale exists on the server is not restored as a new one', async () => {
  await seller.postSale({ id: formId });
  await app.store.dispatch(salesService.endpoints.ownSales.initiate());
  assert.equal(getNewForm(), undefined);
});

test('a save with an expired session completes after sign-in', async () => {
  await seller.ok('DELETE', '/auth/session');
  const newSession = await backend.signIn(seller.user.email);

  await Promise.all([saveNewForm(), answerSignInPrompt(newSession)]);

  assert.equal((await fetchOwnSales(newSession)).length, 1);
});

test('a save with an expired session is abandoned if another user signs in', async () => {
  await seller.ok('DELETE', '/auth/session');
  const otherUser = await backend.signIn();

  await Promise.all([saveNewForm(), answerSignInPrompt(otherUser)]);

  assert.deepEqual(await fetchOwnSales(otherUser), []);
});

test('a photo whose upload has expired is uploaded again', async () => {
  const expiredUrl = await seller.uploadPhoto();
  app.store.dispatch(photoUploaded({ id: formId, uri: LOCAL_PHOTO.uri, url: expiredUrl }));
  backend.clock.advance(30 * DAY_MS);
  await backend.services.jobs.run('sweep-photos');

  const sale = await saveNewForm();

  assert.equal(sale.photoUrls.length, 1);
  assert.notEqual(sale.photoUrls[0], expiredUrl);
});

test('a form whose id belongs to a deleted sale is saved under a new id', async () => {
  await seller.postSale({ id: formId });
  await seller.ok('DELETE', `/sales/${formId}`);

  const sale = await saveNewForm();

  assert.notEqual(sale.id, formId);
  assert.equal(sale.title, VALUES.title);
});

test('an edit preserves a concurrent edit of another field', async () => {
  const sale = await seller.postSale();
  const savedValues = convertSaleToPosting(sale);
  await seller.ok('PATCH', `/sales/${sale.id}`, { description: 'From the website' });

  const values = { ...savedValues, title: 'From the app' };
  const { title, description } = await app.store.dispatch(
    savePosting({ type: 'listing', id: sale.id, values, savedValues }),
  );

  assert.deepEqual([title, description], ['From the app', 'From the website']);
});
