import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {useMapActions} from '@/hooks/useMapActions';
import {useReportActions} from '@/hooks/useReportActions';
import {useReportProgress} from '@/hooks/useReportProgress';
import type {Report} from '@/services/reports/report';

import {REPORT_ZOOM} from './ReportMap';

/** The next step for the report's status. */
export function ReportActions({report}: {report: Report}) {
  const {t} = useTranslation();
  const {showOnMap} = useMapActions();
  const {canSendNow} = useReportProgress(report);
  const {editReport, retryReport, sendNow} = useReportActions(report);
  const editProps = {
    icon: Pencil,
    label: t('common.edit'),
    onPress: editReport,
  };

  return match(report)
    .with({status: 'Draft'}, () => <Button {...editProps} />)
    .with({status: 'Queued'}, () => (
      <Button
        icon={Send}
        label={t('reports.actions.sendNow')}
        isDisabled={!canSendNow}
        onPress={sendNow}
      />
    ))
    .with({status: 'Failed'}, () => (
      <ButtonRow>
        <Button variant="secondary" {...editProps} />
        <Button
          icon={RotateCw}
          label={t('reports.actions.retry')}
          onPress={retryReport}
        />
      </ButtonRow>
    ))
    .with({status: 'Sent'}, ({location}) => (
      <Button
        icon={MapPin}
        label={t('reports.actions.showOnMap')}
        onPress={() =>
          showOnMap(
            {type: 'point', point: location},
            {center: location, zoom: REPORT_ZOOM},
          )
        }
      />
    ))
    .exhaustive();
}
