import {OperatorError} from '../OperatorError';
import type {Database} from '../database/database';
import type {DatasetName} from '../search/tables';
import {checkStagedRows} from './checkStagedRows';
import {type FieldOverrides, countKnownColumns} from './columns';
import {DATASETS} from './datasets/datasets';
import {describeGeoreference} from './georeferenceMessages';
import {locateRows} from './locateRows';
import {parseRows} from './parseRows';
import {publishRows} from './publishRows';
import {POLAND, findPublishedRegion} from './regions';
import {type MappedLayer, selectLayer} from './selectLayer';
import {openSource} from './sources/openSource';
import {runInWorkspace} from './sources/workspace';
import {stageRows} from './stageRows';

export interface ImportOptions {
  fields?: FieldOverrides;
  layer?: string;
  /** The EPSG codes that the coordinates may be in, instead of the one that the file declares. */
  srids?: number[];
  encoding?: string;
  onProgress?: (rowCount: number) => void;
}

export interface ImportSummary {
  rowCount: number;
  replacedCount: number;
  outsideCount: number;
  /** How the coordinates were read. */
  georeference: string;
  /** The name of the column that each field was read from. */
  columns: Record<string, string | undefined>;
}

async function importLayer(
  transaction: Database,
  datasetName: DatasetName,
  layer: MappedLayer,
  {srids, onProgress}: ImportOptions,
): Promise<ImportSummary> {
  const dataset = DATASETS[datasetName];
  const rowCount = await stageRows(
    transaction,
    parseRows(layer, dataset),
    dataset,
    onProgress,
  );
  if (rowCount === 0) {
    throw new OperatorError(
      `the file is empty: it has columns but no ${dataset.nouns.many}.`,
    );
  }
  await checkStagedRows(transaction, layer, dataset);

  const region =
    datasetName === 'boundary'
      ? POLAND
      : await findPublishedRegion(transaction);
  const georeferenceMatch = await locateRows(
    {transaction, layer, rowCount, region},
    srids,
  );

  return {
    rowCount,
    replacedCount: await publishRows(
      transaction,
      datasetName,
      georeferenceMatch,
    ),
    outsideCount: georeferenceMatch.outsideCount,
    georeference: describeGeoreference(georeferenceMatch, layer),
    columns: Object.fromEntries(
      [...layer.mapping].map(([field, index]) => [field, layer.columns[index]]),
    ),
  };
}

/** Replaces a dataset with the content of a file, in one transaction. */
export function importFile(
  database: Database,
  datasetName: DatasetName,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const dataset = DATASETS[datasetName];
  const {fields = {}, encoding} = options;

  return runInWorkspace(async workspace => {
    const layers = await openSource(filePath, {
      encoding,
      workspace,
      countKnownColumns: columns => countKnownColumns(columns, dataset, fields),
    });
    const layer = selectLayer(layers, dataset, fields, options.layer);
    return database
      .transaction()
      .execute(transaction =>
        importLayer(transaction, datasetName, layer, options),
      );
  });
}
