// Two server processes on one database. The tests share them and run in order, because starting a
// process is slow: the last ones stop the processes and read their logs.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { openDatabase, parseSettings, systemClock } from '@saturhaul/server';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { startMailCatcher } from '../../dev/mail/catcher';
import { startLocalStore } from '../store/localStore';
import {
  apiClient,
  assertRefused,
  createAccountHelpers,
  createSurroundings,
  saleInput,
  signInByMail,
  startServerProcess,
} from '../support';
import {
  assertAllSucceeded,
  createFixture,
  SAMPLES,
  sendRequest,
  sendSamples,
} from '../support/api';
import { requestCredentials } from '../support/api/inputs';
import { waitUntil } from '../support/waitUntil';
import { startWriteLoad } from '../support/writeLoad';

const WRITER_COUNT = 8;

const surroundings = await createSurroundings();
const { database } = surroundings;
const store = await startLocalStore({ now: Date.now, backendUrl: () => primary.url });
let mail = await startMailCatcher();
const env = { ...surroundings.env, ...store.settings, SMTP_URL: mail.url };
const servers = await Promise.all([startServerProcess(env), startServerProcess(env)]);
const [primary, secondary] = servers;

const db = openDatabase(database.url);
const services = {
  db,
  clock: systemClock,
  settings: parseSettings({ ...env, PUBLIC_URL: primary.url }),
};
const accounts = createAccountHelpers(services, primary.url);

after(async () => {
  await Promise.all(servers.map(server => server.stop('SIGKILL')));
  await Promise.all([db.destroy(), mail.close(), store.close()]);
  await surroundings.close();
});

const createPrimaryFixture = () => createFixture({ ...accounts, services, mail }, store);

/** Resolves once the writers are getting responses from both processes. */
const startLoad = async t => {
  const sessions = await Promise.all(Array.from({ length: WRITER_COUNT }, () => accounts.signIn()));
  const load = startWriteLoad(
    servers.map(({ url }) => url),
    sessions.map(({ token }) => token),
  );
  t.after(load.stop);
  await load.waitForWrites();
  return load;
};

const assertWritesPersisted = async ({ acknowledged }) => {
  assert.ok(acknowledged.length >= WRITER_COUNT);
  for (const { token, saleId, photoUrl, note } of acknowledged) {
    const client = apiClient(primary.url, token);
    assert.deepEqual((await client.ok('GET', `/sales/${saleId}`)).photoUrls, [photoUrl]);
    assert.equal((await client.ok('GET', '/plan')).marks[saleId].note, note);
    await client.ok('GET', new URL(photoUrl).pathname);
  }
};

/** Suspends a request at its first write to `table`, and calls `onBlocked` with its backend's pid. */
const interruptRequest = async (table, send, onBlocked) => {
  const lock = await db.startTransaction().execute();
  await sql`lock table ${sql.id(table)} in share mode`.execute(lock);
  const response = send();
  const findBlockedPid = async () => {
    const { rows } = await sql`
      select pid from pg_locks join pg_database on oid = database
      where datname = current_database() and relation = ${table}::regclass and not granted
        and mode = 'RowExclusiveLock'
    `.execute(lock);
    return rows[0]?.pid;
  };
  try {
    await waitUntil(findBlockedPid);
    await onBlocked(await findBlockedPid());
  } finally {
    await lock.rollback().execute();
  }
  return response;
};

const terminateConnection = pid => sql`select pg_terminate_backend(${pid}, 60000)`.execute(db);

test('a link mailed by one process opens a session on the other', async () => {
  const { byLink } = await requestCredentials(await createPrimaryFixture());
  const { token, user } = await secondary.guest.ok('POST', '/auth/session', byLink);
  assert.deepEqual(await apiClient(primary.url, token).ok('GET', '/me'), user);
});

test('a sale whose connection is cut mid-transaction gets a 503 and is not stored', async () => {
  const seller = await accounts.signIn();
  const id = randomUUID();
  const postSale = () => seller.post('/sales', saleInput({ id }));
  assertRefused(await interruptRequest('sale_days', postSale, terminateConnection), 503);
  assertRefused(await seller.get(`/sales/${id}`), 404);
});

