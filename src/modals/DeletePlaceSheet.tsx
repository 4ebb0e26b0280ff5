import type {Place} from '@okolica/core/places/place';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';

import {ConfirmDeleteSheet} from './ConfirmDeleteSheet';

interface DeletePlaceSheetProps {
  place: Place;
  onClose: () => void;
}

export function DeletePlaceSheet({place, onClose}: DeletePlaceSheetProps) {
  const {t} = useTranslation();
  const {places} = useServices();

  return (
    <ConfirmDeleteSheet
      title={t('places.deleteTitle')}
      description={t('places.deleteDescription', {name: place.name})}
      successText={t('places.deleted')}
      onDelete={() => places.deletePlace(place.id)}
      onClose={onClose}
    />
  );
}
