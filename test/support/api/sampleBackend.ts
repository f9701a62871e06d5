import { startLocalStore } from '../../store/localStore';
import { startBackend } from '../backend';
import { START } from '../clock';
import { createFixture } from './fixture';
import { recordRouteTable } from './routeTable';

/** A backend that trusts a local app store, so that every sample request can succeed on it. */
export const startSampleBackend = async (settings: Record<string, string> = {}) => {
  const store = await startLocalStore({ now: () => START, backendUrl: () => server.url });
  const { server, routeTable } = await recordRouteTable(() =>
    startBackend({ settings: { ...store.settings, ...settings } }),
  );
  return {
    ...server,
    routeTable,
    createFixture: () => createFixture(server, store),
    close: () => Promise.all([server.close(), store.close()]),
  };
};
