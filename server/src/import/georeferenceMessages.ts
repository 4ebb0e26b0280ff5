import {formatCrs} from './coordinateSystems';
import type {Georeference} from './regions';
import {type MappedLayer, getColumnName} from './selectLayer';

export function describeGeoreference(
  {srid, isNorthingFirst}: Georeference,
  layer: MappedLayer,
): string {
  const {pair, isAxisOrderCertain} = layer.geometrySource;
  if (pair && (isNorthingFirst || !isAxisOrderCertain)) {
    const northField = isNorthingFirst ? pair.east : pair.north;
    return `${formatCrs(srid)} with "${getColumnName(layer, northField)}" pointing north`;
  }
  return `${formatCrs(srid)}${isNorthingFirst ? ' with the axes swapped' : ''}`;
}

/** Formats the options that give each key of `fields` the column of the field that is its value. */
export function formatFieldOptions(
  fields: Record<string, string>,
  layer: MappedLayer,
): string {
  return Object.entries(fields)
    .map(
      ([field, mappedField]) =>
        `--field "${field}=${getColumnName(layer, mappedField)}"`,
    )
    .join(' ');
}

/** Tells the operator how to have the layer read under `georeference`. */
export function suggestFix(
  georeference: Georeference,
  layer: MappedLayer,
): string {
  const {pair, isAxisOrderCertain} = layer.geometrySource;
  const finding = `It would fit as ${describeGeoreference(georeference, layer)}`;
  if (!georeference.isNorthingFirst || !isAxisOrderCertain) {
    return `${finding}: pass --crs EPSG:${georeference.srid}.`;
  }
  return pair
    ? `${finding}: pass ${formatFieldOptions({[pair.north]: pair.east, [pair.east]: pair.north}, layer)}.`
    : `${finding}: export it with the easting or longitude first.`;
}
