import type {CheckRow} from './checkCatalogue';

const HEADER = {
  entryId: 'ENTRY',
  check: 'CHECK',
  status: 'RESULT',
  detail: 'DETAIL',
};

/** Leaves the last column unpadded, so that a long cause wraps only its own line. */
export function formatCheckTable(checkRows: CheckRow[]): string {
  const rows = [HEADER, ...checkRows];
  const getWidth = (column: 'entryId' | 'check' | 'status') =>
    Math.max(...rows.map(row => row[column].length));
  const widths = [getWidth('entryId'), getWidth('check'), getWidth('status')];

  return rows
    .map(({entryId, check, status, detail = ''}) =>
      [entryId, check, status, detail]
        .map((text, index) => text.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
