import {Command, InvalidArgumentError, Option} from 'commander';

import {OperatorError} from '../OperatorError';
import type {Database} from '../database/database';
import {EXPORT_FORMATTERS} from '../reports/exportFormats';
import {type ExportOptions, exportReports} from '../reports/exportReports';
import {formatReportText} from '../reports/formatReportText';
import {parsePolishTime} from '../reports/polishTime';
import {
  type ReportFilter,
  deleteReport,
  deleteReportsBefore,
  findReports,
} from '../reports/reportRepository';
import type {StaffReport} from '../reports/tables';
import {runWithMigratedDatabase} from './runWithDatabase';

function parseReportId(text: string): number {
  const digits = /^(?:r-)?(\d{1,9})$/i.exec(text.trim())?.[1];
  if (!digits) {
    throw new InvalidArgumentError('Expected a report id such as r-88.');
  }
  return Number(digits);
}

function parsePastDate(text: string): Date {
  const date = parsePolishTime(text);
  if (!date) {
    throw new InvalidArgumentError(
      'Expected a date such as 2026-01-31, 31.01.2026 or "2026-01-31 14:00".',
    );
  }
  // A mistyped year would select no report to list, or every report to delete.
  if (date > new Date()) {
    throw new InvalidArgumentError('The date is in the future.');
  }
  return date;
}

function formatReportCount(count: number): string {
  return count === 1 ? '1 report' : `${count} reports`;
}

function summarizeReports(reports: StaffReport[]): string {
  const count = formatReportCount(reports.length);
  const lastReport = reports.at(-1);
  return lastReport
    ? `${count}. To continue from here, pass --after-id ${lastReport.server_id}.`
    : `${count}.`;
}

function createFilteredCommand(name: string): Command {
  return new Command(name)
    .option(
      '--since <date>',
      'only reports received or edited from this date on, in Polish time',
      parsePastDate,
    )
    .option('--after-id <id>', 'only reports after this one', parseReportId);
}

function createListCommand(): Command {
  return createFilteredCommand('list')
    .description('print reports, oldest first')
    .action((filter: ReportFilter) =>
      runWithMigratedDatabase(async database => {
        const reports = await findReports(database, filter);
        console.log(
          [...reports.map(formatReportText), summarizeReports(reports)].join(
            '\n\n',
          ),
        );
      }),
    );
}

function createExportCommand(): Command {
  return createFilteredCommand('export')
    .description('write reports to a file, with their photos beside it')
    .addOption(
      new Option('--format <format>', 'file format')
        .choices(Object.keys(EXPORT_FORMATTERS))
        .default('csv'),
    )
    .requiredOption('--output-directory <directory>', 'created if missing')
    .action((options: ReportFilter & ExportOptions) =>
      runWithMigratedDatabase(async database => {
        const reports = await findReports(database, options);
        const filePath = await exportReports(database, reports, options);
        console.log(`Wrote ${filePath} with ${summarizeReports(reports)}`);
      }),
    );
}

async function deleteSelectedReports(
  database: Database,
  {id, before}: {id?: number; before?: Date},
): Promise<number> {
  if (id === undefined && before) {
    return deleteReportsBefore(database, before);
  }
  if (id === undefined || before) {
    throw new OperatorError('Give either a report id or --before <date>.');
  }
  if (!(await deleteReport(database, id))) {
    throw new OperatorError(`There is no report r-${id}.`);
  }
  return 1;
}

function createDeleteCommand(): Command {
  return new Command('delete')
    .description('erase one report, or those received before a date')
    .argument('[id]', 'a report id such as r-88', parseReportId)
    .option('--before <date>', 'a date in Polish time', parsePastDate)
    .action((id: number | undefined, {before}: {before?: Date}) =>
      runWithMigratedDatabase(async database => {
        const count = await deleteSelectedReports(database, {id, before});
        console.log(`Deleted ${formatReportCount(count)}.`);
      }),
    );
}

export function createReportsCommand(): Command {
  return new Command('reports')
    .description("read, export and erase residents' reports")
    .addCommand(createListCommand())
    .addCommand(createExportCommand())
    .addCommand(createDeleteCommand());
}
