import { emailSchema, textSchema, type IdentityProvider } from '@saturhaul/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';
import { ApiError } from '../errors';

const ALGORITHMS = ['RS256', 'PS256', 'ES256'];
const CLOCK_TOLERANCE_SECONDS = 60;
const PROVIDER_TIMEOUT_MS = 5000;

const claimsSchema = z.object({
  iss: z.string(),
  sub: textSchema(255).min(1),
  azp: z.string().optional(),
  aud: z.union([z.string(), z.array(z.string())]),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Some providers send it as text, and "false" is truthy.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});
export type IdClaims = z.infer<typeof claimsSchema>;

export const unprovenIdentity = (): ApiError =>
  new ApiError(400, 'invalid_id_token', "We couldn't confirm that sign-in. Try again.", 'idToken');

const discoverKeys = async (issuer: string): Promise<JWTVerifyGetKey> => {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const { jwks_uri: keysUrl } = z
    .object({ issuer: z.literal(issuer), jwks_uri: z.url() })
    .parse(await response.json());
  return createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });
};

/** Asks on first use, so that the server starts while the provider is down. */
const keysOf = ({ issuer, name }: IdentityProvider): JWTVerifyGetKey => {
  let keys: JWTVerifyGetKey | undefined;
  return async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      const message = `We can't reach ${name} right now. Try again, or sign in by e-mail.`;
      throw isTokensFault
        ? error
        : new ApiError(503, 'provider_unavailable', message).causedBy(error);
    }
  };
};

/** Makes a function that gives the claims of a live ID token that the provider signed for this app. */
export const idTokenVerifier = (
  provider: IdentityProvider,
  clock: Clock,
): ((idToken: string) => Promise<IdClaims>) => {
  const keys = keysOf(provider);
  return async idToken => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ALGORITHMS,
      issuer: provider.issuer,
      audience: provider.clientId,
      currentDate: new Date(clock.now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch(error => {
      throw error instanceof ApiError ? error : unprovenIdentity();
    });
    const { data: claims } = claimsSchema.safeParse(payload);
    // A token for several audiences says in `azp` which of them asked for it.
    if (!claims || ([claims.aud].flat().length > 1 && claims.azp !== provider.clientId)) {
      throw unprovenIdentity();
    }
    return claims;
  };
};
