import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';

import {ConfirmDeleteSheet} from './ConfirmDeleteSheet';

interface DeleteReportSheetProps {
  reportId: string;
  onClose: () => void;
}

export function DeleteReportSheet({reportId, onClose}: DeleteReportSheetProps) {
  const {t} = useTranslation();
  const {reports} = useServices();

  return (
    <ConfirmDeleteSheet
      title={t('reports.deletion.title')}
      description={t('reports.deletion.description')}
      successText={t('reports.deletion.done')}
      onDelete={() => reports.deleteReport(reportId)}
      onClose={onClose}
    />
  );
}
