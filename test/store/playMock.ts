import formbody from '@fastify/formbody';
import { DAY_MS, HOUR_MS, toIso } from '@saturhaul/domain';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { APP_ID, PRODUCT_ID, YEAR_MS } from './appleMessages';
import { writeTemporaryFile } from './temporaryFile';

/** The fields of Google's SubscriptionPurchaseV2 that a test can set. */
interface Purchase {
  state: string;
  productId: string;
  expiresAt: number;
  acknowledged: boolean;
  linkedPurchaseToken?: string;
  accountId?: string;
  testPurchase?: object;
}

type Call = FastifyRequest<{ Params: { packageName: string; productId?: string; token: string } }>;

const PURCHASES = '/androidpublisher/v3/applications/:packageName/purchases';
const TOKEN_AFTERLIFE_MS = 60 * DAY_MS;

const opaqueToken = () =>
  `${randomBytes(12).toString('hex')}.${randomBytes(90).toString('base64url')}`;

const refuse = (reply: FastifyReply, code: number, reason: string) =>
  reply.status(code).send({ error: { code, message: reason, errors: [{ reason }] } });

const resource = (purchase: Purchase) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${
    purchase.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'
  }`,
  lineItems: [{ productId: purchase.productId, expiryTime: toIso(purchase.expiresAt) }],
  linkedPurchaseToken: purchase.linkedPurchaseToken,
  testPurchase: purchase.testPurchase,
  externalAccountIdentifiers: purchase.accountId && {
    obfuscatedExternalAccountId: purchase.accountId,
  },
});

/** Google's token endpoint and the two Play Developer API calls, as their docs describe them. */
export const startPlayMock = async (now: () => number) => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientEmail = 'receipts@example.com';
  const purchases = new Map<string, Purchase>();
  const accessTokens = new Map<string, number>();
  const calls = { signIn: 0, lookUp: 0, acknowledge: 0 };
  /** A status that the call answers with instead of doing its work. */
  const faults: Partial<typeof calls> = {};

  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  await app.register(formbody);

  app.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    calls.signIn += 1;
    const claims = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: clientEmail,
      audience: `${url}/token`,
      currentDate: new Date(now()),
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ payload }) => payload,
      () => undefined,
    );
    const granted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      Number(claims.exp) - Number(claims.iat) <= 3600;
    if (!granted || faults.signIn) {
      return reply.status(faults.signIn ?? 400).send({ error: 'invalid_grant' });
    }
    const token = opaqueToken();
    accessTokens.set(`Bearer ${token}`, now() + HOUR_MS);
    return { access_token: token, token_type: 'Bearer', expires_in: 3600 };
  });

  const purchaseCall =
    (name: keyof typeof calls, work: (purchase: Purchase, reply: FastifyReply) => unknown) =>
    async ({ headers, params }: Call, reply: FastifyReply) => {
      calls[name] += 1;
      const purchase = purchases.get(params.token);
      if (faults[name]) {
        return refuse(reply, faults[name], 'backendError');
      }
      if ((accessTokens.get(headers.authorization ?? '') ?? 0) <= now()) {
        return refuse(reply, 401, 'authError');
      }
      if (params.packageName !== APP_ID) {
        return refuse(reply, 404, 'applicationNotFound');
      }
      if (!purchase || (params.productId ?? purchase.productId) !== purchase.productId) {
        return refuse(reply, 400, 'invalid');
      }
      if (now() > purchase.expiresAt + TOKEN_AFTERLIFE_MS) {
        return refuse(reply, 410, 'subscriptionPurchaseNoLongerAvailable');
      }
      return work(purchase, reply);
    };

  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, purchaseCall('lookUp', resource));
  app.post(
    `${PURCHASES}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    purchaseCall('acknowledge', (purchase, reply) => {
      purchase.acknowledged = true;
      return reply.status(204).send();
    }),
  );

  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  const keyFile = await writeTemporaryFile(
    JSON.stringify({
      type: 'service_account',
      client_email: clientEmail,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${url}/token`,
    }),
  );

  return {
    settings: {
      PREMIUM_PRODUCT_ID: PRODUCT_ID,
      GOOGLE_PACKAGE_NAME: APP_ID,
      GOOGLE_SERVICE_ACCOUNT: keyFile.path,
      GOOGLE_PLAY_URL: url,
    },
    calls,
    faults,
    /** Sells a year. Later changes to the purchase show in look-ups. */
    sell: (fields: Partial<Purchase> = {}) => {
      const purchase = {
        token: opaqueToken(),
        state: 'ACTIVE',
        productId: PRODUCT_ID,
        expiresAt: now() + YEAR_MS,
        acknowledged: false,
        ...fields,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
    revokeAccessTokens: () => accessTokens.clear(),
    close: async () => {
      await app.close();
      await keyFile.remove();
    },
  };
};
