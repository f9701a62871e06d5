import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

export const randomToken = (): string => randomBytes(24).toString('hex');

/** What is stored of a random token, so that a copy of the database signs nobody in. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** For values that could be guessed from a plain hash, such as a short code or an IP address. */
export const keyedHash = ({ SECRET_KEY }: Settings, ...parts: string[]): string =>
  createHmac('sha256', SECRET_KEY).update(JSON.stringify(parts)).digest('base64url');
