import assert from 'node:assert/strict';
import type { OwnSale } from '@saturhaul/domain';
import sharp from 'sharp';
import { TODAY } from './clock';

export const CHICAGO = { lat: 41.9, lng: -87.7 };

export const saleDay = (date = TODAY, start = '08:00', end = '16:00') => ({ date, start, end });

/** The body of `POST /sales` for a public sale that is open in Chicago today. */
export const saleInput = (fields = {}) => ({
  kind: 'garage' as const,
  source: 'listing' as const,
  title: 'Garage sale',
  description: 'Tools, books and toys.',
  address: '2900 W Augusta Blvd, Chicago, IL 60622',
  ...CHICAGO,
  days: [saleDay()],
  ...fields,
});

export const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, background, channels: 3 } }).jpeg();

export const photoForm = (bytes: Uint8Array, field = 'photo') => {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
};

/** Calls the API over HTTP. An answer is `{status, headers, body}`; redirects are not followed. */
export const apiClient = (baseUrl: string, token?: string) => {
  const call = async (method: string, path: string, body?: unknown, headers = {}) => {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const isJson = body !== undefined && !isForm;
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.startsWith('image/') ? bytes : bytes.toString();
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes.toString()) : content,
    };
  };

  /** The body of a call that has to succeed. */
  const ok = async (method: string, path: string, body?: unknown) => {
    const answer = await call(method, path, body);
    if (answer.status >= 300) {
      assert.fail(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    }
    return answer.body;
  };

  return {
    call,
    ok,
    get: (path: string, headers = {}) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
    postSale: (fields = {}): Promise<OwnSale> => ok('POST', '/sales', saleInput(fields)),
    uploadPhoto: async (bytes?: Uint8Array): Promise<string> =>
      (await ok('POST', '/photos', photoForm(bytes ?? (await picture().toBuffer())))).url,
    search: (query = {}) => {
      const params = Object.entries({ ...CHICAGO, ...query }).map(([key, value]) => [
        key,
        `${value}`,
      ]);
      return call('GET', `/sales?${new URLSearchParams(Object.fromEntries(params))}`);
    },
  };
};

export type ApiClient = ReturnType<typeof apiClient>;
