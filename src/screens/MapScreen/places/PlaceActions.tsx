import type {Place} from '@okolica/core/places/place';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionTiles} from '@/components/ActionTiles';
import {useSharePoint} from '@/hooks/useSharePoint';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {DeletePlaceSheet} from '@/modals/DeletePlaceSheet';

export function PlaceActions({place}: {place: Place}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sharePoint = useSharePoint();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <ActionTiles
        actions={[
          {
            label: t('point.share'),
            icon: Share2,
            isPrimary: true,
            onPress: () => sharePoint(place, place.name),
          },
          {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () =>
              navigation.navigate('PlaceForm', {placeId: place.id}),
          },
          {
            label: t('common.delete'),
            icon: Trash,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      {isConfirmingDelete && (
        <DeletePlaceSheet
          place={place}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
