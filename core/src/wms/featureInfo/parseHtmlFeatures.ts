import {DomUtils, parseDocument} from 'htmlparser2';

import {
  type MarkupElement,
  collapseWhitespace,
  findDescendants,
  getChildElements,
  selectElements,
} from '../markup';
import type {FeatureAttributes} from './FeatureAttributes';

const ROW_PATHS = ['thead/tr', 'tr', 'tbody/tr'];
const LINE_BREAKING_TAGS = ['br', 'div', 'li', 'p'];
const INVISIBLE_TAGS = ['script', 'style'];

interface Cell {
  isHeader: boolean;
  text: string;
}

function getVisibleText(element: MarkupElement): string {
  if (INVISIBLE_TAGS.includes(element.name)) {
    return '';
  }
  const text = element.children
    .map(node =>
      'attribs' in node ? getVisibleText(node) : DomUtils.textContent(node),
    )
    .join('');
  return LINE_BREAKING_TAGS.includes(element.name) ? ` ${text} ` : text;
}

function readCells(row: MarkupElement): Cell[] {
  return getChildElements(row)
    .filter(({name}) => name === 'th' || name === 'td')
    .map(cell => ({
      isHeader: cell.name === 'th',
      text: collapseWhitespace(getVisibleText(cell)),
    }));
}

function createAttribute(nameCell?: Cell, valueCell?: Cell) {
  return {
    name: nameCell?.text.replace(/ ?:$/, '') ?? '',
    value: valueCell?.text ?? '',
  };
}

function readTable(table: MarkupElement): FeatureAttributes[] {
  const allRows = ROW_PATHS.flatMap(path => selectElements(table, path)).map(
    readCells,
  );
  const columnCount = Math.max(...allRows.map(row => row.length));
  // A shorter row is a title that spans the columns.
  const rows = allRows.filter(row => row.length === columnCount);
  const [firstRow = [], ...otherRows] = rows;

  const hasHeaderRow =
    columnCount !== 2 ||
    (firstRow.every(cell => cell.isHeader) &&
      !otherRows.flat().some(cell => cell.isHeader));
  return hasHeaderRow
    ? otherRows.map(row =>
        row.map((cell, index) => createAttribute(firstRow[index], cell)),
      )
    : [
        rows.map(([nameCell, valueCell]) =>
          createAttribute(nameCell, valueCell),
        ),
      ];
}

/** A table has either a header row and one feature per row, or a header column and one feature. */
export function parseHtmlFeatures(html: string): FeatureAttributes[] {
  return findDescendants(parseDocument(html), 'table').flatMap(readTable);
}
