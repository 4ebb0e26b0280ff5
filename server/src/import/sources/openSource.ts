import StreamZip from 'node-stream-zip';
import {constants} from 'node:fs';
import {access, readdir, stat} from 'node:fs/promises';
import path from 'node:path';

import {OperatorError} from '../../OperatorError';
import type {SourceLayer, SourceOptions} from './SourceLayer';
import {
  openGeoPackage,
  openGml,
  openShapefile,
  openWorkbook,
} from './gdalFormats';
import {openCsv} from './openCsv';
import {openGeoJson} from './openGeoJson';

type OpenFormat = (
  filePath: string,
  options: SourceOptions,
) => Promise<SourceLayer[]>;

const FORMATS: Record<string, OpenFormat> = {
  '.csv': openCsv,
  '.geojson': openGeoJson,
  '.gml': openGml,
  '.gpkg': openGeoPackage,
  '.json': openGeoJson,
  '.shp': openShapefile,
  '.tsv': openCsv,
  '.txt': openCsv,
  '.xlsx': openWorkbook,
  '.xml': openGml,
  '.zip': openArchive,
};

/** Leaves out notes, metadata and the hidden files that macOS adds. */
const ARCHIVED_DATA_FILE = /^[^.].*\.(csv|geojson|gml|gpkg|shp|xlsx)$/i;

async function openArchive(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  const directory = await options.workspace.createDirectory();
  const archive = new StreamZip.async({file: filePath});
  options.workspace.addCleanup(() => archive.close());
  await archive.extract(null, directory).catch((error: Error) => {
    throw new OperatorError(
      `the archive cannot be extracted (${error.message}).`,
    );
  });

  const dataFiles = (await readdir(directory, {recursive: true})).filter(file =>
    ARCHIVED_DATA_FILE.test(path.basename(file)),
  );
  if (dataFiles.length === 0) {
    throw new OperatorError(
      'the archive holds no .shp, .gpkg, .gml, .geojson, .xlsx or .csv file.',
    );
  }
  const layers: SourceLayer[] = [];
  for (const file of dataFiles.sort()) {
    layers.push(...(await openSource(path.join(directory, file), options)));
  }
  return layers;
}

/** Opens the layers of a file in the format that its extension names. */
export async function openSource(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  await access(filePath, constants.R_OK).catch(() => {
    throw new OperatorError('the file does not exist or cannot be read.');
  });
  const openFormat = FORMATS[path.extname(filePath).toLowerCase()];
  const stats = await stat(filePath);
  if (!openFormat || !stats.isFile()) {
    throw new OperatorError(
      `expected a file with one of the extensions ${Object.keys(FORMATS).join(', ')}.`,
    );
  }
  if (stats.size === 0) {
    throw new OperatorError('the file is empty.');
  }
  return openFormat(filePath, options);
}
