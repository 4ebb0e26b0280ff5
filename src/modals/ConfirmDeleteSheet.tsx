import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';

import {ConfirmSheet} from './ConfirmSheet';

interface ConfirmDeleteSheetProps {
  title: string;
  description: string;
  successText: string;
  /** May throw when the storage write fails. */
  onDelete: () => void;
  onClose: () => void;
}

export function ConfirmDeleteSheet({
  title,
  description,
  successText,
  onDelete,
  onClose,
}: ConfirmDeleteSheetProps) {
  const {t} = useTranslation();
  const runStorageWrite = useStorageWrite();
  const showToast = useToast();

  function handleConfirm() {
    onClose();
    if (runStorageWrite(onDelete)) {
      showToast(successText);
    }
  }

  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={title}
      description={description}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
