import path from 'node:path';

import type {SourceLayer, SourceOptions} from './SourceLayer';
import {readFeatures} from './readFeatures';
import {readText} from './readText';

function formatCell(value: unknown): string {
  if (value === undefined || value === null) {
    return '';
  }
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** GDAL also reads GeoJSON, but it parses the file three times and skips malformed features without an error. */
export async function openGeoJson(
  filePath: string,
  {encoding}: SourceOptions,
): Promise<SourceLayer[]> {
  const root: Record<string, unknown> = {};
  const columnSet = new Set<string>();
  const geometryTypes = new Set<string | undefined>();
  for await (const feature of readFeatures(
    readText(filePath, encoding),
    root,
  )) {
    Object.keys(feature.properties).forEach(column => columnSet.add(column));
    geometryTypes.add(feature.geometry?.type);
  }
  const columns = [...columnSet];
  const [commonType] = geometryTypes.size === 1 ? geometryTypes : [];
  const epsgCode = /EPSG[^"]*?(\d+)"/i.exec(formatCell(root.crs))?.[1];

  async function* readRows() {
    for await (const feature of readFeatures(readText(filePath, encoding))) {
      yield {
        rowNumber: feature.rowNumber,
        cells: columns.map(column => formatCell(feature.properties[column])),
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
      geometryField: {
        type: commonType ?? 'Geometry',
        srid: Number(epsgCode ?? 4326),
        isAxisOrderCertain: true,
      },
      readRows,
    },
  ];
}
