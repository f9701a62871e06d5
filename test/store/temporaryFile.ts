import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** For a setting or a command that takes a file's name. */
export const writeTemporaryFile = async (content: string | Uint8Array) => {
  const path = join(tmpdir(), `saturhaul-${randomUUID()}`);
  await writeFile(path, content);
  return { path, remove: () => rm(path, { force: true }) };
};
