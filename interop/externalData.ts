import {test} from '@playwright/test';
import path from 'node:path';

/** Resolves a path in EXTERNAL_DATA_DIRECTORY, or skips the running test when the variable is not set. */
export function requireExternalPath(relativePath: string): string {
  const directory = process.env.EXTERNAL_DATA_DIRECTORY ?? '';
  test.skip(directory === '', 'EXTERNAL_DATA_DIRECTORY is not set');
  return path.resolve(directory, relativePath);
}
