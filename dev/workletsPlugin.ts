import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { fromRoot } from './paths';

const CACHE_DIR = fromRoot('build/worklets');
const BABEL_PLUGINS = [
  ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
];

const toolchainHash = createHash('sha256')
  .update(readFileSync(fromRoot('package-lock.json')))
  .update(JSON.stringify(BABEL_PLUGINS));

const compileWorklets = async (code: string, filename: string): Promise<string> => {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: BABEL_PLUGINS,
  });
  return result?.code ?? code;
};

/**
 * Without this transform, drag-to-reorder and the carousel silently do nothing. Its output is
 * cached, because Babel takes most of a build's time.
 */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /from ['"]react-native-(reanimated|gesture-handler)['"]/ },
    async handler(code, filename) {
      const cacheKey = toolchainHash.copy().update(filename).update(code).digest('hex');
      const cachePath = join(CACHE_DIR, cacheKey);
      if (!existsSync(cachePath)) {
        // The rename keeps an interrupted build from leaving a truncated entry.
        const temporaryPath = `${cachePath}.${process.pid}`;
        mkdirSync(CACHE_DIR, { recursive: true });
        writeFileSync(temporaryPath, await compileWorklets(code, filename));
        renameSync(temporaryPath, cachePath);
      }
      return { code: readFileSync(cachePath, 'utf8'), map: null };
    },
  },
};
