import {CsvError, parse} from 'csv-parse';
import path from 'node:path';
import {pipeline} from 'node:stream';

import {RowError} from '../RowError';
import type {SourceLayer, SourceOptions, SourceRow} from './SourceLayer';
import {readText} from './readText';
import {createTableLayer} from './tableLayer';

const DELIMITERS = [',', ';', '\t', '|'];

/** The parser keeps the quotation marks of a cell that has spaces before its delimiter. */
const PADDED_QUOTED_CELL = /^"(.*)" +$/;

const UNCLOSED_QUOTE = 'a quotation mark opens a cell and is not closed.';

async function* readCsvRows(
  text: AsyncIterable<string>,
  delimiter: string,
  rowLimit?: number,
): AsyncGenerator<SourceRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    to: rowLimit,
    // The search for the header also tries wrong delimiters, whose errors mean nothing.
    skip_records_with_error: rowLimit !== undefined,
  });
  // The pipeline passes an error of `text` to the parser, where the loop receives it.
  const records: AsyncIterable<string[]> = pipeline(text, parser, () => {});

  let rowNumber = 0;
  try {
    for await (const cells of records) {
      rowNumber += 1;
      yield {
        rowNumber,
        cells: cells.map(cell => cell.replace(PADDED_QUOTED_CELL, '$1')),
      };
    }
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      throw new RowError('row', parser.info.records + 1, UNCLOSED_QUOTE);
    }
    throw error;
  }
}

function assertAligned({rowNumber, cells}: SourceRow, columns: string[]): void {
  // With relax_quotes, such a cell keeps its mark and runs on to the next one, rows later.
  if (cells.some(cell => cell.startsWith('"') && /[\r\n]/.test(cell))) {
    throw new RowError('row', rowNumber, UNCLOSED_QUOTE);
  }
  if (cells.slice(columns.length).some(Boolean)) {
    throw new RowError(
      'row',
      rowNumber,
      `it has ${cells.length} cells and the header has ${columns.length}. Put quotation marks around a value that contains the delimiter.`,
    );
  }
}

/** Reads the file with the delimiter that gives the most known column names, or else the most columns. */
export async function openCsv(
  filePath: string,
  options: SourceOptions,
): Promise<SourceLayer[]> {
  const {encoding, countKnownColumns} = options;
  const candidates = await Promise.all(
    DELIMITERS.map(delimiter =>
      createTableLayer(
        path.parse(filePath).name,
        rowLimit =>
          readCsvRows(readText(filePath, encoding), delimiter, rowLimit),
        options,
      ),
    ),
  );
  const layer = candidates.reduce((best, candidate) => {
    const scoreDifference =
      countKnownColumns(candidate.columns) - countKnownColumns(best.columns) ||
      candidate.columns.length - best.columns.length;
    return scoreDifference > 0 ? candidate : best;
  });

  async function* readRows() {
    for await (const row of layer.readRows()) {
      assertAligned(row, layer.columns);
      yield row;
    }
  }
  return [{...layer, readRows}];
}
