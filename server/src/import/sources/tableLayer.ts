import type {SourceLayer, SourceOptions, SourceRow} from './SourceLayer';

const MAX_HEADER_ROW_NUMBER = 30;

/** Makes a layer of a table whose header is the first row with the most known column names. */
export async function createTableLayer(
  name: string,
  readAllRows: (rowLimit?: number) => AsyncIterable<SourceRow>,
  {countKnownColumns}: SourceOptions,
): Promise<SourceLayer> {
  let header: SourceRow = {rowNumber: 0, cells: []};
  let headerScore = -1;
  for await (const row of readAllRows(MAX_HEADER_ROW_NUMBER)) {
    const score = row.cells.some(Boolean) ? countKnownColumns(row.cells) : -1;
    if (score > headerScore) {
      header = row;
      headerScore = score;
    }
  }

  // Tables that were pasted together, or laid out for print, repeat their header.
  const isHeader = ({cells}: SourceRow) =>
    header.cells.every((column, index) => column === cells[index]);

  return {
    name,
    rowNoun: 'row',
    isEmpty: header.cells.length === 0,
    columns: header.cells,
    async *readRows() {
      for await (const row of readAllRows()) {
        if (row.rowNumber > header.rowNumber && !isHeader(row)) {
          yield row;
        }
      }
    },
  };
}
