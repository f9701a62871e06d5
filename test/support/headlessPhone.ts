import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createAppStore } from '../../src/store/createAppStore';
import { syncPlan } from '../../src/store/plan/sync.thunks';
import { signedIn } from '../../src/store/session/session.slice';
import { signInClosed } from '../../src/store/session/signInPrompt.slice';
import type { AppDispatch, RootState } from '../../src/types/store.types';
import { createMemoryDevice } from '../memory/device';
import type { Backend } from './backend';

/** Sits between the app and the backend. `forward` sends the request, once for each call. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const forwardRequest: Interceptor = (_, forward) => forward();

export const dropRequest = (request: InternalAxiosRequestConfig) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const dropResponse: Interceptor = async (request, forward) => {
  await Promise.allSettled([forward()]);
  return dropRequest(request);
};

/** Responds in place of the backend, as a proxy or captive portal does. */
export const respondWithHtml =
  (status: number): Interceptor =>
  async config => {
    const response = { status, statusText: '', data: '<html></html>', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

/** Runs the app's real store without screens, over HTTP to `backend`, signed in as `email`. */
export const startHeadlessPhone = async (backend: Backend, email: string) => {
  const sendOverHttp = axios.getAdapter('http');
  let interceptor = forwardRequest;
  const { device, ...controls } = createMemoryDevice(
    request =>
      interceptor(request, () => sendOverHttp({ ...request, baseURL: backend.url, proxy: false })),
    { now: backend.clock.now },
  );

  const launchApp = async () => {
    let isKilled = false;
    const sendRequest = axios.getAdapter(device.http.adapter);
    const app = createAppStore({
      ...device,
      http: {
        ...device.http,
        adapter: request => (isKilled ? dropRequest(request) : sendRequest(request)),
      },
    });
    await app.start();
    const kill = () => {
      isKilled = true;
      app.stop();
    };
    return { ...app, kill };
  };
  let app = await launchApp();

  const phone = {
    device,
    ...controls,
    dispatch: (action => app.store.dispatch(action)) as AppDispatch,
    select: <Args extends unknown[], Value>(
      selector: (state: RootState, ...args: Args) => Value,
      ...args: Args
    ) => selector(app.store.getState(), ...args),
    waitUntil: (predicate: (state: RootState) => boolean) => app.services.until(predicate),
    getNotice: () => app.services.notices.current(),
    setInterceptor(newInterceptor: Interceptor) {
      interceptor = newInterceptor;
    },
    sync: () => phone.dispatch(syncPlan()),
    async signIn(accountEmail: string) {
      const { token, user } = await backend.signIn(accountEmail);
      phone.dispatch(signedIn({ token, user }));
      phone.dispatch(signInClosed());
      await app.services.flush();
    },
    /** Ends the session on the server only, so that the app's next request gets a 401. */
    expireSession: () =>
      backend.guest.call('DELETE', '/auth/session', undefined, {
        authorization: `Bearer ${app.store.getState().session.token}`,
      }),
    /** Relaunches from storage, without waiting for pending requests or writes. */
    async restart() {
      app.kill();
      app = await launchApp();
    },
    kill: () => app.kill(),
  };
  await phone.signIn(email);
  return phone;
};

export type HeadlessPhone = Awaited<ReturnType<typeof startHeadlessPhone>>;
