import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fromRoot, WEB_BUILD_DIR } from './paths';

const WEB_SOURCE_DIRS = ['src', 'domain/src', 'dev', 'assets', 'test/store'].map(fromRoot);

const fingerprintSources = (): string =>
  WEB_SOURCE_DIRS.flatMap(dir => readdirSync(dir, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile() && !entry.name.endsWith('.tsbuildinfo'))
    .map(entry => join(entry.parentPath, entry.name))
    .concat(fromRoot('package-lock.json'))
    .sort()
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex');

/** Builds the app and the side panel for the browser, unless that build is already there. */
export const buildWeb = async (): Promise<string> => {
  const fingerprint = fingerprintSources();
  const stamp = join(WEB_BUILD_DIR, `${fingerprint}.built`);
  if (!existsSync(stamp)) {
    const vite = promisify(execFile)(
      process.execPath,
      [fromRoot('node_modules/vite/bin/vite.js'), 'build', 'dev'],
      { cwd: fromRoot('.'), env: { ...process.env, NODE_ENV: 'production' } },
    );
    const stop = (): boolean => vite.child.kill();
    process.once('exit', stop);
    await vite.finally(() => process.off('exit', stop));
    writeFileSync(stamp, '');
  }
  return fingerprint;
};

/** Builds now and after each change. The returned function waits for the build and names it. */
export const watchWeb = (): (() => Promise<string>) => {
  let latest = buildWeb();
  let queued = false;
  const rebuild = (previous: string): Promise<string> => {
    queued = false;
    return buildWeb().catch(error => {
      console.error(error.message);
      return previous;
    });
  };
  for (const dir of WEB_SOURCE_DIRS) {
    watch(dir, { recursive: true }, () => {
      latest = queued ? latest : latest.then(rebuild);
      queued = true;
    }).on('error', console.error);
  }
  return () => latest;
};
