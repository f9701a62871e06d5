import { MINUTE_MS } from '@saturhaul/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../../services';
import { storeUnavailable } from '../refusals';
import { buyerIdSchema } from '../subscriptions';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;
const ASSERTION_SECONDS = 3600;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: buyerIdSchema }).optional(),
});
export type PlayPurchase = z.infer<typeof purchaseSchema>;

/** The Google Play Developer API. Any failure that a later try may mend is a `store_unavailable`. */
export interface PlayApi {
  /** A purchase is `gone` from 60 days after its end. */
  lookUp(token: string): Promise<PlayPurchase | 'unknown' | 'gone'>;
  acknowledge(token: string): Promise<void>;
}

interface Answer {
  status: number;
  text: string;
}

const send = async (url: string, request: RequestInit): Promise<Answer> => {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  return { status: response.status, text: await response.text() };
};

const successText = ({ status, text }: Answer): string => {
  if (status >= 300) {
    throw new Error(`Google answered ${status}: ${text.slice(0, 300)}`);
  }
  return text;
};

const unavailable = (cause: unknown): Promise<never> => Promise.reject(storeUnavailable(cause));

export const createPlayApi = ({ settings, clock }: Services): PlayApi => {
  const { PREMIUM_PRODUCT_ID, GOOGLE_PACKAGE_NAME, GOOGLE_SERVICE_ACCOUNT } = settings;
  const purchases = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${GOOGLE_PACKAGE_NAME}/purchases`;
  let access: { token: string; renewAt: number } | undefined;

  const signIn = async (): Promise<NonNullable<typeof access>> => {
    if (!PREMIUM_PRODUCT_ID || !GOOGLE_PACKAGE_NAME || !GOOGLE_SERVICE_ACCOUNT) {
      throw new Error('The settings for Google purchases are not all set.');
    }
    const { client_email, private_key, token_uri } = GOOGLE_SERVICE_ACCOUNT;
    const now = clock.now();
    const seconds = Math.floor(now / 1000);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(client_email)
      .setAudience(token_uri)
      .setIssuedAt(seconds)
      .setExpirationTime(seconds + ASSERTION_SECONDS)
      .sign(private_key);
    const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    const body = new URLSearchParams({ grant_type, assertion });
    const answer = await send(token_uri, { method: 'POST', body });
    const grant = grantSchema.parse(JSON.parse(successText(answer)));
    return { token: grant.access_token, renewAt: now + grant.expires_in * 1000 - MINUTE_MS };
  };

  const call = async (path: string, request: RequestInit = {}): Promise<Answer> => {
    if (!access || access.renewAt <= clock.now()) {
      access = await signIn();
    }
    const headers = { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' };
    const answer = await send(`${purchases}/${path}`, { ...request, headers });
    if (answer.status === 401) {
      access = undefined;
    }
    return answer;
  };

  const lookUp: PlayApi['lookUp'] = async token => {
    const answer = await call(`subscriptionsv2/tokens/${encodeURIComponent(token)}`);
    if (answer.status === 410) {
      return 'gone';
    }
    // A package name that Google doesn't know is the operator's mistake, and no fault of the token.
    if ([400, 404].includes(answer.status) && !answer.text.includes('applicationNotFound')) {
      return 'unknown';
    }
    return purchaseSchema.parse(JSON.parse(successText(answer)));
  };

  const acknowledge: PlayApi['acknowledge'] = async token => {
    const purchase = `subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(token)}`;
    successText(await call(`${purchase}:acknowledge`, { method: 'POST', body: '{}' }));
  };

  return {
    lookUp: token => lookUp(token).catch(unavailable),
    acknowledge: token => acknowledge(token).catch(unavailable),
  };
};
