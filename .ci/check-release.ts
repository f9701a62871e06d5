// Runs every step of a phone release that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve, sep } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface Autolinking {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const NEVER_BUNDLED = ['dev', 'test', 'bench', 'server'];

const root = resolve(__dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'saturhaul-release-'));
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const run = (program: string, args: string[]): string => {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert(status === 0, `${program} failed:\n${error ?? stdout + stderr}`);
  return stdout;
};

const flags = (options: Record<string, string>): string[] =>
  Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

const reactNative = (command: string, options: Record<string, string> = {}): string =>
  run(join(root, 'node_modules/.bin/react-native'), [command, ...flags(options)]);

const checkAutolinking = (): void => {
  const { project, dependencies }: Autolinking = JSON.parse(reactNative('config'));
  const libraries = Object.keys(dependencies);
  for (const platform of PLATFORMS) {
    assert(project[platform], `Autolinking found no ${platform} project.`);
    const unlinked = libraries.filter(name => !dependencies[name].platforms[platform]);
    assert(!unlinked.length, `Not linked on ${platform}: ${unlinked.join(', ')}`);
    console.log(`${platform}: linked ${libraries.length} native libraries`);
  }
};

const checkCodegen = (platform: Platform): void => {
  const outputPath = join(scratch, `${platform}-codegen`);
  // Unlike `react-native codegen`, the script can be kept from writing into node_modules.
  run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...flags({ path: root, targetPlatform: platform, outputPath, forceOutputPath: 'true' }),
  ]);
  const files = readdirSync(outputPath, { recursive: true, withFileTypes: true }).filter(entry =>
    entry.isFile(),
  );
  assert(files.length, `Codegen wrote nothing for ${platform}.`);
  console.log(`${platform}: codegen wrote ${files.length} files`);
};

const checkBundle = (platform: Platform): void => {
  const bundle = join(scratch, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  // The native builds leave minifying to Hermes too.
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
    'assets-dest': join(scratch, `${platform}-assets`),
    'max-workers': '2',
  });

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const modules = sources.map(source => relative(root, resolve(root, source)));
  assert(modules.includes(join('src', 'App.tsx')), `The ${platform} bundle lacks the app.`);
  const strays = modules.filter(path => NEVER_BUNDLED.includes(path.split(sep)[0]));
  assert(!strays.length, `The ${platform} bundle must not hold ${strays.join(', ')}`);

  const bytecode = `${bundle}.hbc`;
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`);
};

try {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(scratch, { recursive: true });
}
