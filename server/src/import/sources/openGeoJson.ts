import path from 'node:path';

import {RowError} from '../RowError';
import type {SourceLayer, SourceOptions} from './SourceLayer';
import {type GeoJsonMembers, readFeatures} from './readFeatures';
import {readText} from './readText';

const WGS84_SRID = 4326;

/** PostGIS reads any other value in the place of a coordinate as 0. */
function isNumeric(value: unknown): boolean {
  return Array.isArray(value) ? value.every(isNumeric) : Number.isFinite(value);
}

function formatCell(value: unknown): string {
  if (value === undefined || value === null) {
    return '';
  }
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function getProperties({
  id,
  properties,
}: GeoJsonMembers): Record<string, unknown> {
  return id === undefined ? (properties ?? {}) : {id, ...properties};
}

function getSrid({crs}: GeoJsonMembers): number {
  return Number(/EPSG[^"]*?(\d+)"/i.exec(formatCell(crs))?.[1] ?? WGS84_SRID);
}

/** GDAL also reads GeoJSON, but it is slower and skips a malformed feature without an error. */
export async function openGeoJson(
  filePath: string,
  {encoding}: SourceOptions,
): Promise<SourceLayer[]> {
  let srid: number | undefined;
  const columnSet = new Set<string>();
  const geometryTypes = new Set<string | undefined>();
  const features = readFeatures(readText(filePath, encoding), root => {
    srid = getSrid(root);
  });
  for await (const feature of features) {
    Object.keys(getProperties(feature)).forEach(name => columnSet.add(name));
    geometryTypes.add(feature.geometry?.type);
  }
  const columns = [...columnSet];
  const [type = 'Geometry'] = geometryTypes.size === 1 ? geometryTypes : [];

  async function* readRows() {
    let rowNumber = 0;
    for await (const feature of readFeatures(readText(filePath, encoding))) {
      rowNumber += 1;
      if (!isNumeric(feature.geometry?.coordinates ?? [])) {
        throw new RowError(
          'feature',
          rowNumber,
          'a coordinate is not a number.',
        );
      }
      const properties = getProperties(feature);
      yield {
        rowNumber,
        cells: columns.map(column => formatCell(properties[column])),
        geometry: formatCell(feature.geometry),
      };
    }
  }

  return [
    {
      name: path.parse(filePath).name,
      rowNoun: 'feature',
      isEmpty: geometryTypes.size === 0,
      columns,
      geometryField: {type, srid, isAxisOrderCertain: true},
      readRows,
    },
  ];
}
