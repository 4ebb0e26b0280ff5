import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {CoordinatesRow} from '@/components/CoordinatesRow';
import {DetailRow} from '@/components/DetailRow';
import {Notice} from '@/components/Notice';
import {ScreenBody} from '@/components/ScreenBody';
import {Column} from '@/components/Stack';
import {ReportPhoto} from '@/components/reports/ReportPhoto';
import {
  REPORT_STATUS_STYLES,
  ReportSummary,
} from '@/components/reports/ReportSummary';
import {useFormatters} from '@/hooks/useFormatters';
import {useReportProgress} from '@/hooks/useReportProgress';
import type {Report} from '@/services/reports/report';

import {ReportMap} from './ReportMap';

export function ReportDetails({report}: {report: Report}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const progress = useReportProgress(report);
  const {location, photoFileName} = report;

  return (
    <ScreenBody>
      <Column $gap={12}>
        <ReportSummary report={report} />
        <Notice
          tone={REPORT_STATUS_STYLES[report.status].tone}
          text={progress.text}
        />
        <AppText selectable>
          {report.description.trim() || t('reports.noDescription')}
        </AppText>
        {photoFileName !== null && <ReportPhoto fileName={photoFileName} />}
        {location && <ReportMap point={location} />}
        <Column>
          {report.status === 'Sent' && (
            <>
              <DetailRow
                label={t('reports.detail.number')}
                value={report.serverId}
                isCopyable
              />
              <DetailRow
                label={t('reports.detail.sentAt')}
                value={formatDateTime(report.sentAt)}
              />
            </>
          )}
          <DetailRow
            label={t('reports.detail.createdAt')}
            value={formatDateTime(report.createdAt)}
          />
          {location && <CoordinatesRow point={location} />}
        </Column>
      </Column>
    </ScreenBody>
  );
}
