import type {Report} from '@/services/reports/report';

import {useServices} from './useServices';
import {useStackNavigation} from './useStackNavigation';
import {useStorageWrite} from './useStorageWrite';

export function useReportActions(report: Report) {
  const {reports} = useServices();
  const navigation = useStackNavigation();
  const runWrite = useStorageWrite();

  return {
    editReport: () => navigation.navigate('ReportForm', {reportId: report.id}),
    retryReport: () => runWrite(() => reports.retryReport(report.id)),
    sendNow: () => runWrite(() => reports.sendNow(report.id)),
  };
}