for (const method of ['byLink', 'byCode']) {
  test(`a sign-in ${method} whose connection is cut can be retried`, async () => {
    const credentials = await requestCredentials(await createPrimaryFixture());
    const signIn = () => primary.guest.post('/auth/session', credentials[method]);
    assertRefused(await interruptRequest('sessions', signIn, terminateConnection), 503);
    assert.equal((await signIn()).status, 200);
  });
}

test('while the database is unreachable, every call that needs it gives a 503', async t => {
  const fixture = await createPrimaryFixture();
  const inputs = await Promise.all(SAMPLES.map(({ buildInput }) => buildInput(fixture)));
  t.after(() => database.allowConnections(true));
  await database.allowConnections(false);
  await database.cutConnections();

  for (const [index, { name, route }] of SAMPLES.entries()) {
    const { status, body } = await sendRequest(fixture.account, route, inputs[index]);
    assert.equal(status, 503, name);
    assert.match(JSON.stringify(body), /briefly unavailable/, name);
  }
});

test('every call succeeds again once the database is reachable', async () => {
  const fixture = await createPrimaryFixture();
  assertAllSucceeded(await sendSamples(SAMPLES, fixture, fixture.account.user.email));
});

test('cutting every database connection under load loses no acknowledged write', async t => {
  const load = await startLoad(t);
  for (let cutCount = 0; cutCount < 3 || load.failures.size === 0; cutCount++) {
    await database.cutConnections();
    await load.waitForWrites();
  }
  await load.stop();
  assert.deepEqual([...load.failures], ['503 unavailable']);
  await assertWritesPersisted(load);
});

test('while SMTP is down, only sign-in mail fails', async t => {
  const load = await startLoad(t);
  await mail.close();
  t.after(async () => (mail = await startMailCatcher(mail.port)));

  const response = await primary.guest.post('/auth/email-link', { email: 'pat@example.com' });
  assertRefused(response, 503, { code: 'mail_unavailable' });
  await load.waitForWrites();
  assert.deepEqual([...load.failures], []);
});

test('a recipient that the SMTP server rejects gives mail_unavailable', async t => {
  await mail.close();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _, callback) => callback(new Error(`<${address}>: no such user`)),
  });
  await once(smtp.listen(mail.port, '127.0.0.1'), 'listening');
  t.after(async () => {
    await new Promise(resolve => smtp.close(resolve));
    mail = await startMailCatcher(mail.port);
  });

  const response = await primary.guest.post('/auth/email-link', { email: 'pat@example.com' });
  assertRefused(response, 503, { code: 'mail_unavailable' });
});

test('sign-in works again once SMTP is back', async () => {
  const { user } = await signInByMail(primary.url, mail, 'pat@example.com');
  assert.equal(user.email, 'pat@example.com');
});

test('killing one process under load loses no acknowledged write', async t => {
  const load = await startLoad(t);
  await secondary.stop('SIGKILL');
  await load.waitForWrites([primary.url]);
  await load.stop();
  assert.deepEqual([...load.failures], ['no response']);
  await assertWritesPersisted(load);
});

test('SIGTERM completes the request in flight and exits with 0', async () => {
  const seller = await accounts.signIn();
  let exitCode;
  const response = await interruptRequest(
    'sale_days',
    () => seller.post('/sales', saleInput()),
    () => {
      exitCode = primary.stop('SIGTERM');
      return waitUntil(() => primary.log.some(line => line.includes('shutting down')));
    },
  );
  assert.deepEqual([response.status, await exitCode], [200, 0]);
});

const readLogs = () => servers.flatMap(({ log }) => log);

test('the logs name each route pattern and the cause of each fault', () => {
  const logText = readLogs().join('\n');
  for (const expected of ['"route":"/sales/:id"', '57P01', 'ECONNREFUSED', 'no such user']) {
    assert.ok(logText.includes(expected), expected);
  }
});

for (const [name, pattern] of Object.entries({
  token: /[0-9a-f]{32}|[\w-]{43}/,
  'e-mail address': /example\.com/,
  position: /41\.9|87\.7|Alder|Augusta/,
  'record id': /[0-9a-f]{8}-[0-9a-f]{4}-/,
})) {
  test(`the logs contain no ${name}`, () => {
    const lines = readLogs().map(line => line.replace(/"(responseTime|hostname)":[^,]+/g, ''));
    assert.deepEqual(
      lines.filter(line => pattern.test(line.replaceAll(process.cwd(), ''))),
      [],
    );
  });
}
