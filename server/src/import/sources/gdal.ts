import initGdal from 'gdal3.js/node.js';
import {realpath} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {OperatorError} from '../../OperatorError';
import type {SourceRow} from './SourceLayer';
import {readCopyRows} from './readCopyRows';
import type {Workspace} from './workspace';

/** The part of the output of `ogrinfo -json` that the importers use. */
interface LayerInfo {
  name: string;
  featureCount: number;
  metadata: {SHAPEFILE?: {SOURCE_ENCODING?: string}};
  fields: {name: string}[];
  geometryFields: {
    type: string;
    coordinateSystem: {
      projjson?: {id?: {authority: string; code: number}};
    } | null;
  }[];
}

export interface GdalLayer extends LayerInfo {
  readRows: (rowLimit?: number) => AsyncIterable<SourceRow>;
}

/** Values stay text, so "0007" keeps its zeros, and a worksheet's first row is not taken as its header. */
const GDAL_CONFIGURATION = {
  GML_FIELDTYPES: 'ALWAYS_STRING',
  OGR_GEOJSON_DATE_AS_STRING: 'YES',
  OGR_XLSX_FIELD_TYPES: 'STRING',
  OGR_XLSX_HEADERS: 'DISABLE',
  PG_USE_COPY: 'YES',
};

/** GDAL writes this format three times as fast as GeoJSON or CSV, because its geometry stays binary. */
const DUMP_ARGUMENTS =
  '-f PGDUMP -nln source -lco FID=source_fid -unsetFid -unsetFieldWidth -forceNullable'.split(
    ' ',
  );

const loggedErrors: string[] = [];

/** gdal3.js resolves after most errors, with a part of the data, so its log decides the outcome. */
async function callGdal<Result>(
  call: (gdal: Gdal) => Promise<Result>,
): Promise<Result> {
  // Every call returns the same instance. It loads from node_modules in the working directory.
  const gdal = await initGdal({
    dest: tmpdir(),
    env: GDAL_CONFIGURATION,
    errorHandler: line => {
      const message = /^ERROR \d+: (.*)/.exec(line)?.[1];
      if (message) {
        loggedErrors.push(message);
      }
    },
  });
  const result = await call(gdal).catch(() => null);
  const [firstError] = loggedErrors.splice(0);
  if (result === null || firstError) {
    throw new OperatorError(
      `the content is not valid in the format that the extension names${firstError ? ` (${firstError})` : ''}.`,
    );
  }
  return result;
}

export async function openGdalLayers(
  filePath: string,
  openOptions: string[],
  workspace: Workspace,
): Promise<GdalLayer[]> {
  // gdal3.js follows no symbolic link, and takes absolute paths under /input and /output for its own.
  const inputPath = path.relative('.', await realpath(filePath));
  const {datasets} = await callGdal(gdal => gdal.open(inputPath, openOptions));

  return datasets.flatMap(dataset => {
    workspace.addCleanup(() => callGdal(gdal => gdal.close(dataset)));

    async function* readRows(layer: LayerInfo, rowLimit = -1) {
      const geometryCount = layer.geometryFields.length;
      // A Shapefile's layer of polygons can also hold multipolygons.
      const outputType = geometryCount > 0 ? 'GEOMETRY' : 'NONE';
      const outputPath = path.join(await workspace.createDirectory(), 'dump');
      const {real: dumpPath} = await callGdal(gdal =>
        gdal.ogr2ogr(
          dataset,
          [
            ...DUMP_ARGUMENTS,
            '-nlt',
            outputType,
            '-limit',
            String(rowLimit),
            layer.name,
          ],
          path.relative(tmpdir(), outputPath),
        ),
      );
      let rowNumber = 0;
      for await (const values of readCopyRows(dumpPath)) {
        rowNumber += 1;
        yield {
          rowNumber,
          cells: values.slice(geometryCount),
          geometry: geometryCount > 0 ? values[0] : undefined,
        };
      }
    }

    const {layers = []} = (dataset.info ?? {}) as {layers?: LayerInfo[]};
    return layers.map(layer => ({
      ...layer,
      readRows: (rowLimit?: number) => readRows(layer, rowLimit),
    }));
  });
}
