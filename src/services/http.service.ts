import { SERVER_TIME_HEADER } from '@saturhaul/domain';
import axios, { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import type { Device } from '../device/device';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A 401 fails the call instead of opening Sign in. */
    quiet?: boolean;
    /** Sent in place of the present session's token. */
    token?: string;
  }
  interface InternalAxiosRequestConfig {
    sent?: { token: string | null; at: number };
  }
}

export interface SessionPort {
  token(): string | null;
  /** Resolves to whether the user signed in. */
  signIn(): Promise<boolean>;
  onTokenRefused(token: string): void;
  onPremiumRefused(): void;
  onServerTime(instant: number): void;
}

const TIMEOUT_MS = 15_000;

export const createHttp = (device: Device, session: SessionPort): AxiosInstance => {
  const http = axios.create({ timeout: TIMEOUT_MS, ...device.http });

  const readServerTime = (response: AxiosResponse): AxiosResponse => {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // An answer that waited while the app was suspended carries an old time.
    const isFresh = Math.abs(device.now() - (response.config.sent?.at ?? 0)) <= TIMEOUT_MS;
    if (serverTime && isFresh) {
      session.onServerTime(serverTime);
    }
    return response;
  };

  const recover = async (error: unknown): Promise<AxiosResponse> => {
    if (!isAxiosError(error) || !error.response) {
      throw error;
    }
    const { status, config } = readServerTime(error.response);
    if (status === 402) {
      session.onPremiumRefused();
    }
    if (status !== 401) {
      throw error;
    }
    const refusedToken = config.sent?.token;
    if (refusedToken) {
      session.onTokenRefused(refusedToken);
    }
    if (config.quiet) {
      throw error;
    }
    if (refusedToken && config.method === 'get') {
      // Browsing goes on as a guest.
      return http.request(config);
    }
    if (await session.signIn()) {
      return http.request({ ...config, quiet: true });
    }
    throw error;
  };

  http.interceptors.request.use(
    config => {
      const token = config.token ?? session.token();
      config.headers.setAuthorization(token ? `Bearer ${token}` : null);
      return Object.assign(config, { sent: { token, at: device.now() } });
    },
    null,
    // So that a call goes out as the account that was signed in when it was made.
    { synchronous: true },
  );
  http.interceptors.response.use(readServerTime, recover);
  return http;
};
