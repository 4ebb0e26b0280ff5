import {useTranslation} from 'react-i18next';

import type {Report, ReportError} from '@/services/reports/report';
import {MAX_ATTEMPT_COUNT} from '@/services/reports/retryPolicy';

import {useFormatters} from './useFormatters';
import {useIsOnline} from './useIsOnline';
import {useObservable} from './useObservable';
import {useServices} from './useServices';

interface ReportProgress {
  /** The report's status and what happens next. */
  text: string;
  canSendNow?: boolean;
}

export function useReportProgress(report: Report): ReportProgress {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const isOnline = useIsOnline();
  const sendingReportId = useObservable(useServices().reports.sendingReportId);

  function describeError({code, message}: ReportError): string {
    return message ?? t(`reports.errors.${code}`);
  }

  if (report.status === 'Draft') {
    return {text: t('reports.progress.draft')};
  }
  if (report.status === 'Sent') {
    return {text: t('reports.progress.sent', {serverId: report.serverId})};
  }
  if (report.status === 'Failed') {
    return {text: describeError(report.error)};
  }
  if (!isOnline) {
    return {text: t('reports.progress.offline')};
  }
  if (report.id === sendingReportId) {
    return {text: t('reports.progress.sending')};
  }
  if (!report.error) {
    return {text: t('reports.progress.waiting')};
  }

  const {code} = report.error;
  const time = formatTime(report.nextAttemptAtMs);
  const schedule =
    code === 'rateLimited'
      ? t('reports.progress.resumesAt', {time})
      : t('reports.progress.nextAttempt', {
          time,
          number: report.failedAttemptCount + 1,
          total: MAX_ATTEMPT_COUNT,
        });
  return {
    text: `${describeError({code})}\n${schedule}`,
    canSendNow: code !== 'rateLimited',
  };
}
