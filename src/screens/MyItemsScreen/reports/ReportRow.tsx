import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {Touchable} from '@/components/Touchable';
import {ReportSummary} from '@/components/reports/ReportSummary';
import {color} from '@/constants/color';
import {useFormatters} from '@/hooks/useFormatters';
import {useReportActions} from '@/hooks/useReportActions';
import {useReportProgress} from '@/hooks/useReportProgress';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {type Report, isEditable} from '@/services/reports/report';

/** On a narrower screen, three actions fit in one line only without an icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface ReportRowProps {
  report: Report;
  onDelete: () => void;
}

export function ReportRow({report, onDelete}: ReportRowProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {width} = useWindowDimensions();
  const navigation = useStackNavigation();
  const progress = useReportProgress(report);
  const {editReport, retryReport, sendNow} = useReportActions(report);

  function getCaption(): string {
    if (report.status === 'Sent') {
      const number = t('reports.list.number', {serverId: report.serverId});
      return `${number} · ${formatDateTime(report.sentAt)}`;
    }
    return report.status === 'Draft'
      ? formatDateTime(report.createdAt)
      : progress.text;
  }

  return (
    <Container>
      <Summary
        onPress={() =>
          navigation.navigate('ReportDetail', {reportId: report.id})
        }>
        <ReportSummary report={report}>
          <AppText
            variant="bodySmall"
            colorName="textSecondary"
            numberOfLines={2}>
            {report.description.trim() || t('reports.noDescription')}
          </AppText>
          <AppText
            variant="caption"
            colorName={report.status === 'Failed' ? 'danger' : 'textMuted'}>
            {getCaption()}
          </AppText>
        </ReportSummary>
      </Summary>
      {isEditable(report) && (
        <Actions>
          {report.status === 'Failed' && (
            <Chip
              variant="brand"
              icon={width >= MIN_WIDTH_FOR_ICON ? RotateCw : undefined}
              label={t('reports.actions.retry')}
              onPress={retryReport}
            />
          )}
          <Chip label={t('common.edit')} onPress={editReport} />
          <Chip label={t('common.delete')} onPress={onDelete} />
        </Actions>
      )}
      {progress.canSendNow && (
        <Actions>
          <Chip
            variant="brand"
            icon={Send}
            label={t('reports.actions.sendNow')}
            onPress={sendNow}
          />
        </Actions>
      )}
    </Container>
  );
}

const Container = styled.View`
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;

const Summary = styled(Touchable)`
  padding: 14px 0;
`;

const Actions = styled.View`
  margin: -8px 0 10px 52px;
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 6px;
`;
