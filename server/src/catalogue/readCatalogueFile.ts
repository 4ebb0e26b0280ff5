import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {readFile, stat} from 'node:fs/promises';

import {OperatorError} from '../OperatorError';
import {parseCatalogue} from './parseCatalogue';

/** The app refuses a response above 5 MB. */
const MAX_FILE_SIZE_MB = 4;

export async function readCatalogueFile(filePath: string): Promise<WmsLayer[]> {
  try {
    const {size} = await stat(filePath);
    if (size > MAX_FILE_SIZE_MB * 1_000_000) {
      throw new Error(`The file is larger than ${MAX_FILE_SIZE_MB} MB`);
    }
    const bytes = await readFile(filePath);
    return parseCatalogue(
      new TextDecoder('utf-8', {fatal: true}).decode(bytes),
    );
  } catch (error) {
    throw new OperatorError(
      `Cannot use ${filePath} as a catalogue.\n${(error as Error).message}`,
    );
  }
}
