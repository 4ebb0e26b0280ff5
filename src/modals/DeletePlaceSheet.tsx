import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';
import type {Place} from '@okolica/core/places/place';

import {ConfirmSheet} from './ConfirmSheet';

interface DeletePlaceSheetProps {
  place: Place;
  onClose: () => void;
}

export function DeletePlaceSheet({place, onClose}: DeletePlaceSheetProps) {
  const {t} = useTranslation();
  const {places} = useServices();
  const writeStorage = useStorageWrite();
  const showToast = useToast();

  function handleConfirm() {
    onClose();
    if (writeStorage(() => places.removePlace(place.id))) {
      showToast(t('places.deleted'));
    }
  }

  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={t('places.deleteTitle')}
      description={t('places.deleteDescription', {name: place.name})}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
