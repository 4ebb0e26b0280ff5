import {readFile, writeFile} from 'node:fs/promises';

import type {GdalLayer} from './gdal';

const PLOT_CLASS = /<Name>EGB_DzialkaEwidencyjna<.*?(?=<\/GMLFeatureClass>)/s;

/** An EGiB plot can have a label point after its outline, and GDAL takes a feature's last geometry. */
export function hasPlotLabelPoints({name, geometryFields}: GdalLayer): boolean {
  return (
    name === 'EGB_DzialkaEwidencyjna' &&
    geometryFields.some(({type}) => !/Polygon|Surface/.test(type))
  );
}

/** Names the outline as a plot's geometry, in the .gfs schema that GDAL wrote beside `gmlPath`. */
export async function selectPlotOutlines(gmlPath: string): Promise<void> {
  const schemaPath = gmlPath.replace(/\.\w+$/, '.gfs');
  const schema = await readFile(schemaPath, 'utf8');
  await writeFile(
    schemaPath,
    schema.replace(
      PLOT_CLASS,
      plotClass =>
        plotClass.replace('<GeometryType>1</GeometryType>', '') +
        '<GeometryElementPath>geometria</GeometryElementPath>',
    ),
  );
}
