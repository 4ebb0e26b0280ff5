import {REPORT_KEY_PREFIX} from '@/services/reports/createReportStore';
import type {CompleteReportContent, Report} from '@/services/reports/report';

import type {FakeDevice} from '../fakes/createFakeDevice';

const STATUS_FIELDS = {
  Draft: {status: 'Draft'},
  Queued: {
    status: 'Queued',
    failedAttemptCount: 0,
    nextAttemptAtMs: 0,
    error: null,
  },
  Sent: {status: 'Sent', serverId: 'r-88', sentAt: '2026-01-05T13:20:00.000Z'},
  Failed: {status: 'Failed', error: {code: 'noResponse'}},
} as const;

export function buildReportId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildReportContent(
  overrides: Partial<CompleteReportContent> = {},
): CompleteReportContent {
  return {
    category: 'lighting',
    description: 'The street lamp by the crossing is out.',
    location: {lat: 52.1, lon: 21},
    photoFileName: null,
    ...overrides,
  };
}

export function buildReport(
  status: Report['status'],
  overrides: Partial<Report> = {},
): Report {
  return {
    id: buildReportId(0),
    createdAt: '2026-01-05T13:15:00.000Z',
    ...buildReportContent(),
    ...STATUS_FIELDS[status],
    ...overrides,
  } as Report;
}

/** Writes the reports and their photo files. Call it before the launch. */
export function storeReports(
  device: FakeDevice,
  reports: Report[],
): FakeDevice {
  for (const report of reports) {
    device.userStorage.set(
      REPORT_KEY_PREFIX + report.id,
      JSON.stringify(report),
    );
    if (report.photoFileName) {
      device.photos.files.set(report.photoFileName, {
        maxSidePx: 1600,
        quality: 80,
      });
    }
  }
  return device;
}

export function storeSentReports(device: FakeDevice, count: number): void {
  storeReports(
    device,
    Array.from({length: count}, (_, index) =>
      buildReport('Sent', {
        id: buildReportId(index),
        photoFileName: `${buildReportId(index)}.jpg`,
      }),
    ),
  );
}
