import type { Session } from '@saturhaul/domain';
import { STORAGE_KEYS } from './conditions';

/** Where the app keeps its session. Writing it there starts a phone already signed in. */
export const SESSION_KEY = `${STORAGE_KEYS.keychain}persist:session`;

// redux-persist encodes each field, then the whole.
export const encodeSession = ({ token, user }: Session): string =>
  JSON.stringify({ token: JSON.stringify(token), user: JSON.stringify(user) });

export const decodeToken = (saved: string | null): string | null =>
  saved && JSON.parse(JSON.parse(saved).token);
