import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const sheetPath = (name: string) =>
  fileURLToPath(new URL(`../sheets/${name}`, import.meta.url));

export const sheet = (name: string) => readFileSync(sheetPath(name));

/** The body of `POST /imports` and its preview. */
export const sheetForm = (file: string | Uint8Array, fields = {}) => {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(Buffer.from(file))]), 'sales.csv');
  Object.entries({ town: 'Chicago, IL', date: '2027-06-12', ...fields }).forEach(([name, value]) =>
    form.append(name, value),
  );
  return form;
};
