import { escape } from 'node:querystring';
import type { ApiClient } from '../client';

type Fields = Record<string, unknown>;

/** The inputs of one request. At most one of `json`, `form` and `multipart` is set. */
export interface RequestInput {
  params?: Fields;
  query?: Fields;
  json?: Fields;
  form?: Fields;
  multipart?: Fields;
}

const encodeMultipart = (fields: Fields) => {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value instanceof Blob ? value : String(value));
  }
  return formData;
};

const encodeQuery = (fields: Fields) => new URLSearchParams(fields as Record<string, string>);

/** `route` is a route table key, such as `GET /sales/:id`. */
export const sendRequest = (client: ApiClient, route: string, input: RequestInput) => {
  const { params = {}, query = {}, json, form, multipart } = input;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') =>
    escape(String(params[name]).toWellFormed()),
  );
  const body = (multipart && encodeMultipart(multipart)) ?? (form && encodeQuery(form)) ?? json;
  // The website rejects a POST that lacks this header as cross-site.
  const headers = { 'sec-fetch-site': 'same-origin' };
  return client.call(method, `${path}?${encodeQuery(query)}`, body, headers);
};
