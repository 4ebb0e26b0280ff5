import {foldText} from '@okolica/core/text/foldText';

import {OperatorError} from '../OperatorError';
import {
  type ColumnMapping,
  type FieldOverrides,
  countKnownColumns,
  mapColumns,
} from './columns';
import type {Dataset} from './datasets/Dataset';
import {type GeometrySource, findGeometrySource} from './geometrySource';
import type {SourceLayer} from './sources/SourceLayer';

export interface MappedLayer extends SourceLayer {
  mapping: ColumnMapping;
  geometrySource: GeometrySource;
}

export function getColumnName(
  {columns, mapping}: MappedLayer,
  field: string,
): string {
  return columns[mapping.get(field) ?? -1] ?? field;
}

function formatNames(names: string[]): string {
  return names
    .filter(Boolean)
    .map(name => `"${name}"`)
    .join(', ');
}

function mapLayer(
  layer: SourceLayer,
  dataset: Dataset,
  overrides: FieldOverrides,
): MappedLayer {
  const mapping = mapColumns(layer.columns, dataset, overrides);
  const geometrySource = findGeometrySource(
    dataset,
    layer.geometryField,
    [...mapping.keys()],
    Object.keys(overrides),
  );
  return {...layer, mapping, geometrySource};
}

function findNamedLayers(
  layers: SourceLayer[],
  layerName: string,
): SourceLayer[] {
  const namedLayers = layers.filter(
    ({name}) => foldText(name) === foldText(layerName),
  );
  if (namedLayers.length === 0) {
    throw new OperatorError(
      `there is no layer "${layerName}". The layers are ${formatNames(layers.map(({name}) => name))}.`,
    );
  }
  return namedLayers;
}

/** Selects the layer named `layerName`, or else the only one with the columns and geometry of `dataset`. */
export function selectLayer(
  allLayers: SourceLayer[],
  dataset: Dataset,
  overrides: FieldOverrides,
  layerName?: string,
): MappedLayer {
  const scoreLayer = ({columns}: SourceLayer) =>
    countKnownColumns(columns, dataset, overrides);
  const layers = (layerName ? findNamedLayers(allLayers, layerName) : allLayers)
    .filter(layer => !layer.isEmpty)
    .sort((first, second) => scoreLayer(second) - scoreLayer(first));

  const mappedLayers: MappedLayer[] = [];
  const failures: string[] = [];
  for (const layer of layers) {
    try {
      mappedLayers.push(mapLayer(layer, dataset, overrides));
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      failures.push(
        `${error.message}\nColumns of "${layer.name}": ${formatNames(layer.columns) || 'none'}.`,
      );
    }
  }

  if (mappedLayers.length > 1) {
    throw new OperatorError(
      `the layers ${formatNames(mappedLayers.map(({name}) => name))} could each hold ${dataset.nouns.many}. Choose one with --layer.`,
    );
  }
  if (!mappedLayers[0]) {
    throw new OperatorError(failures[0] ?? 'the file is empty.');
  }
  return mappedLayers[0];
}
