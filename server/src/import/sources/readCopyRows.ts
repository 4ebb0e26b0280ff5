import {readText} from './readText';

// GDAL puts a backslash before each tab, line feed and backslash of a value,
// so a separator is one that follows an even number of backslashes.
const ROW_SEPARATOR = /\n(?<=(?<!\\)(?:\\\\)*\n)/;
const CELL_SEPARATOR = /\t(?<=(?<!\\)(?:\\\\)*\t)/;

const NULL_CELL = '\\N';
const END_OF_DATA = '\\.';

function unescapeCell(cell: string): string {
  return cell === NULL_CELL ? '' : cell.replace(/\\(.)/gs, '$1');
}

/** Yields the rows of the COPY statement in an SQL dump written by GDAL. */
export async function* readCopyRows(
  dumpPath: string,
): AsyncGenerator<string[]> {
  let isInsideCopy = false;
  let incompleteLine = '';
  for await (const chunk of readText(dumpPath)) {
    const lines = (incompleteLine + chunk).split(ROW_SEPARATOR);
    incompleteLine = lines.pop() ?? '';
    for (const line of lines) {
      if (!isInsideCopy) {
        isInsideCopy = line.endsWith(' FROM STDIN;');
      } else if (line === END_OF_DATA) {
        isInsideCopy = false;
      } else {
        yield line.split(CELL_SEPARATOR).map(unescapeCell);
      }
    }
  }
}
