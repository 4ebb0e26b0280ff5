import {toPosition} from '@okolica/core/geo/geometry';
import {stringify} from 'csv-stringify/sync';
import type {FeatureCollection} from 'geojson';

import {formatPolishTime} from './polishTime';
import {REPORT_DETAIL_COLUMNS, type StaffReport} from './tables';

export interface ExportedReport extends Omit<StaffReport, 'id' | 'has_photo'> {
  /** Relative to the exported file. */
  photo_path: string | null;
}

const CSV_COLUMNS: (keyof ExportedReport)[] = [
  ...REPORT_DETAIL_COLUMNS,
  'photo_path',
];

/** Polish Excel needs the byte order mark, semicolons and decimal commas. */
function formatCsv(reports: ExportedReport[]): string {
  return stringify(reports, {
    bom: true,
    header: true,
    columns: CSV_COLUMNS,
    delimiter: ';',
    record_delimiter: 'windows',
    // Without quotes, text after a lone LF would start a row, where it could be a formula.
    quoted_string: true,
    escape_formulas: true,
    cast: {
      boolean: value => String(value),
      date: formatPolishTime,
      number: value => String(value).replace('.', ','),
    },
  });
}

function formatGeoJson(reports: ExportedReport[]): string {
  const collection: FeatureCollection = {
    type: 'FeatureCollection',
    features: reports.map(report => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toPosition(report)},
      properties: report,
    })),
  };
  return JSON.stringify(collection);
}

/** By file extension. */
export const EXPORT_FORMATTERS = {csv: formatCsv, geojson: formatGeoJson};

export type ExportFormat = keyof typeof EXPORT_FORMATTERS;
