import type {Place} from '@okolica/core/places/place';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Stack';
import {useSharePoint} from '@/hooks/useSharePoint';
import {useStackNavigation} from '@/hooks/useStackNavigation';

interface PlaceRowActionsProps {
  place: Place;
  onDelete: () => void;
}

export function PlaceRowActions({place, onDelete}: PlaceRowActionsProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sharePoint = useSharePoint();
  const {name} = place;

  return (
    <Row>
      <IconButton
        variant="filled"
        icon={Share2}
        label={t('places.share', {name})}
        onPress={() => sharePoint(place, name)}
      />
      <IconButton
        variant="filled"
        icon={Pencil}
        label={t('places.edit', {name})}
        onPress={() => navigation.navigate('PlaceForm', {placeId: place.id})}
      />
      <IconButton
        variant="filled"
        icon={Trash}
        label={t('places.delete', {name})}
        onPress={onDelete}
      />
    </Row>
  );
}
