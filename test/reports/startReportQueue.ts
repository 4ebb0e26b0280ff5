import type {CompleteReportContent} from '@/services/reports/report';

import {buildReportContent, buildReportId} from '../builders/reports';
import {FakeReportServer} from '../fakes/FakeReportServer';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {startTestServices} from '../startTestServices';

/** Runs the report services against a `FakeReportServer`. Needs Jest's fake timers. */
export function startReportQueue(fault: FakeReportServer['fault'] = null) {
  const device = createFakeDevice();
  const server = new FakeReportServer(device.http);
  server.fault = fault;
  let services = startTestServices(device);
  const submittedIds: string[] = [];

  return {
    device,
    server,
    submittedIds,
    /** A restart replaces the service. */
    getService: () => services.reports,
    getReport: (id: string) => services.reports.getReport(id),
    stopApp: () => services.stop(),

    async submitReport(overrides?: Partial<CompleteReportContent>) {
      const id = buildReportId(submittedIds.length);
      services.reports.submitReport(id, buildReportContent(overrides));
      submittedIds.push(id);
      await jest.advanceTimersByTimeAsync(0);
      return id;
    },

    async restartApp() {
      services.stop();
      services = startTestServices(device);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
