import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {runReactNative} from './runCommand';

interface AutolinkingConfig {
  project: Record<string, object | null>;
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const NATIVE_LIBRARY_NAMES = Object.keys(dependencies).filter(
  name =>
    existsSync(`node_modules/${name}/android/build.gradle`) ||
    existsSync(`node_modules/${name}/android/build.gradle.kts`),
);

function readSpecName(libraryName: string): string | undefined {
  const manifest = JSON.parse(
    readFileSync(`node_modules/${libraryName}/package.json`, 'utf8'),
  ) as {codegenConfig?: {name: string}};
  return manifest.codegenConfig?.name;
}

/** Checks that the native project is found and links every dependency with native code. Returns a summary. */
export function checkAutolinking(platform: string): string {
  const config = JSON.parse(
    runReactNative('config', {platform}),
  ) as AutolinkingConfig;
  const unlinkedNames = NATIVE_LIBRARY_NAMES.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );

  assert(config.project[platform], `The ${platform} project was not found.`);
  assert(
    unlinkedNames.length === 0,
    `Not linked on ${platform}: ${unlinkedNames.join(', ')}.`,
  );
  return `${NATIVE_LIBRARY_NAMES.length} libraries`;
}

/** Checks that codegen writes code for each library that has a spec. Returns a summary. */
export function checkCodegen(
  platform: string,
  outputDirectory: string,
): string {
  const outputPath = path.join(outputDirectory, `${platform}-codegen`);
  runReactNative('codegen', {platform, outputPath});

  const fileNames = readdirSync(outputPath, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);
  const specNames = NATIVE_LIBRARY_NAMES.flatMap(
    name => readSpecName(name) ?? [],
  );
  // A spec with only components has a directory instead of a header on iOS.
  const missingNames = specNames.filter(
    name => !fileNames.includes(`${name}.h`) && !fileNames.includes(name),
  );

  assert(
    missingNames.length === 0,
    `No ${platform} code was generated for ${missingNames.join(', ')}.`,
  );
  return `${specNames.length} specs`;
}
