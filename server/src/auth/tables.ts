import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { id: Generated<string>; tokenHash: string; userId: string; createdAt: Date };
  signInLinks: {
    tokenHash: string;
    email: string;
    codeHash: string;
    wrongCodes: Generated<number>;
    expiresAt: Date;
  };
  identities: { issuer: string; subject: string; userId: string };
  nonces: { nonceHash: string; expiresAt: Date };
}
