import {Command, InvalidArgumentError} from 'commander';

import {OperatorError} from '../OperatorError';
import {type FieldOverrides, getAliases} from '../import/columns';
import {parseCrs} from '../import/coordinateSystems';
import type {Dataset} from '../import/datasets/Dataset';
import {DATASETS} from '../import/datasets/datasets';
import {type ImportSummary, importFile} from '../import/importFile';
import {DATASET_NAMES, type DatasetName} from '../search/tables';
import {runWithMigratedDatabase} from './runWithDatabase';

const PROGRESS_INTERVAL_ROWS = 10_000;

interface CommandOptions {
  field?: FieldOverrides;
  layer?: string;
  crs?: number[];
  encoding?: string;
}

function parseFieldOption(text: string, fieldNames: string[]): FieldOverrides {
  const [, field = '', column] = /^(.*?)=(.+)$/s.exec(text) ?? [];
  if (!column || !fieldNames.includes(field)) {
    throw new InvalidArgumentError(
      `Expected FIELD=COLUMN, where FIELD is one of ${fieldNames.join(', ')}.`,
    );
  }
  return {[field]: column};
}

function parseCrsOption(text: string): number[] {
  const srids = parseCrs(text);
  if (!srids) {
    throw new InvalidArgumentError(
      'Expected WGS84, CS92, CS2000 or a code such as EPSG:2178.',
    );
  }
  return srids;
}

function parseEncodingOption(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError(
      'Expected an encoding such as windows-1250, iso-8859-2 or utf-16le.',
    );
  }
}

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function printProgress(rowCount: number): void {
  if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.error(`  ${formatCount(rowCount)} rows read`);
  }
}

function printSummary(summary: ImportSummary, {nouns}: Dataset): void {
  const {rowCount, replacedCount, outsideCount, georeference} = summary;
  const columns = Object.entries(summary.columns).map(
    ([field, column]) => `${field}=${column}`,
  );
  console.log(
    `Imported ${formatCount(rowCount)} ${rowCount === 1 ? nouns.one : nouns.many}, replacing ${formatCount(replacedCount)}.`,
  );
  console.log(`Coordinates: ${georeference}`);
  if (columns.length > 0) {
    console.log(`Fields: ${columns.join(', ')}`);
  }
  if (outsideCount > 0) {
    console.log(`Outside the boundary: ${formatCount(outsideCount)}`);
  }
}

function runImport(
  datasetName: DatasetName,
  filePath: string,
  {field, layer, crs, encoding}: CommandOptions,
): Promise<void> {
  return runWithMigratedDatabase(async database => {
    console.error(`Reading ${filePath}`);
    const summary = await importFile(database, datasetName, filePath, {
      fields: field,
      layer,
      srids: crs,
      encoding,
      onProgress: printProgress,
    }).catch((error: Error) => {
      throw new OperatorError(
        `Cannot import ${filePath}: ${error.message}\nThe published data is unchanged.`,
      );
    });
    printSummary(summary, DATASETS[datasetName]);
  });
}

function createDatasetCommand(datasetName: DatasetName): Command {
  const dataset = DATASETS[datasetName];
  const fieldNames = Object.keys(getAliases(dataset));
  return new Command(datasetName)
    .description(`replace the ${dataset.nouns.many}`)
    .argument(
      '<file>',
      'GeoJSON, Shapefile (also zipped), GeoPackage, GML, XLSX or CSV',
    )
    .option(
      '--field <field=column>',
      `read a field from this column (repeatable): ${fieldNames.join(', ')}`,
      (text, previous?: FieldOverrides) => ({
        ...previous,
        ...parseFieldOption(text, fieldNames),
      }),
    )
    .option('--layer <name>', 'the layer or worksheet to read')
    .option(
      '--crs <crs>',
      'WGS84, CS92, CS2000 or an EPSG code',
      parseCrsOption,
    )
    .option(
      '--encoding <name>',
      'the encoding of text that is not UTF-8, such as windows-1250',
      parseEncodingOption,
    )
    .action((filePath: string, options: CommandOptions) =>
      runImport(datasetName, filePath, options),
    );
}

export function createImportCommand(): Command {
  const command = new Command('import').description(
    'replace a published dataset with the content of a file',
  );
  for (const datasetName of DATASET_NAMES) {
    command.addCommand(createDatasetCommand(datasetName));
  }
  return command;
}
