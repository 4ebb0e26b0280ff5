import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {runCommand, runReactNative} from './runCommand';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const RELEASE_SOURCE_PREFIXES = [
  'app.json',
  'build/municipality/municipality.json',
  'core/',
  'index.js',
  'node_modules/',
  'package.json',
  'src/',
];

function listSourcePaths(sourceMapPath: string): string[] {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // The other entries name code that Metro generates.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source));
}

function isReleaseSource(sourcePath: string): boolean {
  return RELEASE_SOURCE_PREFIXES.some(prefix => sourcePath.startsWith(prefix));
}

/** Bundles and compiles the app as a release build does. Returns a summary. */
export function checkReleaseBundle(
  platform: string,
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });
  const sourcePaths = listSourcePaths(sourceMapPath);
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !isReleaseSource(sourcePath),
  );
  assert(
    sourcePaths.includes('src/App.tsx'),
    `${sourceMapPath} does not list src/App.tsx.`,
  );
  assert(
    unexpectedPaths.length === 0,
    `The ${platform} bundle contains ${unexpectedPaths.join(', ')}.`,
  );

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  return `${sourcePaths.length} modules, ${sizeMb.toFixed(1)} MB of Hermes bytecode`;
}
