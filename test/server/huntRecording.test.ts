import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, test } from 'node:test';
import { HUNT_IDLE_TIMEOUT_MS, MINUTE_MS } from '@saturhaul/domain';
import { huntsService } from '../../src/services/hunts.service';
import { tickClock } from '../../src/store/clock/clock.thunks';
import { selectHunts, selectOwnRecordings } from '../../src/store/hunts/hunts.selectors';
import { uploadNextRecording } from '../../src/store/hunts/hunts.thunks';
import { locate } from '../../src/store/location/location.thunks';
import { checkOff, drivingStarted, navigationStarted } from '../../src/store/plan/route.thunks';
import { signedOut } from '../../src/store/session/session.slice';
import { deleteAccount } from '../../src/store/session/session.thunks';
import { type Account, CHICAGO, START, startBackend, TODAY, TOMORROW } from '../support';
import { type HeadlessPhone, startHeadlessPhone } from '../support/headlessPhone';
import { shifted } from '../support/points';
import { postSalesInLine, putRoute } from '../support/saleDay';

/** The totals of `driveOneKilometer`. */
const DRIVE_HUNT = { date: TODAY, visited: 0, km: 1, minutes: 5 };

const backend = await startBackend();
const sales = await postSalesInLine(await backend.signIn(), [{}, {}]);
after(backend.close);

let account: Account;
let phone: HeadlessPhone;

const startHunt = () => phone.dispatch(navigationStarted({ date: TODAY }));

const driveOneKilometer = () => {
  phone.emitFix(CHICAGO);
  backend.clock.advance(5 * MINUTE_MS);
  phone.emitFix(shifted(CHICAGO, 1000));
};

/** Lets the store's listeners and persistence run. */
const flushTimers = () => new Promise(resolve => setTimeout(resolve));

const exceedIdleTimeout = async () => {
  backend.clock.advance(HUNT_IDLE_TIMEOUT_MS);
  phone.dispatch(tickClock());
  await flushTimers();
};

const fetchHuntsAfterUpload = async () => {
  await phone.waitUntil(state => !selectOwnRecordings(state).some(each => each.uploadPending));
  return (await account.ok('GET', '/hunts')).hunts;
};

const waitUntilPersisted = async (pattern: RegExp) => {
  while (!pattern.test((await phone.device.storage.getItem('persist:hunts')) ?? '')) {
    await flushTimers();
  }
};

describe('recording a hunt', { timeout: 120_000 }, () => {
  beforeEach(async () => {
    backend.clock.set(START);
    account = await backend.signIn();
    await putRoute(account, sales);
    phone = await startHeadlessPhone(backend, account.user.email!);
    await phone.dispatch(locate());
    await phone.sync();
  });
  afterEach(() => phone.kill());

  test('location is watched only once the hunt starts', () => {
    assert.equal(phone.isWatchingLocation(), false);
    phone.dispatch(drivingStarted({ date: TODAY }));
    assert.equal(phone.isWatchingLocation(), true);
  });

  test("navigating on another date's route starts no hunt", () => {
    phone.dispatch(navigationStarted({ date: TOMORROW }));
    assert.equal(phone.isWatchingLocation(), false);
  });

  test('checking off the last stop ends the location watch', async () => {
    await phone.dispatch(checkOff(TODAY, sales[0]));
    assert.equal(phone.isWatchingLocation(), true);
    await phone.dispatch(checkOff(TODAY, sales[1]));
    await flushTimers();
    assert.equal(phone.isWatchingLocation(), false);
  });

  test('the idle timeout ends the location watch', async () => {
    startHunt();
    await exceedIdleTimeout();
    assert.equal(phone.isWatchingLocation(), false);
  });

  test('the idle time is excluded from the duration', async () => {
    startHunt();
    driveOneKilometer();
    await exceedIdleTimeout();
    assert.deepEqual(await fetchHuntsAfterUpload(), [DRIVE_HUNT]);
  });

  test('offline totals include the track and check-offs that are not uploaded', async () => {
    phone.setOnline(false);
    startHunt();
    driveOneKilometer();
    await phone.dispatch(checkOff(TODAY, sales[0]));
    assert.deepEqual(phone.select(selectHunts), [{ ...DRIVE_HUNT, visited: 1 }]);
  });

  test('a track recorded offline survives a restart and is uploaded on reconnect', async () => {
    phone.setOnline(false);
    startHunt();
    driveOneKilometer();
    await waitUntilPersisted(new RegExp(String(backend.clock.now())));
    await phone.restart();
    await exceedIdleTimeout();
    phone.setOnline(true);
    assert.deepEqual(await fetchHuntsAfterUpload(), [DRIVE_HUNT]);
  });

  test("the next account doesn't upload the previous account's track", async () => {
    startHunt();
    driveOneKilometer();
    const nextAccount = await backend.signIn();
    await phone.signIn(nextAccount.user.email!);
    assert.equal(await phone.dispatch(uploadNextRecording), false);
    assert.deepEqual(await nextAccount.ok('GET', '/hunts'), { hunts: [] });
  });

  test("the next account doesn't see the previous account's cached totals", async () => {
    await phone.dispatch(checkOff(TODAY, sales[0]));
    await phone.sync();
    await phone.dispatch(huntsService.endpoints.hunts.initiate({ userId: account.user.id }));
    assert.equal(phone.select(state => state.hunts.cachedHunts)?.length, 1);
    await phone.signIn('next@example.com');
    assert.deepEqual(phone.select(selectHunts), []);
  });

  test('a pending track is uploaded when its account signs in again', async () => {
    startHunt();
    driveOneKilometer();
    phone.dispatch(signedOut());
    await phone.signIn(account.user.email!);
    assert.deepEqual(await fetchHuntsAfterUpload(), [DRIVE_HUNT]);
  });

  test('deleting the account removes its recordings from the device', async () => {
    startHunt();
    driveOneKilometer();
    await phone.dispatch(deleteAccount());
    assert.deepEqual(
      phone.select(state => state.hunts.recordings),
      [],
    );
  });
});
