import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  APP_ID,
  PRODUCT_ID,
  signNotification,
  type Notice,
  type Transaction,
} from './appleMessages';
import { createSigningChain, type SigningChain } from './signingChain';
import { StoreAccount } from './storeAccount';
import { STORE_EVENTS, STORE_OUTCOMES } from './storeControls';
import { writeTemporaryFile } from './temporaryFile';

export interface LocalStore {
  url: string;
  /** The backend's settings that make it trust this store. */
  settings: Record<'PREMIUM_PRODUCT_ID' | 'APPLE_BUNDLE_ID' | 'APPLE_ROOT_CERT', string>;
  chain: SigningChain;
  /** Opens the account on first use. */
  account(name: string): StoreAccount;
  close(): Promise<void>;
}

interface LocalStoreOptions {
  now(): number;
  /** Asked at each notification, since the backend starts after the store. */
  backendUrl(): string;
}

const httpInterface = (account: LocalStore['account']): FastifyInstance => {
  const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': '*',
      'access-control-allow-headers': '*',
    });
  });
  app.options('/*', async () => '');

  const params = z.object({ name: z.string() });
  const purchase = z.object({ accountId: z.string() });
  const choice = z.object({ outcome: z.enum(STORE_OUTCOMES) });
  const happening = z.object({ event: z.enum(STORE_EVENTS), notify: z.boolean().optional() });

  app.get('/accounts/:name/status', { schema: { params } }, request =>
    account(request.params.name).status(),
  );
  app.post('/accounts/:name/purchase', { schema: { params, body: purchase } }, request =>
    account(request.params.name).purchase(request.body.accountId),
  );
  app.post('/accounts/:name/restore', { schema: { params } }, request =>
    account(request.params.name).restore(),
  );
  app.get('/accounts/:name/state', { schema: { params } }, request =>
    account(request.params.name).state(),
  );
  app.put('/accounts/:name/outcome', { schema: { params, body: choice } }, request =>
    account(request.params.name).choose(request.body.outcome),
  );
  app.post('/accounts/:name/events', { schema: { params, body: happening } }, request =>
    account(request.params.name).cause(request.body.event, request.body),
  );
  return app;
};

/** Stands in for the App Store. What it signs passes through the backend's real check. */
export const startLocalStore = async ({
  now,
  backendUrl,
}: LocalStoreOptions): Promise<LocalStore> => {
  const chain = await createSigningChain();
  const rootFile = await writeTemporaryFile(chain.root.toString('pem'));

  const notify = async (notice: Notice, transaction: Transaction): Promise<void> => {
    const response = await fetch(`${backendUrl()}/billing/apple/notifications`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ signedPayload: await signNotification(chain, notice, transaction) }),
    });
    const answer = await response.text();
    if (!response.ok) {
      throw new Error(`The backend answered a notification with ${response.status}: ${answer}`);
    }
  };

  const accounts = new Map<string, StoreAccount>();
  const account = (name: string): StoreAccount => {
    const found = accounts.get(name) ?? new StoreAccount({ now, sign: chain.sign, notify });
    accounts.set(name, found);
    return found;
  };

  const app = httpInterface(account);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    settings: {
      PREMIUM_PRODUCT_ID: PRODUCT_ID,
      APPLE_BUNDLE_ID: APP_ID,
      APPLE_ROOT_CERT: rootFile.path,
    },
    chain,
    account,
    close: async () => {
      await app.close();
      await rootFile.remove();
    },
  };
};
