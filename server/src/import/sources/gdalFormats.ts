import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {SourceLayer, SourceOptions} from './SourceLayer';
import {hasPlotLabelPoints, selectPlotOutlines} from './egibPlotOutlines';
import {type GdalLayer, openGdalLayers} from './gdal';
import {resolveGmlLinks} from './gmlLinks';
import {createEncodingError, readText} from './readText';
import {createTableLayer} from './tableLayer';

/** Many programs declare these in a Shapefile whatever they write. Neither has the Polish letters. */
const WESTERN_ENCODINGS = ['ISO-8859-1', 'CP1252'];

const GML_OPEN_OPTIONS = [
  'WRITE_GFS=YES',
  'DOWNLOAD_SCHEMA=NO',
  'GML_ATTRIBUTES_TO_OGR_FIELDS=YES',
];

function toSourceLayer(
  layer: GdalLayer,
  isAxisOrderCertain = true,
): SourceLayer {
  const [geometryField] = layer.geometryFields;
  const crsId = geometryField?.coordinateSystem?.projjson?.id;
  return {
    name: layer.name,
    rowNoun: 'feature',
    isEmpty: layer.featureCount === 0,
    columns: layer.fields.map(field => field.name),
    geometryField: geometryField && {
      type: geometryField.type,
      srid: crsId?.authority === 'EPSG' ? crsId.code : undefined,
      isAxisOrderCertain,
    },
    readRows: layer.readRows,
  };
}

/** GDAL's XML parser knows no Polish code page, and it writes a schema file beside its input. */
async function copyAsUtf8(
  filePath: string,
  {encoding, workspace}: SourceOptions,
): Promise<string> {
  async function* readWithoutDeclaredEncoding() {
    for await (const chunk of readText(filePath, encoding)) {
      yield chunk.replace(/^\s*<\?xml [^>]*>/, '<?xml version="1.0"?>');
    }
  }
  const copyPath = path.join(
    await workspace.createDirectory(),
    path.basename(filePath),
  );
  await writeFile(copyPath, readWithoutDeclaredEncoding());
  return copyPath;
}

export async function openGeoPackage(
  filePath: string,
  {workspace}: SourceOptions,
): Promise<SourceLayer[]> {
  const layers = await openGdalLayers(filePath, [], workspace);
  return layers.map(layer => toSourceLayer(layer));
}

export async function openGml(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  const copyPath = await copyAsUtf8(filePath, options);
  const openLayers = () =>
    openGdalLayers(copyPath, GML_OPEN_OPTIONS, options.workspace);
  let layers = await openLayers();
  if (layers.some(hasPlotLabelPoints)) {
    await selectPlotOutlines(copyPath);
    layers = await openLayers();
  }
  // Under srsName="EPSG:2180", some programs write the easting first and others the northing.
  return resolveGmlLinks(layers.map(layer => toSourceLayer(layer, false)));
}

export async function openShapefile(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  const {encoding, workspace} = options;
  const openOptions = encoding ? [`ENCODING=${encoding}`] : [];
  const [layer] = await openGdalLayers(filePath, openOptions, workspace);
  if (!layer) {
    return [];
  }
  const declaredEncoding = layer.metadata.SHAPEFILE?.SOURCE_ENCODING ?? '';
  if (!encoding && WESTERN_ENCODINGS.includes(declaredEncoding)) {
    return openShapefile(filePath, {...options, encoding: 'UTF-8'});
  }
  if (layer.fields.some(field => field.name.includes('\uFFFD'))) {
    throw createEncodingError(encoding);
  }
  return [toSourceLayer(layer)];
}

export async function openWorkbook(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  const sheets = await openGdalLayers(filePath, [], options.workspace);
  return Promise.all(
    sheets.map(sheet => createTableLayer(sheet.name, sheet.readRows, options)),
  );
}
