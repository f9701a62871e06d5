import type { Session } from '@saturhaul/domain';
import { DEFAULT_CONDITIONS, STORAGE_KEYS } from '../phone/conditions';
import { encodeSession, SESSION_KEY } from '../phone/savedSession';
import { conditions, handOffs, NO_HAND_OFFS } from '../phone/state';

const screen = (): HTMLIFrameElement => document.querySelector('iframe')!;

const load = (url: string): Promise<unknown> =>
  new Promise(resolve => {
    screen().addEventListener('load', resolve, { once: true });
    screen().contentWindow?.location.replace(url);
  });

export const restartApp = (): Promise<unknown> => load('/app/');

export const openInApp = (url: string): void => screen().contentWindow?.phone.openLink(url);

/** As after a visit to the store's own app. */
export const returnToApp = (): void =>
  [false, true].forEach(inForeground => screen().contentWindow?.phone.change({ inForeground }));

/** A fresh install, signed in where a session is given. */
export const reinstallApp = async (session?: Session): Promise<void> => {
  // A running app would write its state back.
  await load('about:blank');
  Object.keys(localStorage)
    .filter(key => key.startsWith(STORAGE_KEYS.keychain) || key.startsWith(STORAGE_KEYS.storage))
    .forEach(key => localStorage.removeItem(key));
  if (session) {
    localStorage.setItem(SESSION_KEY, encodeSession(session));
  }
  handOffs.change(NO_HAND_OFFS);
  conditions.change({ storeAccount: session?.user.email ?? DEFAULT_CONDITIONS.storeAccount });
  await restartApp();
};
