import type {Report} from '@/services/reports/report';

import {useServices} from './useServices';
import {useStackNavigation} from './useStackNavigation';
import {useStorageWrite} from './useStorageWrite';

export function useReportActions(report: Report) {
  const {reports} = useServices();
  const navigation = useStackNavigation();
  const runStorageWrite = useStorageWrite();

  return {
    editReport: () => navigation.navigate('ReportForm', {reportId: report.id}),
    retryReport: () => runStorageWrite(() => reports.retryReport(report.id)),
    sendNow: () => runStorageWrite(() => reports.sendNow(report.id)),
  };
}
