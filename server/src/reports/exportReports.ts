import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {OperatorError} from '../OperatorError';
import type {Database} from '../database/database';
import {
  EXPORT_FORMATTERS,
  type ExportFormat,
  type ExportedReport,
} from './exportFormats';
import {findPhoto} from './reportRepository';
import type {StaffReport} from './tables';

export interface ExportOptions {
  format: ExportFormat;
  outputDirectory: string;
}

async function writeExportFile(
  filePath: string,
  content: string | Buffer,
): Promise<void> {
  try {
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
  } catch (error) {
    throw new OperatorError(
      `Cannot write ${filePath} (${(error as Error).message}).`,
    );
  }
}

/** Writes the photos, one in memory at a time, and then the file that lists them. Returns its path. */
export async function exportReports(
  database: Database,
  reports: StaffReport[],
  {format, outputDirectory}: ExportOptions,
): Promise<string> {
  const filePath = path.resolve(outputDirectory, `reports.${format}`);
  // Staff add their notes to an export.
  if (existsSync(filePath)) {
    throw new OperatorError(
      `${filePath} already exists. Move it or choose another --output-directory.`,
    );
  }

  const exportedReports: ExportedReport[] = [];
  for (const {id, has_photo, ...report} of reports) {
    const photo = has_photo ? await findPhoto(database, id) : null;
    const photoPath = `photos/${report.server_id}.jpg`;
    if (photo) {
      await writeExportFile(path.resolve(outputDirectory, photoPath), photo);
    }
    exportedReports.push({...report, photo_path: photo ? photoPath : null});
  }
  await writeExportFile(filePath, EXPORT_FORMATTERS[format](exportedReports));
  return filePath;
}
