import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';

import {ConfirmSheet} from './ConfirmSheet';

interface DeleteReportSheetProps {
  reportId: string;
  onClose: () => void;
}

export function DeleteReportSheet({reportId, onClose}: DeleteReportSheetProps) {
  const {t} = useTranslation();
  const {reports} = useServices();
  const runWrite = useStorageWrite();
  const showToast = useToast();

  function handleConfirm() {
    onClose();
    if (runWrite(() => reports.deleteReport(reportId))) {
      showToast(t('reports.deletion.done'));
    }
  }

  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={t('reports.deletion.title')}
      description={t('reports.deletion.description')}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
