import type { Clock } from '@saturhaul/server';
import { OAuth2Server } from 'oauth2-mock-server';

export interface LocalProvider {
  /** The backend's settings that make it trust this provider. */
  settings: Record<'OIDC_ISSUER' | 'OIDC_CLIENT_ID' | 'OIDC_NAME', string>;
  idToken(email: string, nonce: string): Promise<string>;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';
const CLIENT_ID = 'saturhaul';
const TOKEN_SECONDS = 600;

/** An OpenID Connect provider that vouches for anybody. The backend checks its tokens for real. */
export const startLocalProvider = async (clock: Clock): Promise<LocalProvider> => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('ES256');
  await server.start(0, HOST);
  const issuer = `http://${HOST}:${server.address().port}`;
  server.issuer.url = issuer;

  return {
    settings: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: CLIENT_ID, OIDC_NAME: 'Local ID' },
    idToken: (email, nonce) =>
      server.issuer.buildToken({
        scopesOrTransform(_, payload) {
          const now = Math.floor(clock.now() / 1000);
          const times = { iat: now, nbf: now, exp: now + TOKEN_SECONDS };
          const account = { sub: email, email, email_verified: true };
          Object.assign(payload, times, account, { aud: CLIENT_ID, nonce });
        },
      }),
    close: () => server.stop(),
  };
};
