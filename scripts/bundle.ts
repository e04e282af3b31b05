// Builds both release bundles from index.js with the example settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { formatByteCount } from 'src/domain/text';
import type { PlatformName } from 'src/types/device';
import { PLATFORMS, runReactNativeCli } from './reactNativeCli';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench)[\\/]|^src[\\/].*\.test\./;

const HERMES_COMPILER_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMES_COMPILERS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function printFileSize(path: string): void {
  console.log(`${path}: ${formatByteCount(statSync(path).size)}`);
}

function writeBundle(platform: PlatformName, bundlePath: string): void {
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds, which leave the optimisation to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { ENV_FILE: '.env.example' },
  );
  printFileSize(bundlePath);
}

function assertReleaseSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  assert(
    paths.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  const developmentPaths = paths.filter(path =>
    DEVELOPMENT_SOURCE_PATTERN.test(path),
  );
  assert(
    developmentPaths.length === 0,
    `${bundlePath} contains development modules: ${developmentPaths.join(
      ', ',
    )}`,
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (compiler === undefined) {
    console.warn(
      `Skipped ${bytecodePath}: Hermes has no compiler for host=${host}`,
    );
    return;
  }
  execFileSync(
    `${HERMES_COMPILER_DIRECTORY}/${compiler}`,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  printFileSize(bytecodePath);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  writeBundle(platform, bundlePath);
  assertReleaseSources(bundlePath);
  compileBytecode(bundlePath, `${OUTPUT_DIRECTORY}/${platform}.hbc`);
}
