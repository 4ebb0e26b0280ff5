import {formatWgs84} from '@okolica/core/coordinates/formatPoint';

import {formatPolishTime} from './polishTime';
import type {StaffReport} from './tables';

const LABEL_WIDTH = 10;

/** One report for a terminal: a heading, the details that are known, and the whole description. */
export function formatReportText(report: StaffReport): string {
  const {cs92_x, cs92_y, is_inside_boundary, received_at, updated_at} = report;
  const details = {
    Edited: updated_at > received_at && formatPolishTime(updated_at),
    Address: report.nearest_address,
    Plot: report.plot_id,
    WGS84: formatWgs84(report),
    CS92: cs92_x && cs92_y && `X=${cs92_x.toFixed(2)} Y=${cs92_y.toFixed(2)}`,
    Boundary:
      is_inside_boundary !== null &&
      (is_inside_boundary ? 'inside' : 'outside'),
    Photo: report.has_photo ? 'yes' : 'no',
    Text: report.description.replaceAll('\n', `\n  ${' '.repeat(LABEL_WIDTH)}`),
  };

  return [
    `${report.server_id}  ${formatPolishTime(received_at)}  ${report.category}`,
    ...Object.entries(details)
      .filter(([, value]) => value)
      .map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`),
  ].join('\n');
}
